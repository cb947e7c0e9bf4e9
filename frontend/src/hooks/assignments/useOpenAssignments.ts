import { useMemo } from 'react';
import { soonestFirst, WAITING, withOutcome, type Assignment } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocumentUnion } from '../useDocuments';
import { useLatestSessions } from './useLatestSessions';

const KEPT_DATED = 40;
const KEPT_UNDATED = 20;

/** The user's next workouts as the server last gave them, kept on the device for a gym with no signal. */
export function useKeptAssignments(): Loadable<Assignment[]> {
  const waiting = [['athleteId', '==', useSignedInUser().id], ...WAITING] as const;
  // Neither query names a day, or tomorrow's offline start would ask for something that was never stored.
  return useDocumentUnion(
    'assignments',
    [
      { where: [...waiting, ['dueDate', '>', '']], orderBy: ['dueDate', 'asc'], limit: KEPT_DATED },
      { where: [...waiting, ['dueDate', '==', null]], limit: KEPT_UNDATED },
    ],
    { keep: true },
  );
}

/** The user's workouts that are still to do, soonest first. */
export function useOpenAssignments(): Loadable<Assignment[]> {
  const stored = useKeptAssignments();
  const sessions = useLatestSessions();

  return useMemo(
    () =>
      mapLoadable(stored, (assignments) =>
        assignments.filter((assignment) => withOutcome(assignment, sessions).status === 'open').sort(soonestFirst),
      ),
    [stored, sessions],
  );
}
