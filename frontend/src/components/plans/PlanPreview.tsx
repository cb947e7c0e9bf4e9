import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sum, weekNumbers, workoutFor, type PlanContent } from '@fifthset/domain';
import { formatNumber } from '../../utils/numbers';
import { Chips, Figures, Notice, Stack } from '../ui';
import { PlanDayCard, type DayStart } from './PlanDayCard';

/** A longer plan opens with only its first day unfolded. */
const MOST_ITEMS_UNFOLDED = 24;

interface Props {
  plan: PlanContent;
  start?: DayStart;
}

/** A plan's figures, and its days as they are trained in one week or across all of them. */
export function PlanPreview({ plan, start }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const [chosenWeek, setWeek] = useState<number | null>(1);
  const { weeks, days, items, lighterWeeks } = plan;
  const week = weeks === 1 ? 1 : chosenWeek && Math.min(chosenWeek, weeks);

  const minutes = sum(days.map(({ id }) => workoutFor(plan, id, week ?? 1).plannedMin)) / days.length;
  const options = weekNumbers(weeks).map((number) => ({ value: number, label: t('weeks.one', { number }) }));

  return (
    <Stack>
      <Figures
        figures={[
          weeks > 1
            ? { value: formatNumber(weeks), caption: t('figures.weeks') }
            : { value: formatNumber(items.length), caption: t('figures.exercises') },
          days.length > 1
            ? { value: formatNumber(days.length), caption: t('figures.days') }
            : { value: formatNumber(sum(items.map(({ sets }) => sets.length))), caption: t('figures.sets') },
          {
            value: formatNumber(Math.round(minutes)),
            caption: t(days.length > 1 ? 'figures.minutesEach' : 'figures.minutes'),
          },
        ]}
      />
      {weeks > 1 && (
        <Chips
          filter
          label={t('weeks.shown')}
          options={[{ value: null, label: t('weeks.all') }, ...options]}
          value={week}
          onChange={setWeek}
        />
      )}
      {week !== null && lighterWeeks.includes(week) && <Notice tone="info" text={t('weeks.lighterNotice')} />}
      {days.map((day, index) => (
        <PlanDayCard
          key={day.id}
          plan={plan}
          day={day}
          week={week}
          initiallyOpen={index === 0 || items.length <= MOST_ITEMS_UNFOLDED}
          start={start}
        />
      ))}
    </Stack>
  );
}
