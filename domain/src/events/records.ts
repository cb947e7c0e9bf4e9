import { z } from 'zod';
import { field } from '../common';

export const eventSchema = z.object({
  id: field.id,
  creatorId: field.id,
  /** Shared by the events of one weekly repeat. */
  seriesId: field.id.nullable(),
  teamIds: z.array(field.id),
  /** Members invited one by one, beside or instead of whole teams. With no team, the creator too, to let her read it. */
  inviteeIds: z.array(field.id),
  /** The invited teams and those of the single invitees. Their coaches run the event. */
  hostTeamIds: z.array(field.id),
  type: z.enum(['training', 'game', 'other']),
  title: field.name,
  start: field.instant,
  /** The day and the time of the start in the event's own zone. */
  date: field.day,
  time: z.iso.time({ precision: -1 }),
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
  answer: z.enum(['yes', 'maybe', 'no']),
});
export type Rsvp = z.infer<typeof rsvpSchema>;

export const attendanceSchema = z.enum(['present', 'late', 'excused', 'absent', 'unset']);
export type Attendance = z.infer<typeof attendanceSchema>;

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

/** What coaches marked at one event, under the event's id. It holds no RPE, which is health data. */
export const attendanceSheetSchema = z.object({
  id: field.id,
  teamIds: z.array(field.id),
  date: field.day,
  cancelled: z.boolean(),
  marks: z.record(field.id, attendanceSchema),
  minutes: z.record(field.id, field.minutes),
  /** The teams in which every invited athlete had a mark when it was last saved. */
  completeTeamIds: z.array(field.id),
});
export type AttendanceSheet = z.infer<typeof attendanceSheetSchema>;
