import { z } from 'zod';
import { field, sum } from '../../common';
import { MAX_ITEMS_PER_WORKOUT, workoutItemSchema } from '../prescription';
import { setValuesSchema } from '../sets';
import { loggedSetSchema, MAX_SETS_PER_WORKOUT, sessionSchema } from './records';

const logRowSchema = loggedSetSchema.pick({ warmUp: true, done: true, doneAt: true }).extend({
  id: field.id,
  /** Which of the item's targets it answers. Null for a set added on the way. */
  targetIndex: field.count.nullable(),
  /** Text and not numbers, so that `62,` and even a slip come back exactly as they were left. */
  typed: z.partialRecord(setValuesSchema.keyof(), z.string()),
  /** Sets that were meant to have the same weight share a group. */
  weightGroup: z.string(),
  /** The athlete chose this set's weight herself, so no earlier set's change replaces it. */
  ownWeight: z.boolean(),
});
/** One set while it is being logged. */
export type LogRow = z.infer<typeof logRowSchema>;

const logItemSchema = workoutItemSchema.extend({ rows: z.array(logRowSchema), skipped: z.boolean() });
/** One exercise while it is being logged: `sets` are its frozen targets, and `rows` what the athlete makes of them. */
export type LogItem = z.infer<typeof logItemSchema>;

const rowKeySchema = z.object({ itemId: field.id, rowId: field.id });
export type RowKey = z.infer<typeof rowKeySchema>;

/** The rest between two sets or, with `hold`, the countdown of that timed set. */
const logTimerSchema = z.object({
  startsAt: field.instant,
  endsAt: field.instant,
  hold: rowKeySchema.extend({ secondSide: z.boolean() }).nullable(),
});
export type LogTimer = z.infer<typeof logTimerSchema>;

export const workoutLogSchema = z.object({
  items: z.array(logItemSchema),
  /** Where the athlete last ticked, so that the workout follows her when she takes exercises out of order. */
  lastItemId: field.id.nullable(),
  timer: logTimerSchema.nullable(),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

export const EMPTY_LOG: WorkoutLog = { items: [], lastItemId: null, timer: null };

/** What Start settles. The id is made then, so that finishing twice can only save one workout. */
export const openWorkoutSchema = sessionSchema.pick({
  id: true,
  name: true,
  date: true,
  startedAt: true,
  assignmentId: true,
  planId: true,
});
export type OpenWorkout = z.infer<typeof openWorkoutSchema>;

/** A row together with its exercise. */
export interface PlacedRow {
  item: LogItem;
  row: LogRow;
}

export function rowKey({ item, row }: PlacedRow): RowKey {
  return { itemId: item.id, rowId: row.id };
}

export function findLogItem(log: WorkoutLog, itemId: string): LogItem | undefined {
  return log.items.find(({ id }) => id === itemId);
}

export function findRow(log: WorkoutLog, { itemId, rowId }: RowKey): PlacedRow | undefined {
  const item = findLogItem(log, itemId);
  const row = item?.rows.find(({ id }) => id === rowId);
  return item && row && { item, row };
}

export function placedRows(items: readonly LogItem[]): PlacedRow[] {
  return items.flatMap((item) => item.rows.map((row) => ({ item, row })));
}

/** Every other item keeps its identity, which is what lets a screen redraw only what changed. */
export function changeLogItem(
  log: WorkoutLog,
  itemId: string,
  change: (item: LogItem) => Partial<LogItem>,
): WorkoutLog {
  return { ...log, items: log.items.map((item) => (item.id === itemId ? { ...item, ...change(item) } : item)) };
}

export function changeRow(log: WorkoutLog, key: RowKey, change: (row: LogRow) => Partial<LogRow>): WorkoutLog {
  return changeLogItem(log, key.itemId, ({ rows }) => ({
    rows: rows.map((row) => (row.id === key.rowId ? { ...row, ...change(row) } : row)),
  }));
}

export function fitsInSession({ items }: WorkoutLog): boolean {
  return items.length <= MAX_ITEMS_PER_WORKOUT && sum(items.map(({ rows }) => rows.length)) <= MAX_SETS_PER_WORKOUT;
}
