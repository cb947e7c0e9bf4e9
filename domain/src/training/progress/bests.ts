import type { ExerciseInfo } from '../exercises/records';
import { bestPoint, MEASURE_METRICS, metricPoints, type Metric, type MetricPoint } from './metrics';
import type { ExerciseHistory, ExerciseResult } from './records';
import { suggestedMax } from './suggestedMax';

const LATEST_KEPT = 2;

export interface PersonalBest extends MetricPoint {
  metric: Metric;
  /** The best that it beat. Null when it was the first value. */
  previous: MetricPoint | null;
}

export interface NewBest extends PersonalBest {
  exercise: ExerciseInfo;
  previous: MetricPoint;
}

export interface ExerciseRecord extends ExerciseHistory {
  last: ExerciseResult;
  bests: PersonalBest[];
}

export function personalBests(history: ExerciseHistory): PersonalBest[] {
  const { exercise } = history;

  return MEASURE_METRICS[exercise.measure].flatMap((metric) => {
    const points = metricPoints(history, metric);
    const best = bestPoint(exercise, metric, points);
    if (!best) return [];
    return { ...best, metric, previous: bestPoint(exercise, metric, points.slice(0, points.indexOf(best))) };
  });
}

/** The records of the histories that have a result, by exercise id. */
export function recordsByExercise(histories: readonly ExerciseHistory[]): Record<string, ExerciseRecord> {
  return Object.fromEntries(
    histories.flatMap((history) => {
      const last = history.results.at(-1);
      return last ? [[history.exercise.id, { ...history, last, bests: personalBests(history) }]] : [];
    }),
  );
}

/** The bests that a session set and that still stand. A first attempt beats nothing, so it is not among them. */
export function bestsSetBy(sessionId: string, histories: readonly ExerciseHistory[]): NewBest[] {
  return histories.flatMap((history) =>
    personalBests(history).flatMap(({ previous, ...best }) =>
      previous && best.sessionId === sessionId ? { ...best, previous, exercise: history.exercise } : [],
    ),
  );
}

/**
 * The few results that give the same record as the whole history.
 *
 * Runners-up are among them, so that a phone with no signal knows what stands once a best is corrected or deleted.
 */
export function notableResults(history: ExerciseHistory): ExerciseResult[] {
  const contenders = personalBests(history).flatMap((best) => {
    const others = metricPoints(history, best.metric).filter(({ sessionId }) => sessionId !== best.sessionId);
    return [best, best.previous, bestPoint(history.exercise, best.metric, others)];
  });
  const notable = [...contenders, suggestedMax(history), ...history.results.slice(-LATEST_KEPT)];
  const sessionIds = new Set(notable.map((one) => one?.sessionId));

  return history.results.filter(({ sessionId }) => sessionIds.has(sessionId));
}
