import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  addDays,
  dayRange,
  LOAD_SOURCE_KINDS,
  totalLoad,
  type AthleteLoad,
  type Day,
  type LoadSource,
} from '@fifthset/domain';
import { formatRelativeDay } from '../../utils/dates';
import { Pager, Text } from '../ui';
import { BarChart } from '../ui/charts/BarChart';
import { ChartCard } from '../ui/charts/ChartCard';
import { formatLoad } from './bands';
import { SOURCE_LOOKS, SourceRow } from './SourceRow';

interface Props {
  load: AthleteLoad;
  from: Day;
  /** Undefined for a source that the viewer can't open. */
  openerOf: (source: LoadSource) => (() => void) | undefined;
}

/** Daily bars split by source, and what the chosen day is made of. */
export function DailyLoadCard({ load: { sources, today }, from, openerOf }: Props): ReactNode {
  const { t } = useTranslation('load');
  const [picked, setPicked] = useState<Day>();
  const chosen = picked && picked >= from ? picked : today;
  const parts = sources[chosen] ?? [];

  const series = LOAD_SOURCE_KINDS.map((kind) => ({
    label: t(`sources.${kind}`),
    tone: SOURCE_LOOKS[kind].tone,
    points: dayRange(from, today).map((day) => ({
      day,
      value: totalLoad(sources[day]?.filter((source) => source.kind === kind) ?? []) || null,
    })),
  }));

  return (
    <ChartCard title={t('day.title')} explanation={t('day.explanation')}>
      <BarChart label={t('day.title')} series={series} selected={chosen} onSelect={setPicked} />
      <Pager
        title={t('day.total', { day: formatRelativeDay(chosen, today), load: formatLoad(totalLoad(parts)) })}
        previous={{ label: t('day.previous'), disabled: chosen <= from, onPress: () => setPicked(addDays(chosen, -1)) }}
        next={{ label: t('day.next'), disabled: chosen >= today, onPress: () => setPicked(addDays(chosen, 1)) }}
      />
      <View>
        {parts.map((source) => (
          <SourceRow key={source.id} source={source} onPress={openerOf(source)} />
        ))}
        {parts.length === 0 && (
          <Text variant="small" ink="secondary" center>
            {t('day.empty')}
          </Text>
        )}
      </View>
    </ChartCard>
  );
}
