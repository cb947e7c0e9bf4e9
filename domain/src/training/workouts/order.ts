import { runsOf } from '../plans/supersets';
import { setNumbers } from './comparison';
import type { LogItem, PlacedRow, WorkoutLog } from './log';

/** A set's place among its exercise's working sets, from 1. Null for a warm-up. */
export function rowNumber({ item, row }: PlacedRow): number | null {
  return setNumbers(item.rows)[item.rows.findIndex(({ id }) => id === row.id)] ?? null;
}

export function nextRowOf(item: LogItem): PlacedRow | undefined {
  const row = item.skipped ? undefined : item.rows.find(({ done }) => !done);
  return row && { item, row };
}

/** In a superset the exercise that is furthest behind goes next, which makes them alternate. */
function nextInRun(run: readonly LogItem[]): PlacedRow | undefined {
  const waiting = run.flatMap((item) => nextRowOf(item) ?? []);
  return waiting.sort((a, b) => (rowNumber(a) ?? 0) - (rowNumber(b) ?? 0))[0];
}

function findCurrentRow({ items, lastItemId }: WorkoutLog): PlacedRow | undefined {
  const runs = runsOf(items);
  const last = runs.findIndex((run) => run.some(({ id }) => id === lastItemId));
  const from = Math.max(0, last);

  for (const run of [...runs.slice(from), ...runs.slice(0, from)]) {
    const next = nextInRun(run);
    if (next) return next;
  }
  return undefined;
}

// Every line on screen asks after every keystroke, and a log never changes once it is made.
const currentRows = new WeakMap<WorkoutLog, PlacedRow | undefined>();

/** The set to do now: the next one where the athlete last ticked, then further down, then whatever she passed over. */
export function currentRow(log: WorkoutLog): PlacedRow | undefined {
  if (!currentRows.has(log)) currentRows.set(log, findCurrentRow(log));
  return currentRows.get(log);
}

/** Only the last exercise of a superset has a rest after it. */
export function endsRound({ items }: WorkoutLog, item: LogItem): boolean {
  return item.superset === null || items[items.indexOf(item) + 1]?.superset !== item.superset;
}

/** Whether `next` follows `ticked` within one round of a superset, and so without a rest. */
export function continuesRound(ticked: PlacedRow, next: PlacedRow): boolean {
  const { id, superset } = ticked.item;
  return (
    superset !== null && next.item.superset === superset && next.item.id !== id && rowNumber(next) === rowNumber(ticked)
  );
}
