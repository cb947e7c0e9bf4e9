import { randomId } from '../../common';
import type { LibraryExercise } from '../exercises';
import { defaultItem } from '../plans/defaults';
import { runsOf } from '../plans/supersets';
import type { SetValues } from '../sets';
import { changeLogItem, changeRow, findLogItem, type LogItem, type LogRow, type RowKey, type WorkoutLog } from './log';
import { newLogRow, type LastSets } from './start';
import { readRow } from './values';

/** The new set copies the one before it. */
export function addLogRow(log: WorkoutLog, itemId: string): WorkoutLog {
  return changeLogItem(log, itemId, ({ exercise, rows }) => {
    const last = rows.at(-1);
    return { rows: [...rows, newLogRow(exercise, {}, last && { typed: last.typed, weightGroup: last.weightGroup })] };
  });
}

/** The new warm-up goes before the first working set, with that set's reps and a weight still to be chosen. */
export function addWarmUp(log: WorkoutLog, itemId: string): WorkoutLog {
  return changeLogItem(log, itemId, ({ exercise, rows }) => {
    const working = rows.find(({ warmUp }) => !warmUp);
    const position = working ? rows.indexOf(working) : rows.length;
    const values = { ...(working && readRow(exercise, working).values), weightKg: undefined };
    return {
      rows: [...rows.slice(0, position), newLogRow(exercise, values, { warmUp: true }), ...rows.slice(position)],
    };
  });
}

export function removeLogRow(log: WorkoutLog, { itemId, rowId }: RowKey): WorkoutLog {
  return changeLogItem(log, itemId, ({ rows }) => ({ rows: rows.filter(({ id }) => id !== rowId) }));
}

export function toggleWarmUp(log: WorkoutLog, key: RowKey): WorkoutLog {
  return changeRow(log, key, ({ warmUp }) => ({ warmUp: !warmUp }));
}

function unplannedItem(exercise: LibraryExercise, sets: readonly SetValues[]): LogItem {
  const item = defaultItem(exercise, randomId());
  const rows = (sets.length > 0 ? sets : item.sets).map((values) => newLogRow(exercise, values));
  return { ...item, sets: [], rows, skipped: false };
}

/** Each starts from what the athlete did last time. */
export function addLogItems(log: WorkoutLog, exercises: readonly LibraryExercise[], lastSets: LastSets): WorkoutLog {
  const added = exercises.map((exercise) => unplannedItem(exercise, lastSets[exercise.id] ?? []));
  return { ...log, items: [...log.items, ...added] };
}

export function hasTicks({ rows }: LogItem): boolean {
  return rows.some(({ done }) => done);
}

/** A planned or begun exercise stays in the workout, so that the coach sees what became of it. */
export function belongsInRecord(item: LogItem): boolean {
  return item.sets.length > 0 || hasTicks(item);
}

export function setSkipped(log: WorkoutLog, itemId: string, skipped: boolean): WorkoutLog {
  const timer = log.timer?.hold?.itemId === itemId ? null : log.timer;
  return { ...changeLogItem(log, itemId, () => ({ skipped })), timer };
}

export function removeLogItem(log: WorkoutLog, itemId: string): WorkoutLog {
  return { ...log, items: log.items.filter(({ id }) => id !== itemId) };
}

/** Another exercise takes over the sets that are left, with their reps but its own weight from last time. */
export function swapLogItem(
  log: WorkoutLog,
  itemId: string,
  exercise: LibraryExercise,
  lastSets: LastSets,
): WorkoutLog {
  const last = lastSets[exercise.id]?.at(-1);
  const skipped = setSkipped(log, itemId, true);

  const items = skipped.items.flatMap((item) => {
    if (item.id !== itemId) return [item];

    const sets = item.rows
      .filter(({ done, warmUp }) => !done && !warmUp)
      .map((row) => ({ ...last, ...readRow(item.exercise, row).values, weightKg: last?.weightKg }));
    const substitute = { ...unplannedItem(exercise, sets), restSec: item.restSec, superset: item.superset };
    return belongsInRecord(item) ? [item, substitute] : [substitute];
  });
  return { ...skipped, items };
}

/** A superset moves, and is passed, as a whole. Returns the same log when there is nowhere to go. */
export function moveLogItem(log: WorkoutLog, itemId: string, direction: 1 | -1): WorkoutLog {
  const runs = runsOf(log.items);
  const from = runs.findIndex((run) => run.some(({ id }) => id === itemId));
  if (from < 0 || !runs[from + direction]) return log;

  runs.splice(from + direction, 0, ...runs.splice(from, 1));
  return { ...log, items: runs.flat() };
}

function restoredRows(before: readonly LogRow[], now: readonly LogRow[]): LogRow[] {
  return [...new Map([...before, ...now].map((row) => [row.id, row])).values()];
}

/** Undo: brings back the exercises and sets of `before`, and keeps whatever was typed or ticked since. */
export function restoreArrangement(log: WorkoutLog, before: WorkoutLog): WorkoutLog {
  const restored = before.items.map((item) => ({
    ...item,
    rows: restoredRows(item.rows, findLogItem(log, item.id)?.rows ?? []),
  }));
  const begunSince = log.items.filter((item) => hasTicks(item) && !findLogItem(before, item.id));
  return { ...log, items: [...restored, ...begunSince] };
}
