import { useTranslation } from 'react-i18next';
import { isBatchRunning, isRefusal, managesWholeBatch, type AssignmentBatch } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useWorkspace } from '../../context/workspace';
import { useAction } from '../useAction';
import { useIsOnline } from '../useIsOnline';
import { useToday } from '../useNow';
import { batchesOfPlan } from './useBatches';

/** After an edit is saved, asks whether upcoming workouts should follow it. Offline, the plan's screen asks later. */
export function useOfferPlanUpdate(): (planId: string) => void {
  const { t } = useTranslation('assignments');
  const { confirm, toast } = useFeedback();
  const { call, documents } = useServices();
  const { sync } = useWorkspace();
  const access = useAccess();
  const online = useIsOnline();
  const today = useToday();

  async function runningBatches(planId: string): Promise<AssignmentBatch[]> {
    try {
      const batches = online ? await documents.list('assignmentBatches', batchesOfPlan(access.id, planId)) : [];
      return batches.filter((batch) => isBatchRunning(batch, today) && managesWholeBatch(access, batch));
    } catch (error) {
      if (isRefusal(error, 'noConnection')) return [];
      throw error;
    }
  }

  return useAction(async (planId: string) => {
    const batches = await runningBatches(planId);
    if (batches.length === 0 || !(await confirm(t('update.question', { returnObjects: true })))) return;

    await sync.flush();
    await Promise.all(batches.map(({ id }) => call('updateUpcoming', { batchId: id })));
    toast(t('update.done'));
  }).run;
}
