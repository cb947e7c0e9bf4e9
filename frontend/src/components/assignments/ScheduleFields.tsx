import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { proposedWeeks, scheduleProblem, type Day, type PlanContent, type Schedule } from '@fifthset/domain';
import { formatWeekday } from '../../utils/assignments';
import { DateInput, MultiChips, Notice, Segmented } from '../ui';

const MODES = ['weekly', 'due', 'open'] as const;
type Mode = (typeof MODES)[number];

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  plan: PlanContent;
  schedule: Schedule;
  today: Day;
  onChange: (schedule: Schedule) => void;
}

export function WeekdayChips({ plan, schedule, today, onChange }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  if (schedule.kind !== 'weekly') return null;

  const tooFew = scheduleProblem(plan, schedule, today) === 'tooFewWeekdays';
  return (
    <MultiChips
      compact
      label={t('when.weekdays')}
      error={tooFew ? t('when.weekdaysNeeded', { count: plan.days.length }) : undefined}
      options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      value={schedule.weekdays}
      onChange={(weekdays) => onChange({ ...schedule, weekdays: [...weekdays].sort() })}
    />
  );
}

export function ScheduleFields(props: Props): ReactNode {
  const { plan, schedule, today, onChange } = props;
  const { t } = useTranslation('assignments');
  const day = schedule.kind === 'weekly' ? schedule.startDate : schedule.dueDate;
  const blanks: Record<Mode, Schedule> = {
    weekly: proposedWeeks(plan, today),
    due: { kind: 'due', dueDate: today },
    open: { kind: 'due', dueDate: null },
  };
  const mode: Mode = day === null ? 'open' : schedule.kind;

  // A half-typed date stays an empty one, which is refused. As null it would mean "no date".
  const changeDay = (typed: string | null): void =>
    onChange(
      schedule.kind === 'weekly' ? { ...schedule, startDate: typed ?? '' } : { ...schedule, dueDate: typed ?? '' },
    );

  return (
    <>
      <Segmented<Mode>
        options={MODES.map((value) => ({ value, label: t(`when.modes.${value}`) }))}
        value={mode}
        onChange={(chosen) => chosen !== mode && onChange(blanks[chosen])}
      />
      {day === null ? (
        <Notice text={t('when.openHelp')} />
      ) : (
        <DateInput
          label={t(schedule.kind === 'weekly' ? 'when.startDate' : 'when.dueDate')}
          error={scheduleProblem(plan, schedule, today) === 'dateTooFar' ? t('refusals.dateTooFar') : undefined}
          value={day}
          onChange={changeDay}
        />
      )}
      <WeekdayChips {...props} />
    </>
  );
}
