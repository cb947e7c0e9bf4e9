import type { Reaction } from '../../server/area';
import { refreshStatistics } from './refreshStatistics';

const running = new Map<string, Promise<void>>();

/**
 * Keeps the statistics in step with a session.
 *
 * A phone that comes back online sends many workouts at once, and they all change the same few documents. Any order
 * gives the right result, but taking one athlete's in turn saves them from losing races to each other.
 */
export const followSession: Reaction<'sessions'> = async (change, { db }) => {
  const athleteId = [change.before, change.after].find((session) => session?.items.length)?.athleteId;
  if (!athleteId) return;

  const refresh = (): Promise<void> => refreshStatistics(db, athleteId, change);
  const run = running.get(athleteId)?.then(refresh, refresh) ?? refresh();
  running.set(athleteId, run);
  try {
    await run;
  } finally {
    if (running.get(athleteId) === run) running.delete(athleteId);
  }
};
