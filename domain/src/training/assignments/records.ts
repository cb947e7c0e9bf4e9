import { z } from 'zod';
import { field } from '../../common';
import { planContentSchema, weekSchema } from '../plans/records';
import { workoutSchema } from '../prescription';
import { setValueSchemas } from '../sets';

/** One workout for one athlete. It holds no health data: RPE, notes and skip reasons live elsewhere. */
export const assignmentSchema = z.object({
  id: field.id,
  batchId: field.id,
  planId: field.id,
  planName: field.name,
  dayId: field.id,
  week: weekSchema,
  athleteId: field.id,
  /** The team whose coaches manage it; null when an athlete scheduled her own plan. */
  teamId: field.id.nullable(),
  assignedBy: field.id,
  dueDate: field.day.nullable(),
  status: z.enum(['open', 'done', 'skipped']),
  workout: workoutSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentBatchSchema = z.object({
  id: field.id,
  assignedBy: field.id,
  teamIds: z.array(field.id),
  planId: field.id,
  plan: planContentSchema,
});

export const skipSchema = z.object({ id: field.id, athleteId: field.id, reason: field.note });

export const workingMaxesSchema = z.object({
  id: field.id,
  byExercise: z.record(field.id, z.object({ kg: setValueSchemas.weightKg, date: field.day, setBy: field.id })),
});
export type WorkingMaxes = z.infer<typeof workingMaxesSchema>;
