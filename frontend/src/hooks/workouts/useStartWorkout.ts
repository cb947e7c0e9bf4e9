import { useTranslation } from 'react-i18next';
import {
  countTicks,
  EMPTY_LOG,
  fitsInSession,
  isSameSource,
  logFromTargets,
  logToRepeat,
  openWorkout,
  type Assignment,
  type LoggedSet,
  type Session,
  type Workout,
  type WorkoutLog,
  type WorkoutSource,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { workoutTooLong } from '../../utils/workouts';
import { useAppNavigation } from '../useAppNavigation';
import { useStartingPoint } from './useStartingPoint';

interface StartWorkout {
  assignment: (assignment: Assignment) => void;
  plan: (planId: string, workout: Workout) => void;
  repeat: (session: Session, sets: readonly LoggedSet[]) => void;
  empty: () => void;
  /** False for the moment in which a start would not yet know the athlete's maxes and last weights. */
  ready: boolean;
}

/** Each way to start opens the live screen. A workout that is already open is never replaced without a question. */
export function useStartWorkout(): StartWorkout {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const { confirm, tell } = useFeedback();
  const { userId, stores } = useWorkspace();
  const { ready, ...known } = useStartingPoint();

  async function start(details: Pick<WorkoutSource, 'name'> & Partial<WorkoutSource>, log: WorkoutLog): Promise<void> {
    const source = { assignmentId: null, planId: null, ...details };
    const running = stores.liveWorkout.getState();
    const show = (): void => navigation.navigate('LiveWorkout');

    if (running.open) {
      if (isSameSource(running.open, source)) return show();

      const begun = countTicks(running.log).done > 0;
      const question = t(begun ? 'start.begun' : 'start.untouched', { returnObjects: true });
      if (!(await confirm({ title: t('start.stillOpen', { name: running.open.name }), ...question }))) return;
      if (begun) return show();
    }

    if (!fitsInSession(log)) return tell(workoutTooLong());
    stores.liveWorkout.setState({ open: openWorkout(userId, source, Date.now()), log, note: '' });
    show();
  }

  return {
    assignment: ({ id, planId, workout }) =>
      void start({ name: workout.name, assignmentId: id, planId }, logFromTargets(workout.items, known)),
    plan: (planId, { name, items }) => void start({ name, planId }, logFromTargets(items, known)),
    repeat: ({ name, items }, sets) => void start({ name }, logToRepeat(items, sets)),
    empty: () => void start({ name: t('defaultName') }, EMPTY_LOG),
    ready,
  };
}
