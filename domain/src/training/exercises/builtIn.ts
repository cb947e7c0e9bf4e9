import { CATALOGUE } from './catalogue';
import { exerciseInfo, newExerciseDetails, type LibraryExercise } from './library';
import { CATEGORIES, type ExerciseInfo } from './records';

export const BUILT_IN_EXERCISES: readonly LibraryExercise[] = CATEGORIES.flatMap((category) =>
  CATALOGUE[category].map(([id, name, measure, cue, traits]) => ({
    ...newExerciseDetails(name, measure, category),
    id,
    cue,
    ...traits,
  })),
);

const byId = new Map(BUILT_IN_EXERCISES.map((exercise) => [exercise.id, exercise]));

export function isBuiltIn(exerciseId: string): boolean {
  return byId.has(exerciseId);
}

export function builtInWithCue(id: string): LibraryExercise {
  const exercise = byId.get(id);
  if (!exercise) throw new Error(`No built-in exercise has the id "${id}".`);
  return exercise;
}

export function builtInExercise(id: string): ExerciseInfo {
  return exerciseInfo(builtInWithCue(id));
}
