import type { Day } from '../../common';
import type { ExerciseInfo, Measure } from '../exercises/records';
import { estimateOneRepMax, type SetValueName, type SetValues } from '../sets';
import type { ExerciseHistory, ExerciseResult } from './records';

/** What progress is measured by. A set's value stands for the best set of a workout. */
export type Metric = SetValueName | 'oneRepMaxKg' | 'volumeKg';

/** Each measure's own metric comes first. */
export const MEASURE_METRICS: Record<Measure, readonly Metric[]> = {
  weightReps: ['weightKg', 'oneRepMaxKg', 'reps', 'volumeKg'],
  reps: ['reps', 'weightKg', 'volumeKg'],
  time: ['seconds', 'weightKg'],
  distance: ['metres', 'weightKg'],
  height: ['centimetres', 'reps'],
};

/** One workout's value in one metric. */
export interface MetricPoint {
  sessionId: string;
  date: Day;
  value: number;
  /** The set that gave the value. Volume has none. */
  set: SetValues | null;
}

/** Positive when going from `from` to `to` is an improvement. */
export function improvement(exercise: ExerciseInfo, metric: Metric, from: number, to: number): number {
  return exercise.lowerIsBetter && metric === MEASURE_METRICS[exercise.measure][0] ? from - to : to - from;
}

/** Of equal points the first wins: matching a best does not set one. */
export function bestPoint(exercise: ExerciseInfo, metric: Metric, points: readonly MetricPoint[]): MetricPoint | null {
  return points.reduce<MetricPoint | null>(
    (best, point) => (!best || improvement(exercise, metric, best.value, point.value) > 0 ? point : best),
    null,
  );
}

/** Zero when the set has no value in the metric. */
export function valueOfSet({ measure }: ExerciseInfo, metric: Exclude<Metric, 'volumeKg'>, set: SetValues): number {
  if (!MEASURE_METRICS[measure].includes(metric)) return 0;
  if (metric === 'oneRepMaxKg') return set.reps ? estimateOneRepMax(set.weightKg ?? 0, set.reps) : 0;
  // Under a bar, more reps at a lighter weight are no achievement.
  if (metric === 'reps' && measure === 'weightReps' && set.weightKg) return 0;
  return set[metric] ?? 0;
}

function pointOf(exercise: ExerciseInfo, metric: Metric, result: ExerciseResult): MetricPoint | null {
  const { sessionId, date, sets, volumeKg } = result;
  const candidates: MetricPoint[] =
    metric === 'volumeKg'
      ? [{ sessionId, date, value: volumeKg, set: null }]
      : sets.map((set) => ({ sessionId, date, value: valueOfSet(exercise, metric, set), set }));
  const measured = candidates.filter(({ value }) => value > 0);

  return bestPoint(exercise, metric, measured);
}

/** One point for each workout that has a value in the metric, oldest first. */
export function metricPoints({ exercise, results }: ExerciseHistory, metric: Metric): MetricPoint[] {
  return results.flatMap((result) => pointOf(exercise, metric, result) ?? []);
}
