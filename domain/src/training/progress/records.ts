import { z } from 'zod';
import { field } from '../../common';
import { exerciseInfoSchema } from '../exercises/records';
import { setValuesSchema } from '../sets';

/** What one workout yielded in one exercise, however often the exercise appeared in it. */
const exerciseResultSchema = z.object({
  sessionId: field.id,
  /** The version of the session that this was taken from. */
  updatedAt: field.instant,
  date: field.day,
  startedAt: field.instant,
  /** The ticked working sets, in order. */
  sets: z.array(setValuesSchema),
  volumeKg: z.number().min(0),
});
export type ExerciseResult = z.infer<typeof exerciseResultSchema>;

const exerciseHistorySchema = z.object({
  exercise: exerciseInfoSchema,
  /** Oldest first. */
  results: z.array(exerciseResultSchema),
});
export type ExerciseHistory = z.infer<typeof exerciseHistorySchema>;

/** One athlete's year with one exercise. */
export const exerciseStatsSchema = exerciseHistorySchema.extend({
  id: field.id,
  athleteId: field.id,
  exerciseId: field.id,
  year: z.int(),
});

export function exerciseStatsId(athleteId: string, exerciseId: string, year: number): string {
  return `${athleteId}_${exerciseId}_${year}`;
}

/** One athlete's latest and best results in one exercise: small enough to keep on the phone for all of them. */
export const exerciseRecordSchema = exerciseHistorySchema.extend({ id: field.id, athleteId: field.id });

export function exerciseRecordId(athleteId: string, exerciseId: string): string {
  return `${athleteId}_${exerciseId}`;
}
