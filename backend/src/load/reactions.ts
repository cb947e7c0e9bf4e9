import { addedOrRemoved, unique } from '@fifthset/domain';
import type { Change, Reaction } from '../server/area';
import { recomputeLoad } from './recompute';

function sidesOf<Name extends 'sessions' | 'participations'>(
  change: Change<Name>,
): NonNullable<Change<Name>['after']>[] {
  return [change.before, change.after].flatMap((side) => (side ? [side] : []));
}

export const followSession: Reaction<'sessions'> = async (change, context) => {
  const finished = sidesOf(change).filter(({ status }) => status === 'finished');
  if (!finished[0]) return;

  await recomputeLoad(finished[0].athleteId, context, {
    dates: finished.map(({ date }) => date),
    eventIds: unique(finished.flatMap(({ eventId }) => eventId ?? [])),
  });
};

export const followParticipation: Reaction<'participations'> = async (change, context) => {
  const counted = sidesOf(change).filter((participation) => participation.counted);
  if (!counted[0]) return;

  await recomputeLoad(counted[0].userId, context, { dates: counted.map(({ date }) => date), eventIds: [] });
};

export const followProfile: Reaction<'users'> = async ({ id, before, after }, context) => {
  if (!before || !after) return;
  if (before.displayName !== after.displayName || before.timeZone !== after.timeZone) await recomputeLoad(id, context);
};

/** A former coach loses the notices about an athlete, and a new one is told of an episode that is under way. */
export const followCoaches: Reaction<'access'> = async ({ id: athleteId, before, after }, context) => {
  const changed = addedOrRemoved(before?.coachIds, after?.coachIds);
  if (changed.length === 0) return;

  const { db } = context;
  const summary = await db.get('loadSummaries', athleteId);
  const former = changed.filter((coachId) => !summary?.coachIds.includes(coachId));
  await Promise.all(
    former.map((parentId) => db.deleteAll('inbox', { parentId, where: [['athleteId', '==', athleteId]] })),
  );
  if (summary?.episode) await recomputeLoad(athleteId, context);
};
