import { addDays, unique, WAITING, type Membership } from '@fifthset/domain';
import type { Reaction } from '../../server/area';
import { inParallel } from '../../server/inParallel';
import { dayInZone } from '../../server/zones';
import { alignBatch } from './alignBatch';
import { changeBatch } from './changeBatch';

function isActiveAthlete(membership: Membership | null): boolean {
  return membership?.status === 'active' && membership.role === 'athlete';
}

/** A joiner gets what is still ahead in her team's batches, and a leaver loses only that. */
export const followMembership: Reaction<'memberships'> = async ({ before, after }, context) => {
  const membership = after ?? before;
  if (!membership || isActiveAthlete(before) === isActiveAthlete(after)) return;

  const { db, now } = context;
  const { teamId, userId: athleteId } = membership;
  // It may still be yesterday where she lives.
  const earliest = addDays(dayInZone(now, 'UTC'), -1);
  const [running, waiting] = await Promise.all([
    db.pick('assignmentBatches', [], {
      where: [
        ['teamIds', 'array-contains', teamId],
        ['lastDay', '>=', earliest],
      ],
    }),
    // One of her workouts may have been moved past the end of its batch.
    db.pick('assignments', ['batchId'], { where: [['athleteId', '==', athleteId], ['moved', '==', true], ...WAITING] }),
  ]);

  const batchIds = unique([...running.map(({ id }) => id), ...waiting.map(({ batchId }) => batchId)]);
  await inParallel(batchIds, (batchId) => alignBatch({ batchId, athleteId }, context));
};

/** A deleted team leaves its batches. Nobody coaches it, so it would block every change for the teams that remain. */
export const followTeam: Reaction<'teams'> = async ({ id, after }, context) => {
  if (after) return;

  const batches = await context.db.pick('assignmentBatches', [], { where: [['teamIds', 'array-contains', id]] });
  await inParallel(batches, ({ id: batchId }) =>
    changeBatch({ batchId }, context, (batch) => {
      const groups = batch.audience.groups.filter(({ teamId, rootTeamId }) => teamId !== id && rootTeamId !== id);
      return { ...batch, audience: { ...batch.audience, groups } };
    }),
  );
};
