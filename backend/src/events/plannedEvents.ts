import { chunks, MAX_FILTER_VALUES, takesPartIn, unique, type Day, type TeamEvent } from '@fifthset/domain';
import { inParallel } from '../server/inParallel';
import type { Reader } from '../server/reader';

/** For each athlete, the events that she is expected at: not cancelled, not declined, each once, soonest first. */
export async function plannedEvents(
  reader: Reader,
  athleteIds: readonly string[],
  from: Day,
  to: Day,
): Promise<Map<string, TeamEvent[]>> {
  const inviting = (list: 'teamIds' | 'inviteeIds', ids: readonly string[]): Promise<TeamEvent[][]> =>
    inParallel(chunks(ids, MAX_FILTER_VALUES), (some) =>
      reader.list('events', {
        where: [
          [list, 'array-contains-any', some],
          ['date', '>=', from],
          ['date', '<=', to],
        ],
      }),
    );

  const athletes = await reader.getAll('access', athleteIds);
  const teamIds = unique(athletes.flatMap((athlete) => athlete.teamIds));
  const found = (await Promise.all([inviting('teamIds', teamIds), inviting('inviteeIds', athleteIds)])).flat(2);
  const events = new Map(found.filter(({ cancelled }) => !cancelled).map((event) => [event.id, event]));

  const refusals = await inParallel(chunks([...events.keys()], MAX_FILTER_VALUES), (eventIds) =>
    reader.list('rsvps', {
      where: [
        ['eventId', 'in', eventIds],
        ['answer', '==', 'no'],
      ],
    }),
  );
  const declined = new Set(refusals.flat().map(({ eventId, userId }) => `${eventId}/${userId}`));
  const soonestFirst = [...events.values()].sort((a, b) => a.start - b.start);

  return new Map(
    athletes.map((athlete) => [
      athlete.id,
      soonestFirst.filter((event) => takesPartIn(event, athlete) && !declined.has(`${event.id}/${athlete.id}`)),
    ]),
  );
}
