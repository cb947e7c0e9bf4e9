import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { stopTimer, type OpenWorkout } from '@fifthset/domain';
import { Button, Screen } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useDiscardWorkout } from '../../hooks/workouts/useDiscardWorkout';
import { useLiveEditor } from '../../hooks/workouts/useLogEditor';
import { useOpenWorkout } from '../../hooks/workouts/useOpenWorkout';
import { useTimerAlarm } from '../../hooks/workouts/useTimerAlarm';
import { StorageNotice } from '../sync/SyncNotice';
import { ExerciseList } from './ExerciseList';
import { LiveDock } from './LiveDock';
import { LiveProgress } from './LiveProgress';
import { NoOpenWorkout } from './NoOpenWorkout';

function LiveWorkout({ workout }: { workout: OpenWorkout }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const editor = useLiveEditor(workout.id);
  const hasExercises = useStore(editor.store, ({ log }) => log.items.length > 0);
  const discard = useDiscardWorkout();
  useTimerAlarm(editor);
  useStayAwake();

  function finish(): void {
    editor.stopTyping();
    if (!editor.checkSets()) return;
    editor.change(stopTimer);
    navigation.navigate('FinishWorkout');
  }

  return (
    <Screen
      title={workout.name}
      subtitle={<LiveProgress startedAt={workout.startedAt} />}
      actions={<Button variant="outline" size="small" label={t('live.finish')} onPress={finish} />}
      scroll={false}
      footer={
        hasExercises && (
          <>
            <StorageNotice />
            <LiveDock editor={editor} onFinish={finish} />
          </>
        )
      }
    >
      <ExerciseList
        editor={editor}
        footer={<Button variant="quietDanger" size="small" label={t('live.discard')} onPress={discard.run} />}
      />
    </Screen>
  );
}

export function LiveWorkoutScreen(): ReactNode {
  const workout = useOpenWorkout();
  return workout ? <LiveWorkout key={workout.id} workout={workout} /> : <NoOpenWorkout />;
}
