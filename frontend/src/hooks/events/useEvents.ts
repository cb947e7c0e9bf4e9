import { useMemo } from 'react';
import { addDays, chunks, isRefusal, mondayOf, type Day, type Filter, type TeamEvent } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocument, useDocumentUnion } from '../useDocuments';
import type { ReadOptions } from '../useLookups';
import { useToday } from '../useNow';

const TEAMS_PER_QUERY = 10;
/** How many days back `useCurrentEvents` reaches. */
const DAYS_BACK = 2;

/** The events that the user is invited to, cancelled ones included, soonest first. */
export function useEvents(from: Day, to: Day, options?: ReadOptions): Loadable<TeamEvent[]> {
  const { id, teamIds } = useAccess();
  const invitations: Filter<'teamIds' | 'inviteeIds'>[] = [
    ['inviteeIds', 'array-contains', id],
    ...chunks(teamIds, TEAMS_PER_QUERY).map((some) => ['teamIds', 'array-contains-any', some] as const),
  ];
  const found = useDocumentUnion(
    'events',
    invitations.map((invited) => ({ where: [invited, ['date', '>=', from], ['date', '<=', to]] })),
    options,
  );

  return useMemo(() => mapLoadable(found, (events) => [...events].sort((a, b) => a.start - b.start)), [found]);
}

function useKeptWeek(monday: Day): Loadable<TeamEvent[]> {
  return useEvents(addDays(monday, -DAYS_BACK), addDays(monday, 6), { keep: true });
}

/** From two days ago to the end of next week. Each week is kept apart, so one that begins with no signal is there. */
export function useCurrentEvents(): Loadable<TeamEvent[]> {
  const today = useToday();
  const thisWeek = useKeptWeek(mondayOf(today));
  const nextWeek = useKeptWeek(addDays(mondayOf(today), 7)).data;

  return useMemo(
    () =>
      mapLoadable(thisWeek, (events) => [
        ...events.filter(({ date }) => date >= addDays(today, -DAYS_BACK)),
        ...(nextWeek ?? []).filter(({ date }) => mondayOf(date) > today),
      ]),
    [thisWeek, nextWeek, today],
  );
}

/** One event. With no signal, a current one still opens from the device, for its time and place. */
export function useEvent(eventId: string): Loadable<TeamEvent | null> {
  const event = useDocument('events', eventId);
  const kept = useCurrentEvents().data?.find(({ id }) => id === eventId);
  return kept && isRefusal(event.error, 'noConnection') ? { ...event, data: kept, error: null } : event;
}
