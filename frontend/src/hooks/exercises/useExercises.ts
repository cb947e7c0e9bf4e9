import { useMemo } from 'react';
import {
  BUILT_IN_EXERCISES,
  compareNames,
  newOwnedId,
  type Exercise,
  type ExerciseDetails,
  type LibraryExercise,
} from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';

/** The exercises that the user made, archived ones too, by name. */
export function useOwnExercises(): Loadable<Exercise[]> {
  const { userId } = useWorkspace();
  const own = useDocuments('exercises', { where: [['ownerId', '==', userId]] }, { keep: true });

  return useMemo(() => mapLoadable(own, (found) => [...found].sort((a, b) => compareNames(a.name, b.name))), [own]);
}

/** Everything that can be put in a plan or a workout. The built-in exercises never wait for the user's own. */
export function useExercises(): LibraryExercise[] {
  const { data: own } = useOwnExercises();
  return useMemo(() => [...(own ?? []).filter(({ archived }) => !archived), ...BUILT_IN_EXERCISES], [own]);
}

type SaveExercise = (details: ExerciseDetails & { id?: string; archived?: boolean }) => Promise<LibraryExercise>;

/** Without an id it makes a new exercise. */
export function useSaveExercise(): SaveExercise {
  const { userId, sync } = useWorkspace();

  return async ({ id = newOwnedId(userId), archived = false, ...details }) => {
    await sync.save({ collection: 'exercises', record: { ...details, id, ownerId: userId, archived } });
    return { ...details, id };
  };
}
