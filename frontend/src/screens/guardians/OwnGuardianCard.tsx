import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GuardianLink } from '@fifthset/domain';
import { PromptCard } from '../../components/guardians/PromptCard';
import { Avatar, Button, IconButton, ListRow, RowGroup, SwitchRow } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { InviteButtons } from './InviteButtons';

export function OwnGuardianCard({ link }: { link: GuardianLink }): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const name = link.guardianName ?? link.guardianEmail;
  const invited = link.status === 'invited';

  const share = useAction((shared: boolean) => call('shareHealth', { linkId: link.id, shared }));
  const revoke = useConfirmedAction(
    () => t(invited ? 'own.withdraw' : 'own.remove', { name, returnObjects: true }),
    () => call('revokeGuardianLink', { linkId: link.id }),
  );

  if (invited) {
    return (
      <PromptCard icon="mail-outline" title={name} text={t('own.notAccepted')}>
        <InviteButtons invite={link} />
        <Button variant="quietDanger" size="small" label={t('own.withdraw.confirm')} onPress={revoke.run} />
      </PromptCard>
    );
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={link.guardianEmail}
        control={
          <IconButton
            icon="person-remove-outline"
            ink="secondary"
            label={t('own.removeNamed', { name })}
            onPress={revoke.run}
          />
        }
      />
      <SwitchRow
        title={t('own.shareHealth')}
        detail={t('own.shareHealthHelp')}
        value={link.sharesHealth}
        disabled={share.busy}
        onChange={share.run}
      />
    </RowGroup>
  );
}
