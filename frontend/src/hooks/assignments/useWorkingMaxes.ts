import { useMemo } from 'react';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocument } from '../useDocuments';

/** An athlete's working maxes in kg, by exercise id. The user's own are kept on the device. */
export function useWorkingMaxes(athleteId: string): Loadable<Record<string, number>> {
  const stored = useDocument('workingMaxes', athleteId, { keep: athleteId === useSignedInUser().id });

  return useMemo(
    () =>
      mapLoadable(stored, (maxes) =>
        Object.fromEntries(Object.entries(maxes?.byExercise ?? {}).map(([exerciseId, { kg }]) => [exerciseId, kg])),
      ),
    [stored],
  );
}
