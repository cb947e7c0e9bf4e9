import { isDeepStrictEqual } from 'node:util';
import { adjustedWorkout, adjustmentsAfter, changedItem, managesAssignment, Refusal, unique } from '@fifthset/domain';
import type { Context, Handler } from '../../server/area';
import { requireChangeable } from './guards';
import { readRecipients } from './recipients';

/** Skipped ones too, since a skip can be undone. */
async function upcomingIds(athleteId: string, { db, now }: Context): Promise<string[]> {
  const [athlete] = await readRecipients(db, [athleteId], now);
  if (!athlete) return [];

  const hers = ['athleteId', '==', athleteId] as const;
  const found = await Promise.all([
    db.pick('assignments', [], { where: [hers, ['shownOn', '>=', athlete.today]] }),
    db.pick('assignments', [], { where: [hers, ['shownOn', '==', null]] }),
  ]);
  return found.flat().map(({ id }) => id);
}

/** Swaps, drops or retargets an exercise for one athlete, or takes her back to the plan. */
export const adjustAssignment: Handler<'adjustAssignment'> = async ({ assignmentId, change, allUpcoming }, context) => {
  const { access, db } = context;
  const origin = await requireChangeable(db, assignmentId, access);
  if (change.kind !== 'reset' && !changedItem(origin, change)) throw new Refusal('notFound');
  const ids = unique([assignmentId, ...(allUpcoming ? await upcomingIds(origin.athleteId, context) : [])]);

  return db.transaction(async (tx) => {
    const changed = (await tx.getAll('assignments', ids))
      .filter((assignment) => assignment.status !== 'done' && managesAssignment(access, assignment))
      .flatMap((assignment) => {
        const adjustments = adjustmentsAfter(assignment, { origin, change, allUpcoming });
        return isDeepStrictEqual(adjustments, assignment.adjustments) ? [] : { ...assignment, adjustments };
      });

    for (const batch of await tx.getAll('assignmentBatches', unique(changed.map(({ batchId }) => batchId)))) {
      for (const assignment of changed.filter(({ batchId }) => batchId === batch.id)) {
        const workout = adjustedWorkout(batch.plan, assignment);
        if (workout.items.length === 0) throw new Refusal('workoutWouldBeEmpty');
        tx.update('assignments', assignment.id, { adjustments: assignment.adjustments, workout });
      }
    }
    return { changed: changed.length };
  });
};
