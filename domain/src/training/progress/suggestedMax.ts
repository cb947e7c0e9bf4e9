import type { Day } from '../../common';
import { estimateOneRepMax, setValueSchemas, type SetValues } from '../sets';
import type { ExerciseHistory } from './records';

/** Epley's formula overestimates from longer sets. */
const MOST_REPS = 10;

export interface SuggestedMax {
  kg: number;
  sessionId: string;
  date: Day;
  set: SetValues;
}

function maxShownBy({ weightKg, reps }: SetValues): number {
  if (!weightKg || !reps || reps > MOST_REPS) return 0;
  return reps === 1 ? weightKg : estimateOneRepMax(weightKg, reps);
}

/** A higher working max, if a set shows one. Lifts from before `current` was set don't count: its setter knew them. */
export function suggestedMax(
  { exercise, results }: ExerciseHistory,
  current?: { kg: number; date: Day },
): SuggestedMax | null {
  if (exercise.measure !== 'weightReps') return null;

  return results
    .filter(({ date }) => !current || date >= current.date)
    .flatMap(({ sessionId, date, sets }) => sets.map((set) => ({ kg: maxShownBy(set), sessionId, date, set })))
    .filter(({ kg }) => kg > (current?.kg ?? 0) && setValueSchemas.weightKg.safeParse(kg).success)
    .reduce<SuggestedMax | null>((best, one) => (!best || one.kg > best.kg ? one : best), null);
}
