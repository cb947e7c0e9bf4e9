import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type WeekTotals } from '@fifthset/domain';
import { formatDay } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { BarChart } from '../ui/charts/BarChart';
import { ChartCard } from '../ui/charts/ChartCard';

/** Load or gym jumps by calendar week. */
export function WeeksCard({ weeks, of }: { weeks: readonly WeekTotals[]; of: 'load' | 'jumps' }): ReactNode {
  const { t } = useTranslation('load');
  const title = t(`weeks.${of}.title`);
  if (weeks.every((week) => week[of] === 0)) return <ChartCard title={title} explanation={t(`weeks.${of}.none`)} />;

  return (
    <ChartCard
      title={title}
      explanation={t(`weeks.${of}.explanation`)}
      figures={[
        { caption: t('weeks.last'), value: formatNumber(weeks.at(-2)?.[of] ?? 0) },
        { caption: t('weeks.current'), value: formatNumber(weeks.at(-1)?.[of] ?? 0) },
      ]}
    >
      <BarChart
        label={title}
        barDays={7}
        height={140}
        series={[
          { label: t(`weeks.${of}.series`), points: weeks.map((week) => ({ day: week.monday, value: week[of] })) },
        ]}
        describeDay={(monday) => t('weeks.span', { from: formatDay(monday), to: formatDay(addDays(monday, 6)) })}
      />
    </ChartCard>
  );
}
