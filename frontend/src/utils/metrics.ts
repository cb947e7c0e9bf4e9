import type { Metric } from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatOneDecimal } from './numbers';
import { formatKg, formatSet } from './sets';

/** `116.7 kg`, `12 reps`, `2:00`. An estimate always shows its decimal. */
export function formatMetric(metric: Metric, value: number): string {
  if (metric === 'oneRepMaxKg') return i18n.t('units.kg', { ns: 'training', value: formatOneDecimal(value) });
  return metric === 'volumeKg' ? formatKg(value) : formatSet({ [metric]: value });
}
