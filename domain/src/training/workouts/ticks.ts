import { clamp, SECOND_MS } from '../../common';
import type { ExerciseInfo } from '../exercises/records';
import { DEFAULT_REST_SEC } from '../prescription';
import { changeRow, findRow, type LogTimer, type RowKey, type WorkoutLog } from './log';
import { continuesRound, currentRow } from './order';
import { carryWeight, isRowComplete, readRow, typeSetValue } from './values';

export const REST_STEP_SEC = 15;
/** Time to put the phone down and get into position. */
const HOLD_LEAD_IN_MS = 5 * SECOND_MS;

function timerFor(seconds: number, startsAt: number, hold: LogTimer['hold'] = null): LogTimer {
  return { startsAt, endsAt: startsAt + Math.round(seconds * SECOND_MS), hold };
}

/**
 * Logs a set and starts the rest after it. A set with a value missing or out of range stays as it is.
 *
 * `now` is null for a set that is ticked after the workout, which has no time and needs no rest.
 */
export function tickSet(log: WorkoutLog, key: RowKey, now: number | null): WorkoutLog {
  const found = findRow(log, key);
  if (!found || !isRowComplete(found.item.exercise, found.row)) return log;

  const ticked = {
    ...changeRow(carryWeight(log, key), key, () => ({ done: true, doneAt: now })),
    lastItemId: key.itemId,
  };
  const next = currentRow(ticked);
  const restSec = next && continuesRound(found, next) ? 0 : found.item.restSec;
  return { ...ticked, timer: now !== null && restSec > 0 ? timerFor(restSec, now) : null };
}

/** Takes a tick back, together with the rest that it started. */
export function untickSet(log: WorkoutLog, key: RowKey): WorkoutLog {
  const startedRest = log.timer?.startsAt === findRow(log, key)?.row.doneAt;
  return {
    ...changeRow(log, key, () => ({ done: false, doneAt: null })),
    lastItemId: key.itemId,
    timer: startedRest ? null : log.timer,
  };
}

/** For sets that were done but not ticked at the time, so they carry no time of their own. */
export function tickRemaining(log: WorkoutLog): WorkoutLog {
  const items = log.items.map((item) => ({
    ...item,
    rows: item.rows.map((row) => (item.skipped || !isRowComplete(item.exercise, row) ? row : { ...row, done: true })),
  }));
  return { ...log, items };
}

/** A plank is held for its time. A sprint is timed too, but has nothing to count down. */
export function isHold({ measure, lowerIsBetter }: ExerciseInfo): boolean {
  return measure === 'time' && !lowerIsBetter;
}

export type WorkoutPhase = 'resting' | 'holding' | 'setNext' | 'holdNext' | 'done';

export function workoutPhase(log: WorkoutLog): WorkoutPhase {
  if (log.timer) return log.timer.hold ? 'holding' : 'resting';

  const current = currentRow(log);
  if (!current) return 'done';
  return isHold(current.item.exercise) ? 'holdNext' : 'setNext';
}

export function startHold(log: WorkoutLog, key: RowKey, now: number): WorkoutLog {
  const found = findRow(log, key);
  if (!found || !isRowComplete(found.item.exercise, found.row)) return log;

  const { seconds = 0 } = readRow(found.item.exercise, found.row).values;
  const timer = timerFor(seconds, now + HOLD_LEAD_IN_MS, { ...key, secondSide: false });
  return { ...log, lastItemId: key.itemId, timer };
}

/** Ends a hold early, and logs the whole seconds that it lasted. */
export function stopHold(log: WorkoutLog, now: number): WorkoutLog {
  if (!log.timer?.hold) return log;

  const { hold, startsAt, endsAt } = log.timer;
  const seconds = Math.floor((Math.min(now, endsAt) - startsAt) / SECOND_MS);
  return seconds < 1
    ? stopTimer(log)
    : tickSet(typeSetValue(stopTimer(log), hold, 'seconds', String(seconds)), hold, now);
}

/** A rest that no tick started, as long as the current exercise's. */
export function startRest(log: WorkoutLog, now: number): WorkoutLog {
  return { ...log, timer: timerFor(currentRow(log)?.item.restSec || DEFAULT_REST_SEC, now) };
}

export function adjustRest(log: WorkoutLog, direction: 1 | -1, now: number): WorkoutLog {
  if (!log.timer) return log;

  const endsAt = log.timer.endsAt + direction * REST_STEP_SEC * SECOND_MS;
  return { ...log, timer: endsAt > now ? { ...log.timer, endsAt } : null };
}

export function stopTimer(log: WorkoutLog): WorkoutLog {
  return { ...log, timer: null };
}

export function timerSecondsLeft({ startsAt, endsAt }: LogTimer, now: number): number {
  return Math.max(0, Math.ceil((endsAt - Math.max(now, startsAt)) / SECOND_MS));
}

/** The seconds until a hold begins. */
export function leadInSecondsLeft({ startsAt, hold }: LogTimer, now: number): number {
  return hold ? Math.ceil(clamp(startsAt - now, 0, HOLD_LEAD_IN_MS) / SECOND_MS) : 0;
}

/** Catches up with the clock, also after time in the background: a hold that ran out is logged, and a rest ends. */
export function settleTimer(log: WorkoutLog, now: number): WorkoutLog {
  if (!log.timer || now < log.timer.endsAt) return log;

  const { hold, startsAt, endsAt } = log.timer;
  if (!hold) return stopTimer(log);
  if (hold.secondSide || !findRow(log, hold)?.item.exercise.perSide) {
    return settleTimer(tickSet(stopTimer(log), hold, endsAt), now);
  }

  const timer = timerFor((endsAt - startsAt) / SECOND_MS, endsAt + HOLD_LEAD_IN_MS, { ...hold, secondSide: true });
  return settleTimer({ ...log, timer }, now);
}
