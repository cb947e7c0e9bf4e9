import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  bestPoint,
  daysBetween,
  improvement,
  MEASURE_METRICS,
  metricPoints,
  roundTo,
  type ExerciseHistory,
  type Metric,
  type MetricPoint,
} from '@fifthset/domain';
import { formatMetric, formatMetricChange } from '../../utils/metrics';
import { formatKg, formatSeconds } from '../../utils/sets';
import type { Figure } from '../ui';
import { BarChart } from '../ui/charts/BarChart';
import { ChartCard } from '../ui/charts/ChartCard';
import { LineChart } from '../ui/charts/LineChart';
import type { ChartSeries } from '../ui/charts/series';

const WIDEST_BAR_DAYS = 7;

/** As wide as the two closest training days allow. */
function barDays(points: readonly MetricPoint[]): number {
  const gaps = points.map(({ date }, index) => daysBetween(points[index - 1]?.date ?? date, date));
  return Math.min(WIDEST_BAR_DAYS, ...gaps.filter((gap) => gap > 0));
}

function MetricCard({ history, metric }: { history: ExerciseHistory; metric: Metric }): ReactNode {
  const { t } = useTranslation('progress');
  const points = metricPoints(history, metric);
  const [first, latest, best] = [points[0], points.at(-1), bestPoint(history.exercise, metric, points)];
  if (!first || !latest || !best) return null;

  const gain = improvement(history.exercise, metric, first.value, latest.value);
  const change = roundTo(latest.value - first.value, metric === 'volumeKg' ? 0 : 2);
  const figures: Figure[] = [
    { caption: t('charts.best'), value: formatMetric(metric, best.value) },
    { caption: t('charts.latest'), value: formatMetric(metric, latest.value) },
    { caption: t('charts.change'), value: formatMetricChange(metric, change), ink: gain > 0 ? 'good' : 'main' },
  ];

  const seriesOf = (shown: Metric, values: MetricPoint[]): ChartSeries => ({
    label: t(`metrics.${shown}`),
    points: values.map(({ date, value }) => ({ day: date, value })),
    tone: shown === metric ? 'accent' : 'info',
  });
  const series = [seriesOf(metric, points)];
  // An estimate is only ever shown beside the weight that was really lifted.
  if (metric === 'oneRepMaxKg') series.push(seriesOf('weightKg', metricPoints(history, 'weightKg')));
  const format = series.length > 1 ? formatKg : (value: number): string => formatMetric(metric, value);
  const chart = { label: t(`metrics.${metric}`), series, format };

  return (
    <ChartCard
      title={chart.label}
      explanation={t(`charts.about.${metric}`)}
      figures={points.length > 1 ? figures : undefined}
    >
      {metric === 'volumeKg' ? (
        <BarChart {...chart} barDays={barDays(points)} />
      ) : (
        <LineChart {...chart} formatTick={metric === 'seconds' ? formatSeconds : undefined} />
      )}
    </ChartCard>
  );
}

/** A chart for each metric in which the exercise has a value. */
export function ProgressCharts({ history }: { history: ExerciseHistory }): ReactNode {
  const metrics = MEASURE_METRICS[history.exercise.measure];

  return metrics
    .filter((metric) => metric !== 'weightKg' || !metrics.includes('oneRepMaxKg'))
    .map((metric) => <MetricCard key={metric} history={history} metric={metric} />);
}
