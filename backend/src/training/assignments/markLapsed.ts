import { addDays, DAYS_UNTIL_LAPSED, isAhead, WAITING } from '@fifthset/domain';
import type { Context } from '../../server/area';
import { dayInZone } from '../../server/zones';

/**
 * Marks workouts that were missed long ago.
 *
 * A phone keeps its open workouts under a query with no date in it, so that tomorrow's offline start finds the same
 * answer. This flag is what stops that answer from filling up with old ones.
 */
export async function markLapsed({ db, now }: Context): Promise<void> {
  const cutoff = addDays(dayInZone(now, 'UTC'), -DAYS_UNTIL_LAPSED);
  const { value: old, readAt } = await db.snapshot((reader) =>
    reader.pick('assignments', [], { where: [...WAITING, ['dueDate', '<', cutoff]] }),
  );

  const ids = old.map(({ id }) => id);
  await db.publishEach('assignments', ids, {
    readAt,
    guard: 'sweptAt',
    fields: (current) => current && { lapsed: !isAhead(current, cutoff) },
  });
}
