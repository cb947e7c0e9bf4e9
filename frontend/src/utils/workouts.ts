import {
  MAX_ITEMS_PER_WORKOUT,
  MAX_SETS_PER_WORKOUT,
  readTypedValue,
  rowNumber,
  setValueSchemas,
  sum,
  untickedSets,
  type PlacedRow,
  type SetValueName,
  type WorkoutLog,
} from '@fifthset/domain';
import { i18n } from '../i18n';
import type { Message } from '../types/feedback';
import { problemWith } from './errors';

const t = i18n.getFixedT(null, 'workouts');

/** `Back squat, set 2`, or `Back squat, warm-up` for a set without a number. */
export function nameSet(exercise: string, number: number | null): string {
  return number === null ? t('set.namedWarmUp', { exercise }) : t('set.named', { exercise, number });
}

export function nameRow(placed: PlacedRow): string {
  return nameSet(placed.item.exercise.name, rowNumber(placed));
}

/** `Weight: At most 500`. */
export function describeValueProblem(name: SetValueName, typed: string | undefined): string {
  const problem = problemWith(setValueSchemas[name], readTypedValue(name, typed));
  return t('set.problem', { value: t(`set.values.${name}`), problem });
}

/** Null when every set is ticked or skipped. */
export function describeUnticked(log: WorkoutLog): Message | null {
  const exercises = untickedSets(log);
  if (exercises.length === 0) return null;

  return {
    title: t('finish.unticked', { count: sum(exercises.map(({ count }) => count)) }),
    message: exercises.map(({ name, count }) => t('finish.untickedItem', { name, sets: count })).join(', '),
  };
}

export function workoutTooLong(): Message {
  return {
    title: t('tooLong.title'),
    message: t('tooLong.message', { exercises: MAX_ITEMS_PER_WORKOUT, sets: MAX_SETS_PER_WORKOUT }),
  };
}
