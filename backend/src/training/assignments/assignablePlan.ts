import {
  MAX_SETS_PER_WORKOUT,
  planContentSchema,
  Refusal,
  sum,
  workoutFor,
  workoutSchema,
  type PlanContent,
} from '@fifthset/domain';
import type { Reader } from '../../server/reader';

function canBeTrained(plan: PlanContent, dayId: string): boolean {
  const workout = workoutFor({ ...plan, lighterWeeks: [] }, dayId, 1);
  const sets = sum(workout.items.map((item) => item.sets.length));
  return sets > 0 && sets <= MAX_SETS_PER_WORKOUT && workoutSchema.safeParse(workout).success;
}

/** The content of one of the owner's plans. Rules can't look inside its lists, so it is checked here. */
export async function assignablePlan(reader: Reader, planId: string, ownerId: string): Promise<PlanContent> {
  if (!planId.startsWith(`${ownerId}_`)) throw new Refusal('notAllowed');

  const plan = await reader.require('plans', planId).catch((error: Error) => {
    throw error.name === 'ZodError' ? new Refusal('planNotAssignable', { cause: error }) : error;
  });
  if (!plan.days.every(({ id }) => canBeTrained(plan, id))) throw new Refusal('planNotAssignable');
  return planContentSchema.parse(plan);
}
