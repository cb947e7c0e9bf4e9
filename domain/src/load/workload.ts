import { addDays, dayRange, daysBetween, roundTo, sum, type Day } from '../common';

export const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 28;
/** A ratio shows once this many days have passed since the first load. */
export const BASELINE_DAYS = 21;
const CHRONIC_WEEKS = CHRONIC_DAYS / ACUTE_DAYS;
const BREAK_DAYS = 14;
/** Enough for last week's ratio, and to see a break that ended inside the chronic window. */
export const HISTORY_DAYS = CHRONIC_DAYS + BREAK_DAYS;

/** Optimal runs from the first to the second, both included, and caution up to and including the third. */
export const BAND_LIMITS = { low: 0.8, optimal: 1.3, caution: 1.5 } as const;

export type Band = 'insufficient' | 'low' | 'optimal' | 'caution' | 'high';

export interface LoadHistory {
  firstLoadOn: Day | null;
  days: Record<Day, number>;
}

export interface Workload {
  acute: number;
  chronic: number;
  ratio: number | null;
  band: Band;
}

export interface DayWorkload extends Workload {
  day: Day;
}

/** Compares in whole numbers, so that a ratio exactly on a limit can't fall to either side of it. */
function bandOf(acute: number, total: number): Band {
  const excess = (limit: number): number => 10 * CHRONIC_WEEKS * acute - Math.round(10 * limit) * total;
  if (excess(BAND_LIMITS.low) < 0) return 'low';
  if (excess(BAND_LIMITS.optimal) <= 0) return 'optimal';
  return excess(BAND_LIMITS.caution) <= 0 ? 'caution' : 'high';
}

function fromWindow(loads: readonly number[], hasBaseline: boolean): Workload {
  const [acute, total] = [sum(loads.slice(-ACUTE_DAYS)), sum(loads)];
  const chronic = total / CHRONIC_WEEKS;
  if (!hasBaseline || total === 0) return { acute, chronic, ratio: null, band: 'insufficient' };
  return { acute, chronic, ratio: acute / chronic, band: bandOf(acute, total) };
}

function loadsBetween({ days }: LoadHistory, first: Day, last: Day): number[] {
  return dayRange(first, last).map((day) => days[day] ?? 0);
}

/** The days left until a ratio can show. Null while the count has not begun, for want of a first load. */
export function daysUntilRatio({ firstLoadOn }: LoadHistory, today: Day): number | null {
  return firstLoadOn === null ? null : Math.max(0, BASELINE_DAYS - daysBetween(firstLoadOn, today));
}

/** The acute:chronic workload ratio. Both windows include today. */
export function workload(history: LoadHistory, today: Day): Workload {
  const loads = loadsBetween(history, addDays(today, 1 - CHRONIC_DAYS), today);
  return fromWindow(loads, daysUntilRatio(history, today) === 0);
}

/** `workload` for every day from `first` to `last`. */
export function workloadSeries(history: LoadHistory, first: Day, last: Day): DayWorkload[] {
  const loads = loadsBetween(history, addDays(first, 1 - CHRONIC_DAYS), last);
  const wait = daysUntilRatio(history, first) ?? Infinity;
  return dayRange(first, last).map((day, index) => ({
    day,
    ...fromWindow(loads.slice(index, index + CHRONIC_DAYS), index >= wait),
  }));
}

/** Two decimals without a trailing zero, never rounded into another band: 1.503 shows as 1.51. */
export function formatRatio(ratio: number): string {
  const { low, optimal, caution } = BAND_LIMITS;
  const rounded = roundTo(ratio, 2);
  if (rounded === low && ratio < low) return (low - 0.01).toFixed(2);
  if ((rounded === optimal || rounded === caution) && ratio > rounded) return (rounded + 0.01).toFixed(2);
  return rounded.toFixed(2).replace(/0$/, '');
}

/** Why the 4-week average is lower than the athlete's usual training, which makes the ratio read high. */
export function baselineCaveat(history: LoadHistory, today: Day): 'short' | 'afterBreak' | null {
  const { firstLoadOn, days } = history;
  if (firstLoadOn === null) return null;
  const windowStart = addDays(today, 1 - CHRONIC_DAYS);

  let emptyDays = 0;
  for (const day of dayRange(addDays(today, 1 - HISTORY_DAYS), today)) {
    if (days[day] && emptyDays >= BREAK_DAYS && day > windowStart) return 'afterBreak';
    emptyDays = days[day] || day < firstLoadOn ? 0 : emptyDays + 1;
  }
  return firstLoadOn > windowStart ? 'short' : null;
}
