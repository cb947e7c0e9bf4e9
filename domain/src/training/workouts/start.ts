import { groupBy, localDay, newOwnedId, randomId } from '../../common';
import { withOwnWeights } from '../assignments/weights';
import type { ExerciseInfo } from '../exercises/records';
import type { SetTarget, WorkoutItem } from '../prescription';
import { MEASURE_VALUES, type SetValues } from '../sets';
import { EMPTY_LOG, type LogItem, type LogRow, type OpenWorkout, type WorkoutLog } from './log';
import type { LoggedSet } from './records';

/** The working sets of the athlete's latest workout with each exercise, by exercise id. */
export type LastSets = Readonly<Record<string, readonly SetValues[]>>;

/** What the device knows about the athlete when she starts. */
export interface StartingPoint {
  maxesKg: Readonly<Record<string, number>>;
  lastSets: LastSets;
}

export type WorkoutSource = Pick<OpenWorkout, 'name' | 'assignmentId' | 'planId'>;

/** A workout counts on the day that the athlete's own clock showed at the start, however late it ends. */
export function openWorkout(athleteId: string, source: WorkoutSource, now: number): OpenWorkout {
  return { ...source, id: newOwnedId(athleteId), date: localDay(now), startedAt: now };
}

export function isSameSource(a: WorkoutSource, b: WorkoutSource): boolean {
  return a.assignmentId === b.assignmentId && (a.assignmentId !== null || (a.planId === b.planId && a.name === b.name));
}

export function newLogRow({ measure }: ExerciseInfo, values: SetValues, details?: Partial<LogRow>): LogRow {
  return {
    id: randomId(8),
    targetIndex: null,
    typed: Object.fromEntries(MEASURE_VALUES[measure].shown.map((name) => [name, String(values[name] ?? '')])),
    weightGroup: String(values.weightKg ?? ''),
    ownWeight: false,
    warmUp: false,
    done: false,
    doneAt: null,
    ...details,
  };
}

function rowForTarget(exercise: ExerciseInfo, target: SetTarget, targetIndex: number, last?: SetValues): LogRow {
  const { load } = target;
  // A percentage with no max stays empty: last time's weight may have been for quite another percentage.
  const weightKg = load.kind === 'kg' ? load.kg : load.kind === 'choice' ? last?.weightKg : undefined;
  const details = { targetIndex, weightGroup: Object.values(load).join(' ') };
  return newLogRow(exercise, { ...target, weightKg: weightKg || undefined }, details);
}

/** Freezes the targets, with each percentage turned into kilograms, and fills every set in with its own. */
export function logFromTargets(planned: readonly WorkoutItem[], { maxesKg, lastSets }: StartingPoint): WorkoutLog {
  const items = planned.map((plannedItem): LogItem => {
    const { exercise } = plannedItem;
    const item = withOwnWeights(plannedItem, maxesKg[exercise.id]);
    const last = lastSets[exercise.id] ?? [];
    const rows = item.sets.map((target, index) => rowForTarget(exercise, target, index, last[index] ?? last.at(-1)));
    return { ...item, rows, skipped: false };
  });
  return { ...EMPTY_LOG, items };
}

/** A percentage had no working max to turn it into kilograms, and the athlete has yet to choose a weight. */
export function awaitsWeight({ sets, rows }: LogItem): boolean {
  return rows.some(({ targetIndex, typed }) => sets[targetIndex ?? -1]?.load.kind === 'percent' && !typed.weightKg);
}

/** What was done in an earlier workout, ready to be ticked again. */
export function logToRepeat(earlier: readonly WorkoutItem[], sets: readonly LoggedSet[]): WorkoutLog {
  const items = logFromSession(earlier, sets).items.flatMap((item) => {
    const rows = item.rows
      .filter(({ done }) => done)
      .map((row) => ({ ...row, targetIndex: null, done: false, doneAt: null }));
    return rows.length > 0 ? [{ ...item, sets: [], rows }] : [];
  });
  return { ...EMPTY_LOG, items };
}

/** A finished workout as it was logged, to be corrected. */
export function logFromSession(logged: readonly WorkoutItem[], sets: readonly LoggedSet[]): WorkoutLog {
  const byItem = groupBy(sets, ({ itemId }) => itemId);
  const items = logged.map((item): LogItem => {
    const rows = (byItem.get(item.id) ?? []).map((set) => {
      const { setIndex, warmUp, done, doneAt } = set;
      const targetIndex = setIndex < item.sets.length ? setIndex : null;
      return newLogRow(item.exercise, set, { targetIndex, warmUp, done, doneAt });
    });
    return { ...item, rows, skipped: false };
  });
  return { ...EMPTY_LOG, items };
}
