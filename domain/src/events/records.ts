import { z } from 'zod';
import { field } from '../common';

export const eventSchema = z.object({
  id: field.id,
  creatorId: field.id,
  teamIds: z.array(field.id),
  /** Members invited one by one, beside or instead of whole teams. */
  inviteeIds: z.array(field.id),
  type: z.enum(['training', 'game', 'other']),
  title: field.name,
  start: field.instant,
  /** The day of the start in the event's own zone. */
  date: field.day,
  timeZone: field.timeZone,
  durationMin: field.minutes,
  location: z.string().trim().max(200),
  plannedIntensity: field.rating,
  cancelled: z.boolean(),
});
export type TeamEvent = z.infer<typeof eventSchema>;

export const rsvpSchema = z.object({
  id: field.id,
  eventId: field.id,
  userId: field.id,
  answer: z.enum(['yes', 'no', 'maybe']),
});
export type Rsvp = z.infer<typeof rsvpSchema>;

export const attendanceSchema = z.enum(['present', 'absent', 'excused', 'late', 'unset']);

export const participationSchema = z.object({
  id: field.id,
  eventId: field.id,
  userId: field.id,
  type: eventSchema.shape.type,
  title: field.name,
  date: field.day,
  attendance: attendanceSchema,
  /** The athlete's own rating. Without it the load is an estimate from the planned intensity. */
  rpe: field.rating.nullable(),
  plannedIntensity: field.rating,
  /** For a late arrival or the bench; otherwise the event's duration counts. */
  minutes: field.minutes.nullable(),
  durationMin: field.minutes,
  /** Present or late at an event that was not cancelled. */
  counted: z.boolean(),
  load: field.count,
});
export type Participation = z.infer<typeof participationSchema>;

export const attendanceSheetSchema = z.object({
  id: field.id,
  teamIds: z.array(field.id),
  date: field.day,
  cancelled: z.boolean(),
  marks: z.record(field.id, attendanceSchema),
});
