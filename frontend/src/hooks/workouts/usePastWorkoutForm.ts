import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  answeredEventId,
  countTicks,
  EMPTY_LOG,
  field,
  HOUR_MS,
  localInstant,
  logFromSession,
  logFromTargets,
  openWorkout,
  pastWorkoutUpTo,
  workoutWrite,
  type Assignment,
  type PastWorkout,
  type TeamEvent,
  type WorkoutLog,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import type { AppForm } from '../../types/form';
import { formatTime } from '../../utils/dates';
import { describeUnticked } from '../../utils/workouts';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useToday } from '../useNow';
import type { LogEditor } from './logEditor';
import { useEventsAround } from './useEventsAround';
import { useDraftEditor } from './useLogEditor';
import type { SessionDetail } from './useSession';
import { useStartingPoint } from './useStartingPoint';

interface PastWorkoutForm {
  form: AppForm<PastWorkout>;
  editor: LogEditor;
  events: readonly TeamEvent[];
  startedAt: number;
  /** Takes the name, day and targets of the assignment that this workout was. */
  fillFrom: (assignment: Assignment) => void;
}

function countUnticked(log: WorkoutLog): number {
  const { done, total } = countTicks(log);
  return total - done;
}

/** Corrects a finished workout or, given none, logs one that was done without the app. */
export function usePastWorkoutForm(saved: SessionDetail | null): PastWorkoutForm {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const { confirm, toast } = useFeedback();
  const { userId, sync } = useWorkspace();
  const today = useToday();
  const known = useStartingPoint();
  const editor = useDraftEditor(() => (saved ? logFromSession(saved.session.items, saved.sets) : EMPTY_LOG));

  const [initial] = useState(() => {
    const source = { name: t('defaultName'), assignmentId: null, planId: null };
    const workout = saved?.session ?? { ...openWorkout(userId, source, Date.now() - HOUR_MS), rpe: null, note: '' };
    return { ...workout, rpe: workout.rpe ?? undefined, time: formatTime(workout.startedAt), setsChanged: false };
  });
  const form = useAppForm(pastWorkoutUpTo(today), initial, save);
  useDiscardGuard(form);

  const { control, setValue } = form;
  useEffect(
    () => editor.store.subscribe(() => setValue('setsChanged', true, { shouldDirty: true })),
    [editor, setValue],
  );

  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  // Left alone, the start stays the same instant, also for an athlete who has since crossed into another zone.
  const startedAt = date === initial.date && time === initial.time ? initial.startedAt : localInstant(date, time);
  const events = useEventsAround(field.pastDay(today).safeParse(date).data ?? today);

  async function save(values: PastWorkout): Promise<void> {
    if (!editor.checkSets()) return;
    const eventId = answeredEventId(events, startedAt, values);
    if (eventId === undefined) return form.setError('eventId', { message: t('common:invalid.choose') });

    const { log } = editor.store.getState();
    const forgotten = countUnticked(log) > countUnticked(editor.store.getInitialState().log) && describeUnticked(log);
    const answers = { confirm: t('edit.saveAnyway'), cancel: t('common:discard.cancel') };
    if (forgotten && !(await confirm({ ...forgotten, ...answers }))) return;

    await sync.save(workoutWrite(log, { ...values, id: initial.id, athleteId: userId, startedAt, eventId }));
    if (!saved) return navigation.replace('Summary', { sessionId: initial.id });
    navigation.goBack();
    toast(t('edit.saved'));
  }

  function fillFrom({ id, planId, dueDate, workout }: Assignment): void {
    editor.rearrange(() => logFromTargets(workout.items, known));
    setValue('name', workout.name);
    setValue('date', dueDate ?? today);
    setValue('assignmentId', id);
    setValue('planId', planId);
  }

  return { form, editor, events, startedAt, fillFrom };
}
