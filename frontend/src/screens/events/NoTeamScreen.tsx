import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';

/** What a coach's screen shows to someone who coaches no team. */
export function NoTeamScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('events');

  return (
    <Screen title={title}>
      <EmptyState icon="people-outline" {...t('noTeam', { returnObjects: true })} />
    </Screen>
  );
}
