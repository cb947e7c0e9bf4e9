import { refitPattern, Refusal } from '@fifthset/domain';
import type { Handler } from '../../server/area';
import { assignablePlan } from './assignablePlan';
import { changeBatch } from './changeBatch';
import { requireWholeBatch } from './guards';

/** Brings a batch up to its plan's latest edit. Past and finished workouts, and each athlete's adjustments, stay. */
export const updateUpcoming: Handler<'updateUpcoming'> = ({ batchId }, context) =>
  changeBatch({ batchId }, context, async (batch, reader) => {
    const plan = await assignablePlan(reader, batch.planId, context.caller.id);
    requireWholeBatch(context.access, batch);

    const dayIds = refitPattern(batch.dayIds, plan, batch.schedule);
    if (!dayIds) throw new Refusal('planOutgrewSchedule');
    return { ...batch, plan, dayIds };
  });
