import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mayFoundTeams, type User } from '@fifthset/domain';
import { Notice, RowGroup, Section, SwitchRow } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAccess, useSignedInUser } from '../../context/user';
import { useAction } from '../../hooks/useAction';

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation('account');
  const { documents, notifier } = useServices();
  const user = useSignedInUser();
  const kinds: (keyof User['notify'])[] = mayFoundTeams(user, useAccess()) ? ['messages', 'highRisk'] : ['messages'];

  const choose = useAction((kind: keyof User['notify'], wanted: boolean) =>
    documents.patch('users', user.id, { notify: { ...user.notify, [kind]: wanted } }),
  );

  return (
    <Section title={t('notifications.title')}>
      {notifier ? (
        <RowGroup>
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              {...t(`notifications.${kind}`, { returnObjects: true })}
              value={user.notify[kind]}
              disabled={choose.busy}
              onChange={(wanted) => choose.run(kind, wanted)}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice icon="notifications-off-outline" text={t('notifications.absent')} />
      )}
    </Section>
  );
}
