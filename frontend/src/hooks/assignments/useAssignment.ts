import { useTranslation } from 'react-i18next';
import { managesWholeBatch, withOutcome, type Assignment } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import type { Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useConfirmedAction } from '../useConfirmedAction';
import { useDocument } from '../useDocuments';
import { useLatestSessions } from './useLatestSessions';
import { useKeptAssignments } from './useOpenAssignments';

/** Until the server answers, one of the user's own comes from the list that is kept on the device. */
export function useAssignment(assignmentId: string): Loadable<Assignment | null> {
  const stored = useDocument('assignments', assignmentId);
  const kept = useKeptAssignments().data?.find(({ id }) => id === assignmentId);
  const sessions = useLatestSessions();

  const assignment = stored.data === undefined ? kept : stored.data;
  return assignment ? { ...stored, data: withOutcome(assignment, sessions), error: null } : stored;
}

/** Whether others have the same workout, and the user may change it for all of them. */
export function useCanChangeForEveryone({ batchId }: Assignment): boolean {
  const access = useAccess();
  const { data: batch } = useDocument('assignmentBatches', batchId);
  if (!batch || !managesWholeBatch(access, batch)) return false;

  return batch.firstAthleteIds.length > 1 || batch.audience.groups.some(({ athleteIds }) => !athleteIds);
}

export function useWithdrawAssignment({ id }: Assignment): Action<[{ title: string; everyone: boolean }]> {
  const { t } = useTranslation('assignments');
  const { toast } = useFeedback();
  const { call } = useServices();
  const navigation = useAppNavigation();

  return useConfirmedAction(
    ({ title }) => ({ title, message: t('withdraw.workoutMessage'), confirm: t('withdraw.confirm') }),
    async ({ everyone }) => {
      await call('withdrawAssignment', { assignmentId: id, everyone });
      toast(t('withdraw.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  );
}
