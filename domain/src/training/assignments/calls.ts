import { z } from 'zod';
import { field } from '../../common';
import { workoutItemSchema } from '../prescription';
import { scheduleSchema, workingMaxSchema } from './records';

export type AssignmentRefusal =
  | 'alreadyAssigned'
  | 'alreadyDone'
  | 'dateHasPassed'
  | 'dateTooFar'
  | 'nobodyToAssign'
  | 'planNotAssignable'
  | 'planOutgrewSchedule'
  | 'sharedWithOtherTeams'
  | 'tooFewWeekdays'
  | 'tooManyAssignments'
  | 'workoutWouldBeEmpty';

export const MAX_ASSIGNMENTS_PER_CALL = 5000;
export const MAX_ATHLETES_PER_CALL = 1000;

const athleteIds = z.array(field.id).max(MAX_ATHLETES_PER_CALL);
const oneAssignment = z.object({ assignmentId: field.id });

const assignTargetSchema = z.object({
  teamIds: z.array(field.id).max(100).default([]),
  athleteIds: athleteIds.default([]),
  leftOutIds: athleteIds.default([]),
});
export type AssignTarget = z.output<typeof assignTargetSchema>;

const workoutChangeSchema = z.discriminatedUnion('kind', [
  /** New targets, or another exercise, for the item with the same id. */
  z.object({ kind: z.literal('replace'), item: workoutItemSchema.refine(({ sets }) => sets.length > 0) }),
  z.object({ kind: z.literal('drop'), itemId: field.id }),
  z.object({ kind: z.literal('reset') }),
]);
export type WorkoutChange = z.infer<typeof workoutChangeSchema>;

export const moveAssignmentSchema = oneAssignment.extend({ dueDate: field.day, everyone: z.boolean() });
export const skipAssignmentSchema = oneAssignment.extend({ reason: field.note.min(1) });

const maxChangeSchema = z.object({
  athleteId: field.id,
  exercise: z.object({ id: field.id, name: field.name }),
  /** Null removes the max. */
  kg: workingMaxSchema.shape.kg.nullable(),
});
export type MaxChange = z.infer<typeof maxChangeSchema>;

export const assignmentCalls = {
  assignPlan: {
    input: z.object({
      requestId: field.requestId,
      planId: field.id,
      target: assignTargetSchema,
      schedule: scheduleSchema,
    }),
    output: z.object({ batchId: field.id, athletes: field.count, assignments: field.count }),
  },
  /** For each athlete, the days on which a workout from anyone is waiting. */
  busyDays: { input: z.object({ athleteIds }), output: z.record(field.id, z.array(field.day)) },
  updateUpcoming: { input: z.object({ batchId: field.id }), output: z.void() },
  withdrawPlan: { input: z.object({ batchId: field.id, athleteId: field.id.optional() }), output: z.void() },

  adjustAssignment: {
    input: oneAssignment.extend({ change: workoutChangeSchema, allUpcoming: z.boolean() }),
    output: z.object({ changed: field.count }),
  },
  moveAssignment: { input: moveAssignmentSchema, output: z.void() },
  withdrawAssignment: { input: oneAssignment.extend({ everyone: z.boolean() }), output: z.void() },
  skipAssignment: { input: skipAssignmentSchema, output: z.void() },
  undoSkip: { input: oneAssignment, output: z.void() },

  setWorkingMaxes: {
    input: z.object({ changes: z.array(maxChangeSchema).min(1).max(MAX_ASSIGNMENTS_PER_CALL) }),
    output: z.void(),
  },
};
