import { dueOn, isTooFarOff, Refusal } from '@fifthset/domain';
import type { Handler } from '../../server/area';
import { dayInZone } from '../../server/zones';
import { changeBatch } from './changeBatch';
import { requireChangeable, requireWholeBatch } from './guards';

/** A move for everyone goes into the batch, so late joiners get the new date. Others' own moves stay. */
export const moveAssignment: Handler<'moveAssignment'> = async ({ assignmentId, dueDate, everyone }, context) => {
  const { access, caller, db, now } = context;
  const today = dayInZone(now, caller.timeZone);
  if (dueDate < today) throw new Refusal('dateHasPassed');
  if (isTooFarOff(dueDate, today)) throw new Refusal('dateTooFar');

  const { batchId, slotId } = await requireChangeable(db, assignmentId, access);
  if (everyone) {
    await changeBatch({ batchId }, context, (batch) => {
      requireWholeBatch(access, batch);
      return { ...batch, moves: { ...batch.moves, [slotId]: dueDate } };
    });
  }

  await db.transaction(async (tx) => {
    await tx.require('assignments', assignmentId);
    tx.update('assignments', assignmentId, { ...dueOn(dueDate), moved: !everyone });
  });
};
