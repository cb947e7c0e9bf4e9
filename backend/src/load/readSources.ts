import {
  chunks,
  eventSource,
  groupBy,
  isReplaced,
  MAX_FILTER_VALUES,
  SESSION_LOAD_FIELDS,
  sessionSource,
  type Day,
  type Filter,
  type LoadSource,
  type Query,
} from '@fifthset/domain';
import type { Reader } from '../server/reader';

interface DatedSource {
  date: Day;
  source: LoadSource;
}

const finishedBy = (athleteId: string): Filter<'athleteId' | 'status'>[] => [
  ['athleteId', '==', athleteId],
  ['status', '==', 'finished'],
];

/** The workout that was an event may lie on another day, so it is looked up by the event and not by the date. */
async function readEvents(read: Reader, athleteId: string, query: Query<'participations'>): Promise<DatedSource[]> {
  const attended = await read.list('participations', {
    ...query,
    where: [['userId', '==', athleteId], ['counted', '==', true], ...(query.where ?? [])],
  });
  const eventIds = attended.map(({ eventId }) => eventId);
  const workouts = await Promise.all(
    chunks(eventIds, MAX_FILTER_VALUES).map((some) =>
      read.pick('sessions', ['eventId'], { where: [...finishedBy(athleteId), ['eventId', 'in', some]] }),
    ),
  );

  const byEvent = groupBy(workouts.flat(), ({ eventId }) => eventId);
  return attended.map((participation) => {
    const replacedBy = (byEvent.get(participation.eventId) ?? []).map(({ id }) => id);
    return { date: participation.date, source: eventSource(participation, replacedBy) };
  });
}

/** Everything that gave an athlete load on the days that pass the filter, in whichever team. */
export async function readSources(read: Reader, athleteId: string, dates: Filter<'date'>): Promise<DatedSource[]> {
  const [sessions, events] = await Promise.all([
    read.pick('sessions', SESSION_LOAD_FIELDS, { where: [...finishedBy(athleteId), dates] }),
    readEvents(read, athleteId, { where: [dates] }),
  ]);

  const logged = sessions.flatMap((session) => {
    const source = sessionSource(session);
    return source ? [{ date: session.date, source }] : [];
  });
  return [...events, ...logged];
}

export async function readFirstLoadDay(read: Reader, athleteId: string): Promise<Day | null> {
  const orderBy = ['date', 'asc'] as const;
  const [session] = await read.pick('sessions', ['date'], { where: finishedBy(athleteId), orderBy, limit: 1 });
  const where: Filter<'date'>[] = session ? [['date', '<', session.date]] : [];

  // An earlier event gave no load if a later workout replaced it, and then the next one is asked.
  for (let limit = 1; ; limit *= 2) {
    const events = await readEvents(read, athleteId, { where, orderBy, limit });
    const event = events.find(({ source }) => !isReplaced(source));
    if (event || events.length < limit) return (event ?? session)?.date ?? null;
  }
}
