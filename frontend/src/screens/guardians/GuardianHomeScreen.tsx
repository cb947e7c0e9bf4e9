import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, QueryView, Screen, Section } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useEmailVerified } from '../../hooks/account/useEmailVerified';
import { useGuardianInvites, useWards } from '../../hooks/guardians/useGuardianLinks';
import { useTeamsJoined } from '../../hooks/teams/useTeamsJoined';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MirroredConversationsSection } from '../chat/MirroredConversationsSection';
import { RequestCard } from './RequestCard';
import { VerifyEmailCard } from './VerifyEmailCard';
import { WardCard } from './WardCard';

function RequestsSection({ minorIds }: { minorIds: string[] }): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const invites = useGuardianInvites().data ?? [];
  const memberships = useTeamsJoined(minorIds, 'pending_guardian').data ?? [];
  if (invites.length + memberships.length === 0) return null;

  return (
    <Section title={t('requests.title')}>
      {invites.map(({ id, minorName }) => (
        <RequestCard
          key={id}
          minorName={minorName}
          onAnswer={(yes) => call(yes ? 'acceptGuardianInvite' : 'revokeGuardianLink', { linkId: id })}
        />
      ))}
      {memberships.map(({ id, teamId, teamName, userId, userName }) => (
        <RequestCard
          key={id}
          minorName={userName}
          teamName={teamName}
          onAnswer={(approved) => call('decideMembership', { teamId, minorId: userId, approved })}
        />
      ))}
    </Section>
  );
}

/** For someone who is nobody's guardian yet. */
function FirstSteps(): ReactNode {
  const { t } = useTranslation('guardians');
  const { email } = useSignedInUser();
  const invites = useGuardianInvites();
  if (useEmailVerified().data === false) return <VerifyEmailCard />;

  return (
    <QueryView query={invites} skeleton={[150]}>
      {({ length }) =>
        length === 0 && (
          <EmptyState icon="shield-checkmark-outline" title={t('home.empty')} text={t('home.emptyHelp', { email })} />
        )
      }
    </QueryView>
  );
}

export function GuardianHomeScreen(): ReactNode {
  const { t } = useTranslation(['guardians', 'account']);
  const navigation = useAppNavigation();
  const wards = useWards();
  const isHomeTab = useRoute().name === 'Home';

  return (
    <Screen
      title={t('home.title')}
      actions={
        isHomeTab && (
          <IconButton
            variant="raised"
            icon="settings-outline"
            label={t('account:settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
    >
      <QueryView query={wards} skeleton={[150]}>
        {(links) => (
          <>
            <RequestsSection minorIds={links.map(({ minorId }) => minorId)} />
            {links.length === 0 ? (
              <FirstSteps />
            ) : (
              <Section title={t('home.wards', { count: links.length })}>
                {links.map((link) => (
                  <WardCard key={link.id} link={link} />
                ))}
              </Section>
            )}
            <MirroredConversationsSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
