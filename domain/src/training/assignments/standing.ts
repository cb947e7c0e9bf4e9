import type { Day } from '../../common';
import type { Session } from '../workouts/records';
import type { Assignment } from './records';

/** How long a missed workout stays on the athlete's phone, to be trained late. */
export const DAYS_UNTIL_LAPSED = 14;

/** The filters for assignments that can still be expected to be trained. */
export const WAITING = [
  ['status', '==', 'open'],
  ['lapsed', '==', false],
] as const;

export const STANDINGS = ['done', 'partly', 'missed', 'skipped', 'upcoming'] as const;
export type Standing = (typeof STANDINGS)[number];

/** Due today or later, or not due at all. */
export function isAhead({ dueDate }: { dueDate: Day | null }, today: Day): boolean {
  return dueDate === null || dueDate >= today;
}

export function standingOf(assignment: Pick<Assignment, 'status' | 'result' | 'dueDate'>, today: Day): Standing {
  if (assignment.status === 'done') return assignment.result?.partly ? 'partly' : 'done';
  if (assignment.status === 'skipped') return 'skipped';
  return isAhead(assignment, today) ? 'upcoming' : 'missed';
}

export interface Completion extends Record<Standing, number> {
  total: number;
  /** Done or partly done. */
  trained: number;
  /** The share trained of all that is no longer upcoming. Null until there is any. */
  rate: number | null;
}

export function completionOf(standings: readonly Standing[]): Completion {
  const counts = { done: 0, partly: 0, missed: 0, skipped: 0, upcoming: 0 };
  for (const standing of standings) counts[standing] += 1;

  const trained = counts.done + counts.partly;
  const settled = standings.length - counts.upcoming;
  return { ...counts, total: standings.length, trained, rate: settled > 0 ? trained / settled : null };
}

type Attempt = Pick<Session, 'id' | 'status' | 'date' | 'totals'>;

/** What an athlete's sessions for an assignment, and her skip of it, make of it. The fullest session stands. */
export function outcomeOf(
  { dueDate }: Pick<Assignment, 'dueDate'>,
  sessions: readonly Attempt[],
  skip: { date: Day } | null,
): Pick<Assignment, 'status' | 'result' | 'shownOn'> {
  const [session] = sessions
    .filter(({ status }) => status === 'finished')
    .sort((a, b) => b.totals.setsDone - a.totals.setsDone);
  if (!session) return { status: skip ? 'skipped' : 'open', result: null, shownOn: dueDate ?? skip?.date ?? null };

  const { id: sessionId, date, totals } = session;
  return {
    status: 'done',
    result: { sessionId, date, partly: totals.setsDone < totals.setsPlanned },
    shownOn: dueDate ?? date,
  };
}

/** An assignment as it will be once the server has seen these sessions. */
export function withOutcome(assignment: Assignment, sessions: readonly Session[]): Assignment {
  const attempts = sessions.filter(({ assignmentId }) => assignmentId === assignment.id);
  const outcome = outcomeOf(assignment, attempts, null);
  return outcome.result ? { ...assignment, ...outcome } : assignment;
}

/** By day, then those with no day in the order of their plan. */
export function soonestFirst(a: Assignment, b: Assignment): number {
  if (a.shownOn === b.shownOn) return a.id < b.id ? -1 : 1;
  return b.shownOn === null || (a.shownOn !== null && a.shownOn < b.shownOn) ? -1 : 1;
}
