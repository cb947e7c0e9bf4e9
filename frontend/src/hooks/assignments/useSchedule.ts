import { addDays, isCoachOf, soonestFirst, withOutcome, type Assignment, type Query } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import type { ViewedAthlete } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocumentUnion } from '../useDocuments';
import { useIsOnline } from '../useIsOnline';
import { useLatestSessions } from './useLatestSessions';
import { useKeptAssignments } from './useOpenAssignments';

export const SCHEDULE_WEEKS_BACK = 4;

/** An athlete's assignments from some weeks back onward. A coach sees those of the teams that she coaches. */
export function useSchedule({ id, teamIds, today, viewer }: ViewedAthlete): Loadable<Assignment[]> {
  const access = useAccess();
  const hers = ['athleteId', '==', id] as const;
  const readable =
    viewer === 'coach'
      ? teamIds
          .filter((one) => isCoachOf(access, one))
          .map((one) => [hers, ['teamIds', 'array-contains', one] as const])
      : [[hers]];

  const stored = useDocumentUnion(
    'assignments',
    readable.flatMap((filters): Query<'assignments'>[] => [
      { where: [...filters, ['shownOn', '>=', addDays(today, -7 * SCHEDULE_WEEKS_BACK)]] },
      { where: [...filters, ['shownOn', '==', null]] },
    ]),
  );
  const kept = useKeptAssignments();
  const sessions = useLatestSessions();
  const fromDevice = !useIsOnline() && viewer === 'self' && !stored.data;

  return mapLoadable(fromDevice ? kept : stored, (assignments) =>
    assignments.map((assignment) => withOutcome(assignment, sessions)).sort(soonestFirst),
  );
}
