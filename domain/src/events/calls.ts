import { z } from 'zod';
import { field } from '../common';
import { eventSchema, participationSchema, type TeamEvent } from './records';

export type EventRefusal =
  | 'attendanceTaken'
  | 'attendanceTooEarly'
  | 'eventCancelled'
  | 'eventDateNotValid'
  | 'eventNotOver'
  | 'minutesOverDuration'
  | 'nobodyInvited'
  | 'notInvited';

const MAX_TEAMS = 20;
const MAX_INVITEES = 100;
const MAX_WEEKS = 52;
const MAX_MARKS = 400;

const invitationsSchema = z.object({
  teamIds: z.array(field.id).max(MAX_TEAMS),
  inviteeIds: z.array(field.id).max(MAX_INVITEES),
});

export const eventDetailsSchema = eventSchema
  .pick({
    type: true,
    title: true,
    time: true,
    timeZone: true,
    durationMin: true,
    location: true,
    plannedIntensity: true,
  })
  .extend({
    // A browser's date field turns a year typed as 27 into 0027.
    date: field.day.refine((day) => day.startsWith('20'), { params: { refusal: 'eventDateNotValid' } }),
    ...invitationsSchema.shape,
  })
  .refine(({ teamIds, inviteeIds }) => teamIds.length + inviteeIds.length > 0, {
    path: ['teamIds'],
    params: { refusal: 'nobodyInvited' },
    // A form shows this beside its other errors, and not only once those are mended.
    when: ({ value }) => invitationsSchema.safeParse(value).success,
  });
export type EventDetails = z.infer<typeof eventDetailsSchema>;

/** How many weeks running an event takes place. */
export const eventWeeksSchema = z.int().min(1).max(MAX_WEEKS);

const markSchema = participationSchema.pick({ userId: true, attendance: true, minutes: true });
export type AttendanceMark = z.infer<typeof markSchema>;

/** Nobody takes part for longer than the event lasts. */
export function markSchemaFor({ durationMin }: TeamEvent): typeof markSchema {
  return markSchema.extend({ minutes: z.int().min(1).max(durationMin).nullable() });
}

/** With `following`, the later events of its weekly repeat change too. */
const eventChangeSchema = z.object({ eventId: field.id, following: z.boolean().default(false) });

export const eventCalls = {
  createEvent: {
    input: z.object({ requestId: field.requestId, details: eventDetailsSchema, weeks: eventWeeksSchema.default(1) }),
    output: z.object({ eventId: field.id }),
  },
  editEvent: { input: eventChangeSchema.extend({ details: eventDetailsSchema }), output: z.void() },
  cancelEvent: { input: eventChangeSchema.extend({ cancelled: z.boolean().default(true) }), output: z.void() },
  markAttendance: {
    input: z.object({ eventId: field.id, marks: z.array(markSchema).max(MAX_MARKS) }),
    output: z.void(),
  },
  rateEvent: { input: z.object({ eventId: field.id, rpe: field.rating }), output: z.void() },
};
