import type { Assignment, Day, TeamEvent } from '@fifthset/domain';

/** Something on a day of the calendar: an event, or a workout assigned to the user. */
export type CalendarEntry = { id: string; date: Day } & (
  { kind: TeamEvent['type']; event: TeamEvent } | { kind: 'workout'; assignment: Assignment }
);
