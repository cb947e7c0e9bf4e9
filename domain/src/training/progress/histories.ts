import { daysBetween, groupBy, roundTo, sum } from '../../common';
import { isWorkingSet, setValuesSchema, volumeOf } from '../sets';
import type { LoggedSet, Session } from '../workouts/records';
import type { ExerciseHistory, ExerciseResult } from './records';

function oldestFirst(a: ExerciseResult, b: ExerciseResult): number {
  return daysBetween(b.date, a.date) || a.startedAt - b.startedAt || (a.sessionId < b.sessionId ? -1 : 1);
}

/** One result for each exercise in which a finished session has a working set. */
export function historiesOfSession(session: Session, sets: readonly LoggedSet[]): ExerciseHistory[] {
  if (session.status !== 'finished') return [];
  const { id: sessionId, updatedAt, date, startedAt, items } = session;

  return [...groupBy(sets.filter(isWorkingSet), (set) => set.exerciseId)].flatMap(([exerciseId, done]) => {
    const exercise = items.find((item) => item.exercise.id === exerciseId)?.exercise;
    if (!exercise) return [];

    const volumeKg = roundTo(sum(done.map((set) => volumeOf(exercise, set))), 2);
    const values = done.map((set) => setValuesSchema.parse(set));
    return { exercise, results: [{ sessionId, updatedAt, date, startedAt, sets: values, volumeKg }] };
  });
}

/** One history for each exercise that has a result, under the name that the exercise last had. */
export function joinHistories(parts: readonly ExerciseHistory[]): ExerciseHistory[] {
  const entries = parts.flatMap(({ exercise, results }) => results.map((result) => ({ exercise, result })));
  const joined = new Map<string, ExerciseHistory>();

  for (const { exercise, result } of entries.sort((a, b) => oldestFirst(a.result, b.result))) {
    const results = joined.get(exercise.id)?.results ?? [];
    results.push(result);
    joined.set(exercise.id, { exercise, results });
  }
  return [...joined.values()];
}

/** A session as a device last wrote it. A deletion has no histories. */
export interface SessionVersion {
  sessionId: string;
  updatedAt: number;
  histories: ExerciseHistory[];
}

/** Stored histories as they will be once the server has worked through `versions`. */
export function withVersions(
  stored: readonly ExerciseHistory[],
  versions: readonly SessionVersion[],
): ExerciseHistory[] {
  const counted = new Map(stored.flatMap(({ results }) => results.map((one) => [one.sessionId, one.updatedAt])));
  const current = versions.filter(({ sessionId, updatedAt }) => updatedAt >= (counted.get(sessionId) ?? 0));
  const replaced = new Set(current.map(({ sessionId }) => sessionId));

  return joinHistories([
    ...stored.map((history) => withoutSessions(history, replaced)),
    ...current.flatMap(({ histories }) => histories),
  ]);
}

export function withoutSessions(history: ExerciseHistory, sessionIds: ReadonlySet<string>): ExerciseHistory {
  return { exercise: history.exercise, results: history.results.filter(({ sessionId }) => !sessionIds.has(sessionId)) };
}
