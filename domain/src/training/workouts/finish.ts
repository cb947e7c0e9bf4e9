import { z } from 'zod';
import { clamp, field, MINUTE_MS, type Day } from '../../common';
import { eventEnd, type TeamEvent } from '../../events';
import { Refusal } from '../../refusal';
import { openWorkoutSchema, placedRows, type LogItem, type PlacedRow, type WorkoutLog } from './log';
import { belongsInRecord } from './rearrange';
import type { LoggedSet } from './records';
import { sessionWrite, type SessionFacts, type SessionWrite } from './sessionWrite';
import { isRowComplete, readRow } from './values';

/** After this long without a tick, the athlete has most likely gone home and forgotten to finish. */
const FORGOTTEN_AFTER_MS = 30 * MINUTE_MS;

export const workoutRatingSchema = z.object({
  rpe: field.rating,
  durationMin: field.minutes,
  note: field.note,
  /** Undefined until the athlete has said whether an overlapping event was this workout. */
  eventId: field.id.nullable().optional(),
});
export type WorkoutRating = z.infer<typeof workoutRatingSchema>;

const pastWorkoutSchema = workoutRatingSchema.extend({
  ...openWorkoutSchema.omit({ id: true, startedAt: true }).shape,
  time: z.iso.time({ precision: -1 }),
  /** The sets are edited beside the form. This lets it know that leaving would lose something. */
  setsChanged: z.boolean(),
});
export type PastWorkout = z.infer<typeof pastWorkoutSchema>;

/** The form of a workout that is corrected, or logged afterwards. */
export function pastWorkoutUpTo(today: Day): z.ZodType<PastWorkout, PastWorkout> {
  return pastWorkoutSchema.extend({ date: field.pastDay(today) });
}

/** The minutes up to now or, when the last tick is long ago, up to that tick. */
export function proposeDuration(
  startedAt: number,
  log: WorkoutLog,
  now: number,
): { durationMin: number; endedAtTick: number | null } {
  const lastTick = Math.max(0, ...placedRows(log.items).map(({ row }) => row.doneAt ?? 0));
  const endedAtTick = lastTick > 0 && now - lastTick > FORGOTTEN_AFTER_MS ? lastTick : null;
  const minutes = Math.round(((endedAtTick ?? now) - startedAt) / MINUTE_MS);
  return { durationMin: clamp(minutes, Number(field.minutes.minValue), Number(field.minutes.maxValue)), endedAtTick };
}

/** The exercises that still have sets to tick, leaving out those that were skipped on purpose. */
export function untickedSets({ items }: WorkoutLog): { name: string; count: number }[] {
  return items
    .filter(({ skipped }) => !skipped)
    .map(({ exercise, rows }) => ({ name: exercise.name, count: rows.filter(({ done }) => !done).length }))
    .filter(({ count }) => count > 0);
}

export function countTicks({ items }: WorkoutLog): { done: number; total: number } {
  const count = { done: 0, total: 0 };
  for (const { rows, skipped } of items) {
    const done = rows.filter((row) => row.done).length;
    count.done += done;
    count.total += skipped ? done : rows.length;
  }
  return count;
}

/** A set that was ticked and then changed into something that can't be saved. */
export function firstFaultyRow({ items }: WorkoutLog): PlacedRow | undefined {
  return placedRows(items).find(({ item, row }) => row.done && !isRowComplete(item.exercise, row));
}

export function eventsDuring(events: readonly TeamEvent[], startedAt: number, durationMin: number): TeamEvent[] {
  return events.filter(
    (event) => !event.cancelled && event.start < startedAt + durationMin * MINUTE_MS && startedAt < eventEnd(event),
  );
}

/** The event that a workout was: null for none, and undefined while the athlete has yet to say. */
export function answeredEventId(
  events: readonly TeamEvent[],
  startedAt: number,
  { durationMin, eventId }: Pick<WorkoutRating, 'durationMin' | 'eventId'>,
): string | null | undefined {
  const overlapping = eventsDuring(events, startedAt, durationMin);
  const named = events.find(({ id }) => id === eventId);
  // An event that can't be read now, as when an old workout is corrected with no signal, stays linked.
  if (eventId !== undefined && (!named || overlapping.includes(named))) return eventId;
  return overlapping.length > 0 ? undefined : null;
}

function loggedSetsOf({ id, exercise, sets, rows }: LogItem): LoggedSet[] {
  let extraIndex = sets.length;
  return rows.map((row) => ({
    ...readRow(exercise, row).values,
    itemId: id,
    exerciseId: exercise.id,
    setIndex: row.targetIndex ?? extraIndex++,
    warmUp: row.warmUp,
    done: row.done,
    doneAt: row.doneAt,
  }));
}

/** The finished workout with all of its sets, ready for the outbox. */
export function workoutWrite(log: WorkoutLog, facts: Omit<SessionFacts, 'kind' | 'items' | 'sets'>): SessionWrite {
  if (firstFaultyRow(log)) throw new Refusal('invalidInput');

  const kept = log.items.filter(belongsInRecord);
  const items = kept.map(({ rows, skipped, ...item }) => item);
  return sessionWrite({ ...facts, kind: 'workout', items, sets: kept.flatMap(loggedSetsOf) });
}
