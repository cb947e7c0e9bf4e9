import { batchWithoutUser } from '@fifthset/domain';
import type { Eraser } from '../../server/area';
import { inParallel } from '../../server/inParallel';
import { alignBatch } from './alignBatch';
import { changeBatch } from './changeBatch';

/** What a coach assigned stays with the teams that outlive her, whose other coaches go on managing it. */
export const erase: Eraser = async (userId, context) => {
  const { db } = context;

  const mentioning = await db.pick('assignmentBatches', [], { where: [['mentionedIds', 'array-contains', userId]] });
  await inParallel(mentioning, ({ id: batchId }) =>
    changeBatch({ batchId, athleteId: userId }, context, (batch) => batchWithoutUser(batch, userId)),
  );

  const own = await db.pick('assignmentBatches', ['teamIds'], { where: [['assignedBy', '==', userId]] });
  await inParallel(own, async ({ id: batchId, teamIds }) => {
    if ((await db.getAll('teams', teamIds)).length > 0) return;
    await alignBatch({ batchId }, context);
    await db.write((writer) => writer.delete('assignmentBatches', batchId));
  });

  await db.deleteAll('skips', { where: [['athleteId', '==', userId]] });
  await db.deleteAll('assignments', { where: [['athleteId', '==', userId]] });
  await db.write((writer) => writer.delete('workingMaxes', userId));
};
