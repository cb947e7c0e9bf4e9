import { chunks, groupBy, MAX_FILTER_VALUES, unique, WAITING } from '@fifthset/domain';
import type { Handler } from '../../server/area';
import { inParallel } from '../../server/inParallel';
import { requireSelfOrCoach } from './guards';

/** Days only, because a workout may come from a team that the caller has no part in. */
export const busyDays: Handler<'busyDays'> = async ({ athleteIds }, context) => {
  await requireSelfOrCoach(athleteIds, context);

  const found = await inParallel(chunks(unique(athleteIds), MAX_FILTER_VALUES), (ids) =>
    context.db.pick('assignments', ['athleteId', 'dueDate'], { where: [['athleteId', 'in', ids], ...WAITING] }),
  );
  return Object.fromEntries(
    [...groupBy(found.flat(), ({ athleteId }) => athleteId)].map(([athleteId, assignments]) => [
      athleteId,
      unique(assignments.flatMap(({ dueDate }) => dueDate ?? [])).sort(),
    ]),
  );
};
