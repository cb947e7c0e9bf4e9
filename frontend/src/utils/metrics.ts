import type { Metric, SetValues } from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatOneDecimal } from './numbers';
import { formatKg, formatSet } from './sets';
import { joinFacts } from './text';

/** `116.7 kg`, `12 reps`, `2:00`. An estimate always shows its decimal, and a volume past a tonne never does. */
export function formatMetric(metric: Metric, value: number): string {
  if (metric === 'oneRepMaxKg') return i18n.t('units.kg', { ns: 'training', value: formatOneDecimal(value) });
  if (metric === 'volumeKg') return formatKg(value < 1000 ? value : Math.round(value));
  return formatSet({ [metric]: value });
}

/** `+7.5 kg`, `−0.12 s`, `±0`. */
export function formatMetricChange(metric: Metric, change: number): string {
  return change === 0 ? '±0' : `${change > 0 ? '+' : '−'}${formatMetric(metric, Math.abs(change))}`;
}

/** Sets on one line, with equal neighbours counted: `2 sets of 80 kg × 3 · 50 kg × 8`. */
export function formatSetRuns(sets: readonly SetValues[]): string {
  const runs: { set: string; count: number }[] = [];
  for (const set of sets.map(formatSet)) {
    const run = runs.at(-1);
    if (run?.set === set) run.count += 1;
    else runs.push({ set, count: 1 });
  }
  return joinFacts(...runs.map((run) => i18n.t('setRun', { ns: 'progress', ...run })));
}
