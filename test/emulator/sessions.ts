import {
  newOwnedId,
  sessionWrite,
  DEFAULT_REST_SEC,
  type ExerciseInfo,
  type LoggedSet,
  type SessionFacts,
  type WorkoutItem,
} from '@fifthset/domain';
import type { Person } from './localServer';

type Details = Pick<SessionFacts, 'date' | 'rpe' | 'durationMin'> & Partial<Omit<SessionFacts, 'athleteId'>>;

/** Stores a finished workout, by default one that started at noon UTC. Giving an existing `id` corrects that one. */
export async function logSession(athlete: Person, details: Details): Promise<string> {
  const write = sessionWrite({
    id: newOwnedId(athlete.id),
    athleteId: athlete.id,
    kind: 'workout',
    name: 'Workout',
    startedAt: Date.parse(`${details.date}T12:00:00Z`),
    ...details,
  });
  await athlete.save(write);
  return write.record.id;
}

/** The `items` and `sets` of a workout without targets: `performed([squat, [{ weightKg: 100, reps: 5 }]])`. */
export function performed(...exercises: [ExerciseInfo, Partial<LoggedSet>[]][]): {
  items: WorkoutItem[];
  sets: LoggedSet[];
} {
  return {
    items: exercises.map(([exercise], index) => ({
      id: `item-${index}`,
      exercise,
      sets: [],
      restSec: DEFAULT_REST_SEC,
      cue: '',
      superset: null,
    })),
    sets: exercises.flatMap(([exercise, sets], index) =>
      sets.map((set, setIndex) => ({
        itemId: `item-${index}`,
        exerciseId: exercise.id,
        setIndex,
        warmUp: false,
        done: true,
        doneAt: null,
        ...set,
      })),
    ),
  };
}
