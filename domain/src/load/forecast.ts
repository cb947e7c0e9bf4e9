import { addDays, compareNames, type Day } from '../common';
import type { AthleteLoad } from './athleteLoad';
import type { Outlook } from './calls';
import type { LoadSource, LoadSummary } from './records';
import { ACUTE_DAYS, daysUntilRatio, workloadSeries, type Band, type DayWorkload, type LoadHistory } from './workload';

/** Today is the first of them. */
export const FORECAST_DAYS = 28;

const CONCERN: Record<Band, number> = { insufficient: 0, low: 0, optimal: 0, caution: 1, high: 2 };

export interface PlannedLoad {
  date: Day;
  load: number;
}

type Peak = DayWorkload & { ratio: number };

export function lastForecastDay(today: Day): Day {
  return addDays(today, FORECAST_DAYS - 1);
}

/** Leaves out what is already part of the logged load. */
export function stillPlanned(planned: Outlook['planned'], done: readonly LoadSource[]): Outlook['planned'] {
  const doneIds = new Set(done.flatMap(({ id, fulfils }) => [id, ...fulfils]));
  return planned.filter(({ id }) => !doneIds.has(id));
}

/** What was planned for an earlier day and not done is missed, and adds nothing. */
export function withinForecast<T extends { date: Day }>(planned: readonly T[], today: Day): T[] {
  const last = lastForecastDay(today);
  return planned.filter(({ date }) => date >= today && date <= last);
}

/** Each coming day's workload if exactly what is planned gets done. */
export function forecast(history: LoadHistory, planned: readonly PlannedLoad[], today: Day): DayWorkload[] {
  const days = { ...history.days };
  let { firstLoadOn } = history;
  for (const { date, load } of withinForecast(planned, today)) {
    days[date] = (days[date] ?? 0) + load;
    if (firstLoadOn === null || date < firstLoadOn) firstLoadOn = date;
  }
  return workloadSeries({ firstLoadOn, days }, today, lastForecastDay(today));
}

/** The forecast as far as something is planned. Beyond that it would only show the ratio falling for want of a plan. */
export function plannedWorkloads(load: AthleteLoad, planned: Outlook['planned']): DayWorkload[] {
  const open = stillPlanned(planned, Object.values(load.sources).flat());
  return forecast(load, open, load.today).filter(({ day }) => open.some(({ date }) => date >= day));
}

/** The highest ratio, on the first day that reaches it. */
export function peakOf(series: readonly DayWorkload[]): Peak | null {
  return series
    .filter((point): point is Peak => point.ratio !== null)
    .reduce<Peak | null>((peak, point) => (peak && peak.ratio >= point.ratio ? peak : point), null);
}

/** What one more plan would do to one athlete. */
export interface AthleteForecast {
  id: string;
  summary: LoadSummary;
  today: Day;
  /** Null with too little history, when `weeks` speaks instead. */
  withPlan: Peak | null;
  without: Peak | null;
  /** False when none of the plan falls within the forecast. */
  addsLoad: boolean;
  /** The plan raises the peak, and that peak is in caution or high risk. */
  pushedUp: boolean;
  /** The load of each coming seven days, with the plan. */
  weeks: number[];
}

export function forecastWithPlan({ summary, today, planned }: Outlook, added: readonly PlannedLoad[]): AthleteForecast {
  const series = forecast(summary, [...planned, ...added], today);
  const hasBaseline = daysUntilRatio(summary, today) === 0;
  const withPlan = hasBaseline ? peakOf(series) : null;
  const without = hasBaseline ? peakOf(forecast(summary, planned, today)) : null;

  return {
    id: summary.id,
    summary,
    today,
    withPlan,
    without,
    addsLoad: withinForecast(added, today).length > 0,
    pushedUp: withPlan !== null && CONCERN[withPlan.band] > 0 && withPlan.ratio > (without?.ratio ?? 0),
    weeks: series.filter((_, index) => (index + 1) % ACUTE_DAYS === 0).map(({ acute }) => acute),
  };
}

/** Those whom the plan pushes into caution or high risk, then by peak, then by name. */
export function pushedUpFirst(a: AthleteForecast, b: AthleteForecast): number {
  return (
    Number(b.pushedUp) - Number(a.pushedUp) ||
    (b.withPlan?.ratio ?? -1) - (a.withPlan?.ratio ?? -1) ||
    compareNames(a.summary.name, b.summary.name)
  );
}
