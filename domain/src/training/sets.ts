import { z } from 'zod';
import { parseDecimal, roundTo } from '../common';
import type { ExerciseInfo, Measure } from './exercises/records';

export const setValueSchemas = {
  reps: z.int().min(1).max(100),
  weightKg: z.number().min(0).max(500),
  seconds: z.number().min(0.1).max(14_400),
  metres: z.number().min(0.1).max(100_000),
  centimetres: z.number().min(1).max(400),
};
export type SetValueName = keyof typeof setValueSchemas;

/** What was done in one set. Which values apply depends on the exercise's measure. */
export const setValuesSchema = z.object(setValueSchemas).partial();
export type SetValues = z.infer<typeof setValuesSchema>;

/** The values that each measure records, and those without which a set can't be ticked. */
export const MEASURE_VALUES: Record<Measure, { shown: SetValueName[]; required: SetValueName[] }> = {
  weightReps: { shown: ['weightKg', 'reps'], required: ['weightKg', 'reps'] },
  reps: { shown: ['weightKg', 'reps'], required: ['reps'] },
  time: { shown: ['weightKg', 'seconds'], required: ['seconds'] },
  distance: { shown: ['weightKg', 'metres'], required: ['metres'] },
  height: { shown: ['centimetres', 'reps'], required: ['reps'] },
};

/** Null when the text is not a weight from 0 to 500 kg. */
export function parseWeightKg(typed: string): number | null {
  return setValueSchemas.weightKg.safeParse(parseDecimal(typed.trim().replace(/kg$/i, ''))).data ?? null;
}

/** Epley's formula, to one decimal. */
export function estimateOneRepMax(weightKg: number, reps: number): number {
  return roundTo(weightKg * (1 + reps / 30), 1);
}

/** Only ticked working sets count toward volume, 1RM, bests and jumps. */
export function isWorkingSet(set: { done: boolean; warmUp: boolean }): boolean {
  return set.done && !set.warmUp;
}

function repsOnBothSides(exercise: ExerciseInfo, reps: number): number {
  return reps * (exercise.perSide ? 2 : 1);
}

export function volumeOf(exercise: ExerciseInfo, { reps = 0, weightKg = 0 }: SetValues): number {
  return repsOnBothSides(exercise, reps) * weightKg;
}

/** A set without reps, such as one measured broad jump, is one rep. */
export function jumpsOf(exercise: ExerciseInfo, { reps = 1 }: SetValues): number {
  return repsOnBothSides(exercise, reps) * exercise.jumpsPerRep;
}
