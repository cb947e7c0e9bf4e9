import { addDays, daysBetween, roundTo, type Day } from '@fifthset/domain';

const MOST_STEPS = 5;
const DAY_STEPS = [1, 2, 7, 14, 21, 28, 56, 91, 182, 364];

/** Round numbers, evenly spaced and lowest first, that reach from `min` to `max` or just beyond. */
export function valueTicks(min: number, max: number, smallestStep: number): number[] {
  if (min === max) return valueTicks(min * 0.9, max * 1.1 || 1, smallestStep);

  const rough = Math.max(smallestStep, (max - min) / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const [first, last] = [Math.floor(roundTo(min / step, 6)), Math.ceil(roundTo(max / step, 6))];
  return Array.from({ length: last - first + 1 }, (_, index) => roundTo((first + index) * step, 6));
}

/** Evenly spaced days, counted back from the last, with fewer than `room` steps between them. */
export function dayTicks(first: Day, last: Day, room: number, smallestStep: number): Day[] {
  const span = daysBetween(first, last);
  const step = DAY_STEPS.find((days) => days >= smallestStep && span / days < room) ?? Math.floor(span / room) + 1;
  return Array.from({ length: Math.floor(span / step) + 1 }, (_, index) => addDays(last, -index * step));
}
