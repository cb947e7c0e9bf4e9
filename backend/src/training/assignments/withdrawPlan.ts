import { isDeepStrictEqual } from 'node:util';
import { audienceBeyond, isBatchWithdrawn, isCoachOf, reachOf, Refusal, unique } from '@fifthset/domain';
import type { Handler } from '../../server/area';
import { changeBatch } from './changeBatch';
import { readRecipients } from './recipients';

/** Takes back what is still ahead, from one athlete or from all of the caller's teams. */
export const withdrawPlan: Handler<'withdrawPlan'> = (scope, context) =>
  changeBatch(scope, context, async (batch) => {
    const { access, db, now } = context;
    const { athleteId } = scope;

    if (!athleteId) {
      const audience = audienceBeyond(access, batch.audience);
      if (!isBatchWithdrawn(batch) && isDeepStrictEqual(audience, batch.audience)) throw new Refusal('notAllowed');
      return { ...batch, audience };
    }

    const [athlete] = await readRecipients(db, [athleteId], now);
    const teamIds = athlete && reachOf({ ...batch.audience, leftOutIds: [] }, athlete);
    const isOwn = athleteId === access.id && batch.audience.selfId === access.id;
    if (!isOwn && !teamIds?.some((teamId) => isCoachOf(access, teamId))) throw new Refusal('notAllowed');

    const leftOutIds = unique([...batch.audience.leftOutIds, athleteId]);
    return { ...batch, audience: { ...batch.audience, leftOutIds } };
  });
