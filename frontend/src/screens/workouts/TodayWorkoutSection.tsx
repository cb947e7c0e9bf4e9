import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { workoutAgenda, type Assignment } from '@fifthset/domain';
import { Button, QueryView, Section, Skeleton } from '../../components/ui';
import { AssignedRows } from '../../components/workouts/AssignedRows';
import { StartBar } from '../../components/workouts/StartBar';
import { useSignedInUser } from '../../context/user';
import { useOpenAssignments } from '../../hooks/assignments/useOpenAssignments';
import { useCurrentEvents } from '../../hooks/events/useEvents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { useOpenWorkout } from '../../hooks/workouts/useOpenWorkout';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import { ResumeBar } from './ResumeBar';

const MISSED_SHOWN = 2;
const COMING_SHOWN = 2;
const BAR_SKELETON = [74];

/** The workout to resume or start, then missed and coming ones. */
export function TodayWorkoutSection(): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const trains = useSignedInUser().role === 'athlete';
  const underWay = useOpenWorkout();

  // Reading these here keeps them on the device, so a workout that starts with no signal has all it needs.
  const assignments = useOpenAssignments();
  const start = useStartWorkout();
  useCurrentEvents();

  const { missed, due, later } = workoutAgenda(assignments.data ?? [], today, underWay);
  const next = underWay ? undefined : due[0];
  const coming = [...due, ...later].filter((assignment) => assignment !== next);
  const listed = [...missed.slice(-MISSED_SHOWN), ...coming.slice(0, COMING_SHOWN)];
  const open = ({ id }: Assignment): void => navigation.navigate('Assignment', { assignmentId: id });

  function mainAction(): ReactNode {
    if (underWay) return <ResumeBar card />;
    if (next && !start.ready) return <Skeleton heights={BAR_SKELETON} />;
    if (next) {
      return (
        <StartBar
          workout={next.workout}
          when={t(next.dueDate ? 'common:days.today' : 'today.anyDay')}
          onStart={() => start.assignment(next)}
          onOpenDetails={() => open(next)}
        />
      );
    }
    return (
      trains && (
        <QueryView query={assignments} skeleton={BAR_SKELETON} compact>
          {() => <Button variant="secondary" icon="barbell-outline" label={t('today.empty')} onPress={start.empty} />}
        </QueryView>
      )
    );
  }

  return (
    <>
      {mainAction()}
      {listed.length > 0 && (
        <Section
          title={t('today.schedule')}
          action={{
            label: t('common:seeAll'),
            spokenLabel: t('today.seeSchedule'),
            onPress: () => navigation.navigate('Schedule'),
          }}
        >
          <AssignedRows assignments={listed} today={today} onPress={open} />
        </Section>
      )}
    </>
  );
}
