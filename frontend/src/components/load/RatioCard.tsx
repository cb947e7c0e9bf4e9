import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BAND_LIMITS,
  formatRatio,
  isRefusal,
  peakOf,
  plannedWorkloads,
  type AthleteLoad,
  type DayWorkload,
  type Outlook,
} from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { formatDay } from '../../utils/dates';
import { formatOneDecimal } from '../../utils/numbers';
import { Notice, Text } from '../ui';
import { ChartCard } from '../ui/charts/ChartCard';
import { LineChart } from '../ui/charts/LineChart';
import type { ChartPoint, ChartSeries } from '../ui/charts/series';
import { BAND_TONES } from './bands';

const ZONES = [
  ['low', 0, BAND_LIMITS.low],
  ['optimal', BAND_LIMITS.low, BAND_LIMITS.optimal],
  ['caution', BAND_LIMITS.optimal, BAND_LIMITS.caution],
  ['high', BAND_LIMITS.caution, Infinity],
] as const;

const ratios = (series: readonly DayWorkload[]): ChartPoint[] =>
  series.map(({ day, ratio }) => ({ day, value: ratio }));

interface Props {
  load: AthleteLoad;
  past: readonly DayWorkload[];
  planned: Loadable<Outlook['planned']>;
}

export function RatioCard({ load, past, planned }: Props): ReactNode {
  const { t } = useTranslation(['load', 'common']);
  const ahead = plannedWorkloads(load, planned.data ?? []);
  const peak = peakOf(ahead);
  const offline = isRefusal(planned.error, 'noConnection');

  const sinceFirstRatio = past.slice(past.findIndex(({ ratio }) => ratio !== null));
  const series: ChartSeries[] = [{ label: t('figures.ratio'), points: ratios(sinceFirstRatio) }];
  if (peak) series.push({ label: t('ratio.planned'), points: ratios(ahead), dashed: true });

  return (
    <ChartCard title={t('ratio.title')} explanation={t('ratio.explanation', BAND_LIMITS)}>
      <LineChart
        label={t('ratio.title')}
        series={series}
        zones={ZONES.map(([band, from, to]) => ({ label: t(`bands.${band}`), tone: BAND_TONES[band], from, to }))}
        range={[0.5, 2]}
        selected={load.today}
        format={formatRatio}
        formatTick={formatOneDecimal}
        height={200}
      />
      {peak && (
        <Notice
          tone={BAND_TONES[peak.band]}
          icon="calendar-outline"
          text={t('ratio.peak', {
            ratio: formatRatio(peak.ratio),
            day: formatDay(peak.day, 'long'),
            band: t(`bands.${peak.band}`),
          })}
        />
      )}
      {!peak && (planned.data || offline) && (
        <Text variant="small" ink="secondary">
          {t(offline ? 'ratio.offline' : 'ratio.nothingPlanned')}
        </Text>
      )}
      {planned.error && !offline && (
        <Notice tone="danger" text={t('ratio.failed')} action={{ label: t('common:retry'), onPress: planned.retry }} />
      )}
    </ChartCard>
  );
}
