import { setTimeout as sleep } from 'node:timers/promises';
import { batchSlots, randomId, withBatchIndex, type AssignmentBatch, type BatchTerms } from '@fifthset/domain';
import type { Context, Reaction } from '../../server/area';
import type { Reader } from '../../server/reader';
import { alignBatch, type Scope } from './alignBatch';

/** Several times what a caller needs. Taking over too early would waste work, but harm nothing. */
const PATIENCE_MS = { least: 2000, perAssignment: 25 };
const LOOK_EVERY_MS = 500;

/** Brings the assignments up to a change, and marks it as done unless another has come since. */
export async function finishChange(scope: Scope, change: string, context: Context): Promise<void> {
  await alignBatch(scope, context);
  await context.db.transaction(async (tx) => {
    const batch = await tx.get('assignmentBatches', scope.batchId);
    if (batch?.pendingChange === change) tx.update('assignmentBatches', batch.id, { pendingChange: null });
  });
}

/** Changes a batch's terms, then its assignments. */
export async function changeBatch(
  scope: Scope,
  context: Context,
  change: (batch: AssignmentBatch, reader: Reader) => BatchTerms | Promise<BatchTerms>,
): Promise<void> {
  const pendingChange = randomId();
  const before = await context.db.transaction(async (tx) => {
    const batch = await tx.require('assignmentBatches', scope.batchId);
    tx.set('assignmentBatches', batch.id, withBatchIndex({ ...(await change(batch, tx)), pendingChange }));
    return batch;
  });
  // An earlier change that is still pending is now this caller's to finish, and it may concern anyone.
  await finishChange(before.pendingChange ? { batchId: before.id } : scope, pendingChange, context);
}

/** Takes over from a caller that has died. Starting at once would write everything twice, each blocking the other. */
export const finishAbandonedChange: Reaction<'assignmentBatches'> = async ({ id, after }, context) => {
  if (!after?.pendingChange) return;

  const size = after.firstAthleteIds.length * batchSlots(after).length;
  for (let waited = 0; waited < PATIENCE_MS.least + size * PATIENCE_MS.perAssignment; waited += LOOK_EVERY_MS) {
    const batch = await context.db.get('assignmentBatches', id);
    if (batch?.pendingChange !== after.pendingChange) return;
    await sleep(LOOK_EVERY_MS);
  }
  await finishChange({ batchId: id }, after.pendingChange, context);
};
