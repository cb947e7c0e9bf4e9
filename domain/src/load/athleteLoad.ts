import { addDays, dayRange, groupBy, mondayOf, sum, type Day } from '../common';
import type { DailyLoad, LoadSource } from './records';
import { totalLoad } from './sources';
import { workload, type LoadHistory, type Workload } from './workload';

/** A history that also knows what each day is made of. */
export interface AthleteLoad extends LoadHistory {
  /** The athlete's own. */
  today: Day;
  sources: Record<Day, LoadSource[]>;
}

/** `latest` are the athlete's most recent days, and `firstLoadOn` speaks for whatever came before them. */
export function athleteLoad(latest: readonly DailyLoad[], firstLoadOn: Day | null, today: Day): AthleteLoad {
  // Days are published one by one, so something that was moved is on both of its days for a moment.
  const dayOf = new Map(latest.flatMap(({ date, sources }) => sources.map(({ id }) => [id, date])));
  const entries = latest.map(
    ({ date, sources }) => [date, sources.filter(({ id }) => dayOf.get(id) === date)] as const,
  );
  const days = Object.fromEntries(entries.map(([date, sources]) => [date, totalLoad(sources)]));

  const loaded = Object.keys(days).filter((date) => days[date]);
  if (firstLoadOn !== null && !(firstLoadOn in days)) loaded.push(firstLoadOn);
  return { today, days, sources: Object.fromEntries(entries), firstLoadOn: loaded.sort()[0] ?? null };
}

/** Today's workload had one session not happened. An event that it replaced then counts again. */
export function workloadWithout({ sources, firstLoadOn, today }: AthleteLoad, sessionId: string): Workload {
  const loadOf = (day: LoadSource[]): number =>
    totalLoad(
      day
        .filter(({ id }) => id !== sessionId)
        .map((source) => ({ ...source, replacedBy: source.replacedBy.filter((id) => id !== sessionId) })),
    );
  const days = Object.fromEntries(Object.entries(sources).map(([date, day]) => [date, loadOf(day)]));
  return workload({ firstLoadOn, days }, today);
}

export interface WeekTotals {
  monday: Day;
  load: number;
  jumps: number;
}

/** The last `count` calendar weeks, oldest first. The last one is still running. */
export function weekTotals({ sources, today }: AthleteLoad, count: number): WeekTotals[] {
  const weeks = groupBy(dayRange(addDays(mondayOf(today), -7 * (count - 1)), today), mondayOf);

  return [...weeks].map(([monday, days]) => {
    const done = days.flatMap((day) => sources[day] ?? []);
    return { monday, load: totalLoad(done), jumps: sum(done.map(({ jumps }) => jumps)) };
  });
}
