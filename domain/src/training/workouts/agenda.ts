import type { Day } from '../../common';
import type { Assignment } from '../assignments/records';
import type { OpenWorkout } from './log';

/** Open assignments, soonest first, sorted around today. `due` has today's and then those for any day. */
export function workoutAgenda(
  assignments: readonly Assignment[],
  today: Day,
  underWay: OpenWorkout | null,
): Record<'missed' | 'due' | 'later', Assignment[]> {
  const waiting = assignments.filter(({ id }) => id !== underWay?.assignmentId);

  return {
    missed: waiting.filter(({ dueDate }) => dueDate !== null && dueDate < today),
    due: [today, null].flatMap((day) => waiting.filter(({ dueDate }) => dueDate === day)),
    later: waiting.filter(({ dueDate }) => dueDate !== null && dueDate > today),
  };
}
