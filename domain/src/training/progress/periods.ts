import { addDays, type Day } from '../../common';

export const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const DAYS = { month: 30, quarter: 91, year: 365 };
const BEFORE_ANY_RECORD = '1970-01-01';

/** The first day of a period that ends today. */
export function periodStart(period: Period, today: Day): Day {
  return period === 'all' ? BEFORE_ANY_RECORD : addDays(today, 1 - DAYS[period]);
}
