import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenWorkout } from '@fifthset/domain';
import { Screen, SubmitButton } from '../../components/ui';
import { RatingFields } from '../../components/workouts/RatingFields';
import { useToday } from '../../hooks/useNow';
import { useFinishForm } from '../../hooks/workouts/useFinishForm';
import { useLiveEditor } from '../../hooks/workouts/useLogEditor';
import { useOpenWorkout } from '../../hooks/workouts/useOpenWorkout';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { NoOpenWorkout } from './NoOpenWorkout';
import { UntickedSets } from './UntickedSets';

function FinishWorkout({ workout }: { workout: OpenWorkout }): ReactNode {
  const { t } = useTranslation('workouts');
  const today = useToday();
  const editor = useLiveEditor(workout.id);
  const { form, events, endedAtTick } = useFinishForm(workout);

  return (
    <Screen
      title={t('finish.title')}
      subtitle={joinFacts(workout.name, formatRelativeDay(workout.date, today), formatTime(workout.startedAt))}
      footer={<SubmitButton form={form} size="large" label={t('finish.save')} />}
    >
      <UntickedSets editor={editor} />
      <RatingFields
        form={form}
        startedAt={workout.startedAt}
        events={events}
        durationHint={endedAtTick === null ? undefined : t('finish.endedAtTick', { time: formatTime(endedAtTick) })}
      />
    </Screen>
  );
}

export function FinishWorkoutScreen(): ReactNode {
  const workout = useOpenWorkout();
  return workout ? <FinishWorkout key={workout.id} workout={workout} /> : <NoOpenWorkout />;
}
