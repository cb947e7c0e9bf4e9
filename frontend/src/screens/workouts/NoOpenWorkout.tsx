import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';

/** What a link to the live screens finds when no workout is under way. */
export function NoOpenWorkout(): ReactNode {
  const { t } = useTranslation('workouts');
  const action = { label: t('today.empty'), onPress: useStartWorkout().empty };

  return (
    <Screen title={t('defaultName')}>
      <EmptyState icon="barbell-outline" title={t('live.none')} text={t('live.noneHelp')} action={action} />
    </Screen>
  );
}
