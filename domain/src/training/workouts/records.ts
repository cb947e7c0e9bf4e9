import { z } from 'zod';
import { field } from '../../common';
import { workoutSchema } from '../prescription';
import { setValuesSchema } from '../sets';

export const MAX_SETS_PER_WORKOUT = 200;

export const sessionSchema = z.object({
  id: field.id,
  athleteId: field.id,
  /** An activity is sport outside the app, with minutes and RPE but no sets. */
  kind: z.enum(['workout', 'activity']),
  name: field.name,
  status: z.enum(['in_progress', 'finished', 'abandoned']),
  /** The athlete's local day at the start. */
  date: field.day,
  startedAt: field.instant,
  endedAt: field.instant,
  durationMin: field.minutes,
  rpe: field.rating.nullable(),
  load: field.count,
  note: field.note,
  assignmentId: field.id.nullable(),
  planId: field.id.nullable(),
  /** The event that this workout was; its load then replaces the event's. */
  eventId: field.id.nullable(),
  /** The exercises, with their targets as they stood at Start. One added on the way has no targets. */
  items: workoutSchema.shape.items,
  exerciseIds: z.array(field.id),
  /** Sums over the sets, so that lists need not read them. */
  totals: z.object({
    setsDone: field.count,
    setsPlanned: field.count,
    volumeKg: z.number().min(0),
    jumps: field.count,
  }),
  ...field.syncStamp,
});
export type Session = z.infer<typeof sessionSchema>;

export const loggedSetSchema = setValuesSchema.extend({
  itemId: field.id,
  exerciseId: field.id,
  /** Its target is `item.sets[setIndex]`. A set added on the way has an index past the targets. */
  setIndex: field.count.max(999),
  warmUp: z.boolean(),
  done: z.boolean(),
  doneAt: field.instant.nullable(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

export const setLogSchema = loggedSetSchema.extend({ id: field.id, sessionId: field.id, writeId: field.id });
export type SetLog = z.infer<typeof setLogSchema>;

/** A correction with fewer sets leaves the old tail behind until the server removes it. */
export function currentSets(session: Pick<Session, 'writeId'>, stored: readonly SetLog[]): SetLog[] {
  return stored.filter((set) => set.writeId === session.writeId);
}
