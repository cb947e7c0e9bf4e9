import {
  builtInExercise,
  currentRow,
  logFromTargets,
  placedRows,
  rowKey,
  tickSet,
  workoutWrite,
  type RowKey,
  type SessionFacts,
  type SetTarget,
  type StartingPoint,
  type WorkoutItem,
  type WorkoutLog,
} from '@fifthset/domain';

export const MONDAY_18 = Date.parse('2027-08-09T18:00:00Z');

export const kg = (reps: number, weight: number): SetTarget => ({ reps, load: { kind: 'kg', kg: weight } });
export const hold = (seconds: number): SetTarget => ({ seconds, load: { kind: 'bodyweight' } });
export const times = (count: number, target: SetTarget) => Array.from({ length: count }, () => target);
export const fromLibrary = (exerciseId: string) => ({ ...builtInExercise(exerciseId), cue: '' });

type Planned = [exerciseId: string, sets: SetTarget[], details?: Partial<WorkoutItem>];

export function start(planned: Planned[], known?: Partial<StartingPoint>): WorkoutLog {
  const items = planned.map(([exerciseId, sets, details], index) => ({
    id: `item-${index}`,
    exercise: builtInExercise(exerciseId),
    sets,
    restSec: 90,
    cue: '',
    superset: null,
    ...details,
  }));
  return logFromTargets(items, { maxesKg: {}, lastSets: {}, ...known });
}

export const squats = () => start([['back-squat', times(3, kg(5, 60))]]);

/** The set at this position, counting through all exercises from 0. */
export const nth = (log: WorkoutLog, position: number): RowKey => rowKey(placedRows(log.items)[position]!);
export const weights = (log: WorkoutLog) => placedRows(log.items).map(({ row }) => row.typed.weightKg);
export const ticks = (log: WorkoutLog) => placedRows(log.items).map(({ row }) => row.done);
export const exerciseIds = (log: WorkoutLog) => log.items.map(({ exercise }) => exercise.id);
export const tickCurrent = (log: WorkoutLog, now = MONDAY_18) => tickSet(log, rowKey(currentRow(log)!), now);

export function finish(log: WorkoutLog, facts?: Partial<SessionFacts>) {
  return workoutWrite(log, {
    id: 'ida_one',
    athleteId: 'ida',
    name: 'Lower',
    date: '2027-08-09',
    startedAt: MONDAY_18,
    durationMin: 40,
    rpe: 7,
    ...facts,
  });
}
