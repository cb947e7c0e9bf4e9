import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { field, sum, WELLNESS_SCALES, type CheckIn, type Day, type WellnessScale } from '@fifthset/domain';
import { formatDay } from '../../utils/dates';
import { formatOneDecimal } from '../../utils/numbers';
import { Figures, Notice, Segmented, Text } from '../ui';
import { LineChart } from '../ui/charts/LineChart';

const RANGE = [0, Number(field.rating.maxValue)];

/** One scale at a time, since four lines of whole numbers would hide each other. Check-ins come latest first. */
export function WellnessChart({ checkIns }: { checkIns: readonly CheckIn[] }): ReactNode {
  const { t } = useTranslation('wellness');
  const [scale, setScale] = useState<WellnessScale>('recovery');
  const [day, setDay] = useState<Day>();

  const [latest] = checkIns;
  if (!latest) return <Text ink="secondary">{t('trends.none')}</Text>;

  const chosen = checkIns.find(({ date }) => date === day) ?? latest;
  const points = checkIns.map((checkIn) => ({ day: checkIn.date, value: checkIn[scale] })).reverse();
  const values = points.map(({ value }) => value);

  return (
    <>
      <Segmented
        options={WELLNESS_SCALES.map((value) => ({ value, label: t(`scales.${value}.short`) }))}
        value={scale}
        onChange={setScale}
      />
      <LineChart
        label={t('trends.title')}
        series={[{ label: t(`scales.${scale}.name`), points }]}
        range={RANGE}
        format={(value) => t('outOfTen', { value })}
        selected={chosen.date}
        onSelect={setDay}
      />
      {!!chosen.note && (
        <Notice icon="create-outline" text={t('trends.note', { day: formatDay(chosen.date) })} detail={chosen.note} />
      )}
      <Figures
        figures={[
          { value: String(latest[scale]), caption: t('trends.latest') },
          { value: formatOneDecimal(sum(values) / values.length), caption: t('trends.average') },
          { value: String(Math.min(...values)), caption: t('trends.lowest') },
        ]}
      />
    </>
  );
}
