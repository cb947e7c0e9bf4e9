import {
  currentSets,
  exerciseRecordId,
  exerciseStatsId,
  historiesOfSession,
  joinHistories,
  notableResults,
  withoutSessions,
  type ExerciseInfo,
} from '@fifthset/domain';
import type { Change } from '../../server/area';
import type { Database } from '../../server/database';
import { inParallel } from '../../server/inParallel';
import { removeStaleSets } from './removeStaleSets';

interface Place {
  id: string;
  exercise: ExerciseInfo;
  year: number;
}

const yearOf = (day: string): number => Number(day.slice(0, 4));

/** The yearly documents that held the session before the change, or hold it after. */
function placesOf({ before, after }: Change<'sessions'>): Place[] {
  const places = [before, after].flatMap((session) => {
    if (!session) return [];
    const year = yearOf(session.date);
    return session.items.map(({ exercise }) => ({
      id: exerciseStatsId(session.athleteId, exercise.id, year),
      exercise,
      year,
    }));
  });
  return [...new Map(places.map((place) => [place.id, place])).values()];
}

async function refreshRecord(db: Database, athleteId: string, exercise: ExerciseInfo): Promise<void> {
  const { value: years, readAt } = await db.snapshot((reader) =>
    reader.list('exerciseStats', {
      where: [
        ['athleteId', '==', athleteId],
        ['exerciseId', '==', exercise.id],
      ],
    }),
  );
  // Emptied years stay, so only an erased account has none.
  if (years.length === 0) return;

  const [history = { exercise, results: [] }] = joinHistories(years);
  await db.publish('exerciseRecords', exerciseRecordId(athleteId, exercise.id), {
    readAt,
    fields: () => ({ athleteId, exercise: history.exercise, results: notableResults(history) }),
  });
}

/** Replaces one session's results with those that it has now. No other session is read. */
export async function refreshStatistics(db: Database, athleteId: string, change: Change<'sessions'>): Promise<void> {
  const { value, readAt } = await db.snapshot((reader) =>
    Promise.all([
      reader.get('access', athleteId),
      reader.get('sessions', change.id),
      reader.list('setLogs', { parentId: change.id }),
    ]),
  );
  const [account, session, storedSets] = value;
  if (!account) return;

  const fresh = session ? historiesOfSession(session, currentSets(session, storedSets)) : [];
  const places = placesOf(change);

  await inParallel(places, ({ id, exercise, year }) =>
    db.publish('exerciseStats', id, {
      readAt,
      guard: `readAt_${change.id}`,
      fields(current) {
        const others = current ? [withoutSessions(current, new Set([change.id]))] : [];
        const own =
          session && yearOf(session.date) === year ? fresh.filter((one) => one.exercise.id === exercise.id) : [];
        const [history = { exercise, results: [] }] = joinHistories([...others, ...own]);
        return { athleteId, exerciseId: exercise.id, year, ...history };
      },
    }),
  );

  const exercises = new Map(places.map(({ exercise }) => [exercise.id, exercise]));
  await inParallel([...exercises.values()], (exercise) => refreshRecord(db, athleteId, exercise));

  const stale = storedSets.filter(({ writeId }) => writeId !== session?.writeId);
  if (stale.length > 0) await removeStaleSets(db, change.id, stale);
}
