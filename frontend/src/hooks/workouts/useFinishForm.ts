import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  answeredEventId,
  proposeDuration,
  workoutRatingSchema,
  workoutWrite,
  type OpenWorkout,
  type TeamEvent,
  type WorkoutRating,
} from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import { liveWorkout } from '../../store/liveWorkout';
import type { AppForm } from '../../types/form';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useEventsAround } from './useEventsAround';

interface FinishForm {
  form: AppForm<WorkoutRating>;
  events: readonly TeamEvent[];
  /** Set when the proposed duration ends at the last tick and not now. */
  endedAtTick: number | null;
}

/** Rates the open workout and hands it to the outbox. It never waits for the network. */
export function useFinishForm(workout: OpenWorkout): FinishForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, sync, stores } = useWorkspace();
  const store = stores.liveWorkout;
  const events = useEventsAround(workout.date);
  const [{ durationMin, endedAtTick }] = useState(() =>
    proposeDuration(workout.startedAt, store.getState().log, Date.now()),
  );

  const form = useAppForm(workoutRatingSchema, { durationMin, note: store.getState().note }, save);

  async function save(rating: WorkoutRating): Promise<void> {
    const eventId = answeredEventId(events, workout.startedAt, rating);
    if (eventId === undefined) return form.setError('eventId', { message: t('invalid.choose') });

    // The open workout is let go only once the outbox holds it.
    await sync.save(workoutWrite(store.getState().log, { ...workout, ...rating, eventId, athleteId: userId }));
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, 1), { name: 'Summary', params: { sessionId: workout.id } }];
      return CommonActions.reset({ ...state, index: 1, routes });
    });
    store.setState(liveWorkout.initial);
  }

  // Going back for one more set must not cost the athlete her note.
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        name: 'note',
        formState: { values: true },
        callback: ({ values }) => store.setState({ note: values.note }),
      }),
    [subscribe, store],
  );

  return { form, events, endedAtTick };
}
