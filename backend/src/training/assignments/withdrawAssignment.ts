import type { Handler } from '../../server/area';
import { changeBatch } from './changeBatch';
import { requireChangeable, requireWholeBatch } from './guards';

/** The batch remembers it. Were the assignment only deleted, the next retry or join would create it again. */
export const withdrawAssignment: Handler<'withdrawAssignment'> = async ({ assignmentId, everyone }, context) => {
  const { batchId, slotId, athleteId } = await requireChangeable(context.db, assignmentId, context.access);

  await changeBatch(everyone ? { batchId } : { batchId, athleteId }, context, (batch) => {
    if (everyone) requireWholeBatch(context.access, batch);
    return { ...batch, withdrawals: [...batch.withdrawals, { slotId, athleteId: everyone ? null : athleteId }] };
  });
};
