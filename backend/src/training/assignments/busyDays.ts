import { chunks, groupBy, unique, WAITING } from '@fifthset/domain';
import type { Handler } from '../../server/area';
import { inParallel } from '../../server/inParallel';
import { requireSelfOrCoach } from './guards';

/** The most values that Firestore takes in an `in` filter. */
const ATHLETES_PER_QUERY = 30;

/** Days only, because a workout may come from a team that the caller has no part in. */
export const busyDays: Handler<'busyDays'> = async ({ athleteIds }, context) => {
  await requireSelfOrCoach(athleteIds, context);

  const found = await inParallel(chunks(unique(athleteIds), ATHLETES_PER_QUERY), (ids) =>
    context.db.pick('assignments', ['athleteId', 'dueDate'], { where: [['athleteId', 'in', ids], ...WAITING] }),
  );
  return Object.fromEntries(
    [...groupBy(found.flat(), ({ athleteId }) => athleteId)].map(([athleteId, assignments]) => [
      athleteId,
      unique(assignments.flatMap(({ dueDate }) => dueDate ?? [])).sort(),
    ]),
  );
};
