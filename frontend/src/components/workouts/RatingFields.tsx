import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { eventsDuring, type TeamEvent, type WorkoutRating } from '@fifthset/domain';
import type { AppForm } from '../../types/form';
import { formatTime } from '../../utils/dates';
import { Chips, EffortInput, Field, Input, NumberInput } from '../ui';

const UNUSUAL_HOURS = 3;

interface Props<Values extends WorkoutRating> {
  form: AppForm<Values>;
  startedAt: number;
  /** The athlete's events around that time. She is asked about those that the workout overlaps. */
  events: readonly TeamEvent[];
  durationHint?: string;
}

/** What turns sets into load: effort and duration, with the question about an event and a note. */
export function RatingFields<Values extends WorkoutRating>(props: Props<Values>): ReactNode {
  const { t } = useTranslation('workouts');
  // A form's type is invariant in its values, although these fields touch only the part that all of them share.
  const form = props.form as unknown as AppForm<WorkoutRating>;
  const durationMin = useWatch({ control: form.control, name: 'durationMin' });
  const answers = eventsDuring(props.events, props.startedAt, durationMin).map(({ id, title, start }) => ({
    value: id,
    label: t('finish.eventYes', { title, time: formatTime(start) }),
  }));

  return (
    <>
      <Field form={form} name="rpe" as={EffortInput} label={t('finish.rpe')} />
      <Field
        form={form}
        name="durationMin"
        as={NumberInput}
        label={t('finish.duration')}
        hint={durationMin > UNUSUAL_HOURS * 60 ? t('finish.veryLong', { hours: UNUSUAL_HOURS }) : props.durationHint}
      />
      {answers.length > 0 && (
        <Field
          form={form}
          name="eventId"
          as={Chips}
          label={t('finish.event')}
          hint={t('finish.eventHint')}
          options={[...answers, { value: null, label: t('finish.eventNo') }]}
        />
      )}
      <Field form={form} name="note" as={Input} multiline label={t('finish.note')} hint={t('finish.noteHint')} />
    </>
  );
}
