import type { z } from 'zod';
import { cueSchema, exerciseInfoSchema, type ExerciseInfo, type Measure } from './records';

/** What a person enters to make an exercise. */
export const exerciseDetailsSchema = exerciseInfoSchema.omit({ id: true }).extend({ cue: cueSchema });
export type ExerciseDetails = z.infer<typeof exerciseDetailsSchema>;

/** A built-in exercise, or one of the user's own. */
export type LibraryExercise = ExerciseInfo & ExerciseDetails;

export function newExerciseDetails(name: string, measure: Measure = 'weightReps'): ExerciseDetails {
  return {
    name,
    category: 'strength',
    measure,
    perSide: false,
    lowerIsBetter: false,
    jumpsPerRep: 0,
    stepKg: 2.5,
    cue: '',
  };
}

/** Only the fields that a plan or a session copies. */
export function exerciseInfo(exercise: ExerciseInfo): ExerciseInfo {
  return exerciseInfoSchema.parse(exercise);
}
