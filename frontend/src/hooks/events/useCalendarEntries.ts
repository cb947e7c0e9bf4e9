import { groupBy, type Day } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { CalendarEntry } from '../../types/calendar';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useEvents } from './useEvents';

/** The user's events and assigned workouts, by day. */
export function useCalendarEntries(from: Day, to: Day): Loadable<Map<Day, CalendarEntry[]>> {
  const events = useEvents(from, to);
  const assignments = useDocuments('assignments', {
    where: [
      ['athleteId', '==', useSignedInUser().id],
      ['dueDate', '>=', from],
      ['dueDate', '<=', to],
    ],
  });

  return mapLoadable(allLoaded({ events, assignments }), (found) => {
    const entries: CalendarEntry[] = [
      ...found.events.map((event) => ({ id: event.id, date: event.date, kind: event.type, event })),
      ...found.assignments.flatMap((assignment) =>
        assignment.dueDate ? { id: assignment.id, date: assignment.dueDate, kind: 'workout' as const, assignment } : [],
      ),
    ];
    return groupBy(entries, ({ date }) => date);
  });
}
