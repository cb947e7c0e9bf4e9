import { useMemo, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { WorkoutLog } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { createLogEditor, type LogEditor } from './logEditor';

/** Edits the workout that is under way. Every change is stored on the device. */
export function useLiveEditor(workoutId: string): LogEditor {
  const feedback = useFeedback();
  const store = useWorkspace().stores.liveWorkout;

  return useMemo(() => {
    function write(log: WorkoutLog): void {
      // An Undo button can outlast its workout, and must not reach into the next one.
      if (store.getState().open?.id === workoutId) store.setState({ log });
    }
    return createLogEditor({ store, write, live: true }, feedback);
  }, [store, workoutId, feedback]);
}

/** Edits a log of its own, and so leaves a workout that is under way alone. */
export function useDraftEditor(initial: () => WorkoutLog): LogEditor {
  const feedback = useFeedback();
  const [editor] = useState(() => {
    const store = createStore(() => ({ log: initial() }));
    return createLogEditor({ store, write: (log) => store.setState({ log }), live: false }, feedback);
  });
  return editor;
}
