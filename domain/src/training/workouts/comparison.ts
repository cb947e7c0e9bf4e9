import type { SetTarget, WorkoutItem } from '../prescription';
import type { SetValues } from '../sets';
import type { LoggedSet } from './records';

export interface SetComparison {
  setIndex: number;
  /** Its place among the working sets, from 1. Null for a warm-up. */
  number: number | null;
  target: SetTarget | undefined;
  actual: SetValues | undefined;
  outcome: 'done' | 'above' | 'below' | 'notDone';
}

/** Each set's place among the working sets, from 1, and null for each warm-up. */
export function setNumbers(sets: readonly { warmUp: boolean }[]): (number | null)[] {
  let working = 0;
  return sets.map(({ warmUp }) => (warmUp ? null : ++working));
}

function outcomeOf({ exercise }: WorkoutItem, target: SetTarget, actual: SetValues): SetComparison['outcome'] {
  const against = (done = 0, least?: number, most = least): number => {
    if (least === undefined || most === undefined) return 0;
    return done < least ? -1 : Number(done > most);
  };
  const signs = [
    against(actual.reps, target.reps, target.repsMax),
    against(actual.weightKg, target.load.kind === 'kg' ? target.load.kg : undefined),
    against(actual.seconds, target.seconds) * (exercise.lowerIsBetter ? -1 : 1),
    against(actual.metres, target.metres),
    against(actual.centimetres, target.centimetres),
  ];

  if (signs.includes(-1)) return 'below';
  return signs.includes(1) ? 'above' : 'done';
}

/** One exercise's sets in the order they were logged, followed by the targets whose sets were removed. */
export function compareWithTargets(item: WorkoutItem, sets: readonly LoggedSet[]): SetComparison[] {
  const logged = new Set(sets.map(({ setIndex }) => setIndex));
  const removed = item.sets.map((_, setIndex) => ({ setIndex, warmUp: false, actual: undefined }));
  const rows = [
    ...sets.map((set) => ({ ...set, actual: set.done ? set : undefined })),
    ...removed.filter(({ setIndex }) => !logged.has(setIndex)),
  ];
  const numbers = setNumbers(rows);

  return rows.map(({ setIndex, actual }, position) => {
    const target = item.sets[setIndex];
    const outcome = actual && (target ? outcomeOf(item, target, actual) : 'done');
    return { setIndex, number: numbers[position] ?? null, target, actual, outcome: outcome ?? 'notDone' };
  });
}
