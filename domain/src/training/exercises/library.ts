import type { z } from 'zod';
import { cueSchema, exerciseInfoSchema, type Category, type ExerciseInfo, type Measure } from './records';

/** What a person enters to make an exercise. */
export const exerciseDetailsSchema = exerciseInfoSchema.omit({ id: true }).extend({ cue: cueSchema });
export type ExerciseDetails = z.infer<typeof exerciseDetailsSchema>;

/** A built-in exercise, or one of the user's own. */
export type LibraryExercise = ExerciseInfo & ExerciseDetails;

const USUAL_MEASURES: Record<Category, Measure> = {
  strength: 'weightReps',
  jump: 'reps',
  conditioning: 'time',
  mobility: 'time',
};

export function newExerciseDetails(name: string, measure?: Measure, category: Category = 'strength'): ExerciseDetails {
  return {
    name,
    category,
    measure: measure ?? USUAL_MEASURES[category],
    perSide: false,
    lowerIsBetter: false,
    jumpsPerRep: category === 'jump' ? 1 : 0,
    stepKg: 2.5,
    cue: '',
  };
}

/** Only a jump counts jumps, and only a timed exercise can be a race. */
export function withoutStrayTraits(details: ExerciseDetails): ExerciseDetails {
  return {
    ...details,
    jumpsPerRep: details.category === 'jump' ? details.jumpsPerRep : 0,
    lowerIsBetter: details.measure === 'time' && details.lowerIsBetter,
  };
}

/** Only the fields that a plan or a session copies. */
export function exerciseInfo(exercise: ExerciseInfo): ExerciseInfo {
  return exerciseInfoSchema.parse(exercise);
}
