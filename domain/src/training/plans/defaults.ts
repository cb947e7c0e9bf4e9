import { exerciseInfo, type ExerciseInfo, type LibraryExercise, type Measure } from '../exercises';
import { DEFAULT_REST_SEC, type SetTarget, type TargetLoad, type WorkoutItem } from '../prescription';

export const DEFAULT_PLANNED_RPE = 5;

const DEFAULT_SETS = 3;
const MOBILITY_REST_SEC = 30;

const DEFAULT_AMOUNTS: Record<Measure, Omit<SetTarget, 'load'>> = {
  weightReps: { reps: 8 },
  reps: { reps: 10 },
  time: { seconds: 30 },
  distance: { metres: 20 },
  height: { reps: 5 },
};

/** Whether no weight in the target means that the athlete chooses one, as for a lift or a carry. */
export function needsWeight({ measure, category }: ExerciseInfo): boolean {
  return measure === 'weightReps' || (measure === 'distance' && category === 'strength');
}

export function unsetLoad(exercise: ExerciseInfo): TargetLoad {
  return { kind: needsWeight(exercise) ? 'choice' : 'bodyweight' };
}

export function defaultItem(exercise: LibraryExercise, id: string): WorkoutItem {
  const set: SetTarget = {
    // A sprint's time is its result, not its target.
    ...(!exercise.lowerIsBetter && DEFAULT_AMOUNTS[exercise.measure]),
    load: unsetLoad(exercise),
  };
  return {
    id,
    exercise: exerciseInfo(exercise),
    sets: Array.from({ length: DEFAULT_SETS }, () => set),
    restSec: exercise.category === 'mobility' ? MOBILITY_REST_SEC : DEFAULT_REST_SEC,
    cue: exercise.cue,
    superset: null,
  };
}
