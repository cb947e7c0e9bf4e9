import { z } from 'zod';
import { field } from '../common';
import { cueSchema, exerciseInfoSchema } from './exercises/records';
import { setValueSchemas, setValuesSchema } from './sets';

export const MAX_ITEMS_PER_WORKOUT = 40;
export const MAX_SETS_PER_ITEM = 30;
export const DEFAULT_REST_SEC = 90;

export const percentSchema = z.number().min(1).max(150);

const targetLoadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('kg'), kg: setValueSchemas.weightKg }),
  z.object({ kind: z.literal('percent'), percent: percentSchema }),
  z.object({ kind: z.literal('bodyweight') }),
  z.object({ kind: z.literal('choice') }),
]);
export type TargetLoad = z.infer<typeof targetLoadSchema>;

export const setTargetSchema = setValuesSchema.omit({ weightKg: true }).extend({
  /** With `reps` as its lower end, a rep range. */
  repsMax: setValueSchemas.reps.optional(),
  load: targetLoadSchema,
});
export type SetTarget = z.infer<typeof setTargetSchema>;

/** One exercise in a workout. It has its own id because an exercise may appear twice. */
export const workoutItemSchema = z.object({
  id: field.id,
  exercise: exerciseInfoSchema,
  sets: z.array(setTargetSchema).max(MAX_SETS_PER_ITEM),
  restSec: z.int().min(0).max(900),
  cue: cueSchema,
  /** Neighbouring items with the same group alternate their sets. */
  superset: field.id.nullable(),
});
export type WorkoutItem = z.infer<typeof workoutItemSchema>;

/** What to do in one visit to the gym. It refers to nothing, so it outlives the plan that it came from. */
export const workoutSchema = z.object({
  name: field.name,
  plannedMin: field.minutes,
  plannedRpe: field.rating,
  items: z.array(workoutItemSchema).max(MAX_ITEMS_PER_WORKOUT),
});
export type Workout = z.infer<typeof workoutSchema>;
