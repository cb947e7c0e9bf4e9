import { z } from 'zod';
import { field } from '../../common';
import { planContentSchema, weekSchema } from '../plans/records';
import { workoutItemSchema, workoutSchema } from '../prescription';
import { setValueSchemas } from '../sets';

const ids = z.array(field.id);

/** What takes the place of one of the plan's items for one athlete. A null item drops it. */
const adjustmentSchema = z.object({
  itemId: field.id,
  item: workoutItemSchema.nullable(),
  /** The week that these targets were written for. The plan's progression carries on from it. */
  week: weekSchema,
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** One workout for one athlete. It holds no health data: RPE, notes and skip reasons live elsewhere. */
export const assignmentSchema = z.object({
  id: field.id,
  batchId: field.id,
  /** Its place in the batch's schedule, shared by everyone who has this workout. */
  slotId: field.id,
  planId: field.id,
  planName: field.name,
  dayId: field.id,
  week: weekSchema,
  weeks: weekSchema,
  athleteId: field.id,
  /** The root teams whose coaches manage it; none when an athlete scheduled her own plan. */
  teamIds: ids,
  assignedBy: field.id,
  dueDate: field.day.nullable(),
  /** Moved for this athlete alone, so it no longer follows the batch's date. */
  moved: z.boolean(),
  status: z.enum(['open', 'done', 'skipped']),
  result: z.object({ sessionId: field.id, date: field.day, partly: z.boolean() }).nullable(),
  /** Its day in a calendar: the due date or, without one, the day on which it was done or skipped. */
  shownOn: field.day.nullable(),
  /** Missed so long ago that the athlete's phone no longer keeps it. */
  lapsed: z.boolean(),
  adjustments: z.array(adjustmentSchema),
  /** With the week's progression and the adjustments applied. */
  workout: workoutSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('due'), dueDate: field.day.nullable() }),
  z.object({
    kind: z.literal('weekly'),
    startDate: field.day,
    /** 1 for Monday to 7 for Sunday. */
    weekdays: z.array(z.int().min(1).max(7)).max(7),
  }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;

const audienceSchema = z.object({
  groups: z.array(
    z.object({
      /** A team or a subgroup. */
      teamId: field.id,
      rootTeamId: field.id,
      /** Null for all of its athletes, those who join later included. */
      athleteIds: ids.nullable(),
    }),
  ),
  /** The plan's owner, when she scheduled it for herself. */
  selfId: field.id.nullable(),
  leftOutIds: ids,
});
export type Audience = z.infer<typeof audienceSchema>;

/** One act of assigning: who should have which workout when. The assignments are made to follow it. */
export const assignmentBatchSchema = z.object({
  id: field.id,
  requestHash: z.string(),
  assignedBy: field.id,
  assignedAt: field.instant,
  assignedOn: field.day,
  planId: field.id,
  plan: planContentSchema,
  audience: audienceSchema,
  /** Those reached on the first day. Only they get workouts that were dated in the past. */
  firstAthleteIds: ids,
  schedule: scheduleSchema,
  /** The plan day for each turn of a week; null where that day has since left the plan. */
  dayIds: z.array(field.id.nullable()),
  /** New dates by slot, for workouts that were moved for everyone. */
  moves: z.record(field.id, field.day),
  /** Single workouts taken back from one athlete or, with no athlete, from everyone. */
  withdrawals: z.array(z.object({ slotId: field.id, athleteId: field.id.nullable() })),
  /** Names the latest change to the above for as long as the assignments have not caught up with it. */
  pendingChange: field.id.nullable(),

  // For rules and queries. `withBatchIndex` derives them from the fields above.
  teamIds: ids,
  mentionedIds: ids,
  lastDay: field.day,
});
export type AssignmentBatch = z.infer<typeof assignmentBatchSchema>;

export const skipSchema = z.object({ id: field.id, athleteId: field.id, date: field.day, reason: field.note });

export const workingMaxSchema = z.object({
  exerciseName: field.name,
  kg: setValueSchemas.weightKg.min(1),
  date: field.day,
  /** Who set it, by role, so that it names nobody whose account is gone. */
  setBy: z.enum(['athlete', 'coach']),
});
export type WorkingMax = z.infer<typeof workingMaxSchema>;

export const workingMaxesSchema = z.object({ id: field.id, byExercise: z.record(field.id, workingMaxSchema) });
export type WorkingMaxes = z.infer<typeof workingMaxesSchema>;
