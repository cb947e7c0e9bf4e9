import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayWorkload } from '@fifthset/domain';
import { ChartCard } from '../ui/charts/ChartCard';
import { LineChart } from '../ui/charts/LineChart';
import { formatLoad } from './bands';

export function AcuteChronicCard({ past }: { past: readonly DayWorkload[] }): ReactNode {
  const { t } = useTranslation('load');

  return (
    <ChartCard title={t('balance.title')} explanation={t('balance.explanation')}>
      <LineChart
        label={t('balance.title')}
        series={[
          { label: t('balance.acute'), points: past.map(({ day, acute }) => ({ day, value: acute })) },
          {
            label: t('balance.chronic'),
            tone: 'neutral',
            points: past.map(({ day, chronic }) => ({ day, value: chronic })),
          },
        ]}
        range={[0]}
        format={formatLoad}
      />
    </ChartCard>
  );
}
