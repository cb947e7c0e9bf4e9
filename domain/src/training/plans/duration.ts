import { clamp, field, sum } from '../../common';
import type { SetTarget, WorkoutItem } from '../prescription';
import { runsOf } from './supersets';

const WARM_UP_SEC = 300;
const SETTING_UP_SEC = 60;
const SEC_PER_REP = 4;
const SEC_PER_METRE = 0.35;
const SHORTEST_SET_SEC = 15;
const ROUNDING_MIN = 5;

function workSeconds({ seconds, reps = 0, repsMax = reps, metres = 0 }: SetTarget): number {
  return seconds ?? Math.max(SHORTEST_SET_SEC, repsMax * SEC_PER_REP, metres * SEC_PER_METRE);
}

/** A superset rests once a round, after its last exercise. */
function runSeconds(run: readonly WorkoutItem[]): number {
  const work = sum(run.map(({ sets, exercise }) => sum(sets.map(workSeconds)) * (exercise.perSide ? 2 : 1)));
  const rounds = Math.max(...run.map(({ sets }) => sets.length));
  return run.length * SETTING_UP_SEC + work + rounds * (run.at(-1)?.restSec ?? 0);
}

/** How long the sets and rests take, with a warm-up, to the nearest five minutes. */
export function estimateMinutes(items: readonly WorkoutItem[]): number {
  const minutes = (WARM_UP_SEC + sum(runsOf(items).map(runSeconds))) / 60;
  return asPlannedMinutes(Math.round(minutes / ROUNDING_MIN) * ROUNDING_MIN);
}

/** The coach's own figure for `planned`, shortened or stretched as the estimate is for `actual`. */
export function scaleMinutes(minutes: number, planned: readonly WorkoutItem[], actual: readonly WorkoutItem[]): number {
  return asPlannedMinutes((minutes * estimateMinutes(actual)) / estimateMinutes(planned));
}

function asPlannedMinutes(minutes: number): number {
  return clamp(Math.round(minutes), 1, field.minutes.maxValue ?? minutes);
}
