import { exerciseInfo, type LibraryExercise } from '../exercises';
import type { Plan, PlanItem } from './records';

/** The plans that hold an exercise, with their copies brought up to date. A cue written for one plan stays. */
export function plansWithExerciseUpdated(
  plans: readonly Plan[],
  before: LibraryExercise,
  after: LibraryExercise,
): Plan[] {
  const holdsIt = ({ exercise }: PlanItem): boolean => exercise.id === after.id;
  const updated = (item: PlanItem): PlanItem =>
    holdsIt(item)
      ? { ...item, exercise: exerciseInfo(after), cue: item.cue === before.cue ? after.cue : item.cue }
      : item;

  return plans.filter(({ items }) => items.some(holdsIt)).map((plan) => ({ ...plan, items: plan.items.map(updated) }));
}
