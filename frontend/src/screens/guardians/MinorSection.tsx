import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '@fifthset/domain';
import { PromptCard } from '../../components/guardians/PromptCard';
import { IconButton, IconTile, ListRow, RowGroup, Section } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { useOwnGuardians } from '../../hooks/guardians/useGuardianLinks';
import { useTeamsJoined } from '../../hooks/teams/useTeamsJoined';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { InviteButtons } from './InviteButtons';
import { InviteGuardianButton } from './InviteGuardianButton';

function MissingGuardian(): ReactNode {
  const { t } = useTranslation('guardians');
  const navigation = useAppNavigation();
  const links = useOwnGuardians().data;
  if (!links || links.some(({ status }) => status === 'active')) return null;

  const [invite] = links;
  const manage = (): void => navigation.navigate('Guardians');
  return (
    <Section
      title={t('minor.title')}
      action={invite && { label: t('minor.manage'), spokenLabel: t('minor.manageSpoken'), onPress: manage }}
    >
      {invite ? (
        <PromptCard
          icon="mail-outline"
          title={t('minor.send')}
          text={t('minor.sendHelp', { email: invite.guardianEmail })}
        >
          <InviteButtons invite={invite} />
        </PromptCard>
      ) : (
        <PromptCard icon="shield-checkmark-outline" title={t('own.empty')} text={t('own.emptyHelp')}>
          <InviteGuardianButton variant="outline" size="small" />
        </PromptCard>
      )}
    </Section>
  );
}

function PendingTeams(): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const pending = useTeamsJoined([useAccess().id], 'pending_guardian').data;
  const withdraw = useConfirmedAction(
    ({ teamName }: Membership) => t('minor.withdraw', { name: teamName, returnObjects: true }),
    ({ teamId }) => call('leaveTeam', { teamId }),
  );
  if (!pending?.length) return null;

  return (
    <RowGroup>
      {pending.map((membership) => (
        <ListRow
          key={membership.id}
          leading={<IconTile name="hourglass-outline" tone="caution" />}
          title={membership.teamName}
          detail={t('minor.waiting')}
          control={
            <IconButton
              icon="close"
              ink="secondary"
              label={t('minor.withdrawFrom', { name: membership.teamName })}
              onPress={() => withdraw.run(membership)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

/** What stands between a minor and her teams: a guardian to invite, and requests that wait for one. */
export function MinorSection(): ReactNode {
  if (!useIsMinor()) return null;

  return (
    <>
      <MissingGuardian />
      <PendingTeams />
    </>
  );
}
