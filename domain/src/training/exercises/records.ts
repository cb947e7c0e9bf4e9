import { z } from 'zod';
import { field } from '../../common';

export const CATEGORIES = ['strength', 'jump', 'conditioning', 'mobility'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MEASURES = ['weightReps', 'reps', 'time', 'distance', 'height'] as const;
export type Measure = (typeof MEASURES)[number];

export const cueSchema = z.string().trim().max(200);

/** What a plan, an assignment or a session copies from an exercise. */
export const exerciseInfoSchema = z.object({
  id: field.id,
  name: field.name,
  category: z.enum(CATEGORIES),
  measure: z.enum(MEASURES),
  perSide: z.boolean(),
  lowerIsBetter: z.boolean(),
  jumpsPerRep: z.int().min(0).max(20),
  stepKg: z.number().min(0.25).max(20),
});
export type ExerciseInfo = z.infer<typeof exerciseInfoSchema>;

export const exerciseSchema = exerciseInfoSchema.extend({
  ownerId: field.id,
  cue: cueSchema,
  archived: z.boolean(),
  ...field.syncStamp,
});
export type Exercise = z.infer<typeof exerciseSchema>;
