import { addDays, compareNames, DAY_MS, localDay, nameMatches, type Day } from '../common';
import type { LoadSummary } from './records';
import { ACUTE_DAYS, workload, type LoadHistory, type Workload } from './workload';

/** A smaller change in the ratio over a week is one practice more or less. */
const STEADY_WITHIN = 0.1;

/** The athlete's day on anyone's device, counted on from her last midnight, because phones can't work in named zones. */
export function athleteToday({ asOf, dayEndsAt }: LoadSummary, now: number): Day {
  if (asOf === null) return localDay(now);
  return addDays(asOf, Math.max(0, Math.floor((now - dayEndsAt) / DAY_MS) + 1));
}

export interface BoardRow extends Workload {
  id: string;
  summary: LoadSummary;
  today: Day;
}

/** Highest ratio first. Those with no ratio yet follow, by their week's load. */
export function boardRows(summaries: readonly LoadSummary[], now: number): BoardRow[] {
  return summaries
    .map((summary) => {
      const today = athleteToday(summary, now);
      return { id: summary.id, summary, today, ...workload(summary, today) };
    })
    .sort(
      (a, b) => (b.ratio ?? -1) - (a.ratio ?? -1) || b.acute - a.acute || compareNames(a.summary.name, b.summary.name),
    );
}

export function searchBoard(rows: readonly BoardRow[], typed: string): BoardRow[] {
  return rows.filter(({ summary }) => nameMatches(summary.name, typed));
}

/** How the ratio has moved since a week ago. Null unless there was one then and is one now. */
export function ratioTrend(
  history: LoadHistory,
  today: Day,
): { direction: 'rising' | 'steady' | 'falling'; from: number } | null {
  const from = workload(history, addDays(today, -ACUTE_DAYS)).ratio;
  const to = workload(history, today).ratio;
  if (from === null || to === null) return null;

  if (Math.abs(to - from) < STEADY_WITHIN) return { direction: 'steady', from };
  return { direction: to > from ? 'rising' : 'falling', from };
}
