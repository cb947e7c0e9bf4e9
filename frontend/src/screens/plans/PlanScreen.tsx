import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PlanPreview } from '../../components/plans/PlanPreview';
import { Button, IconButton, Notice, RecordView, Screen } from '../../components/ui';
import { useWorkspace } from '../../context/workspace';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { usePlan } from '../../hooks/plans/usePlans';
import { useIsCoach } from '../../hooks/useIsCoach';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import type { ScreenProps } from '../../types/routes';
import { PlanAssignmentsSection } from '../assignments/PlanAssignmentsSection';
import { PlanMenu } from './PlanMenu';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>): ReactNode {
  const { t } = useTranslation('plans');
  const { planId } = route.params;
  const query = usePlan(planId);
  const start = useStartWorkout();
  const { restore } = usePlanActions();
  const assign = t(useIsCoach() ? 'actions.assign' : 'actions.schedule');
  const hasDraft = useStore(useWorkspace().stores.planDrafts, ({ drafts }) =>
    drafts.some((kept) => kept.planId === planId),
  );

  const plan = query.data;
  const edit = (): void => navigation.navigate('PlanBuilder', { planId });
  const mainAction = plan?.archived
    ? { label: t('actions.restore'), onPress: () => restore(plan) }
    : { label: assign, onPress: () => navigation.navigate('Assign', { planId }) };

  return (
    <Screen
      title={plan?.name ?? t('title')}
      subtitle={plan?.archived && t('isArchived')}
      actions={
        plan && (
          <>
            {!plan.archived && <IconButton icon="create-outline" label={t('actions.edit')} onPress={edit} />}
            <PlanMenu plan={plan} />
          </>
        )
      }
      footer={plan && <Button size="large" {...mainAction} />}
    >
      <RecordView query={query} skeleton={[72, 320]}>
        {(found) => (
          <>
            {hasDraft && (
              <Notice tone="caution" text={t('drafts.changes')} action={{ label: t('drafts.resume'), onPress: edit }} />
            )}
            <PlanPreview plan={found} start={{ ready: start.ready, run: (workout) => start.plan(planId, workout) }} />
            <PlanAssignmentsSection planId={planId} />
          </>
        )}
      </RecordView>
    </Screen>
  );
}
