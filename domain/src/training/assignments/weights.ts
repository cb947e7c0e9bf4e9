import type { ExerciseInfo } from '../exercises/records';
import type { WorkoutItem } from '../prescription';
import { targetWeightKg } from '../targets';

export function needsWorkingMax({ sets }: WorkoutItem): boolean {
  return sets.some(({ load }) => load.kind === 'percent');
}

/** Each once, in the order in which they are trained. */
export function exercisesNeedingMax(items: readonly WorkoutItem[]): ExerciseInfo[] {
  return [...new Map(items.filter(needsWorkingMax).map(({ exercise }) => [exercise.id, exercise])).values()];
}

/** An item with its percentages as kilograms. Without a working max they stay percentages. */
export function withOwnWeights(item: WorkoutItem, maxKg: number | undefined): WorkoutItem {
  const sets = item.sets.map((set) => {
    const kg = targetWeightKg(set.load, maxKg, item.exercise.stepKg);
    return kg === null ? set : { ...set, load: { kind: 'kg' as const, kg } };
  });
  return { ...item, sets };
}
