import { useMemo } from 'react';
import type { StartingPoint } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import { useWorkingMaxes } from '../assignments/useWorkingMaxes';
import { useExerciseRecords } from '../progress/useExerciseRecords';

/** The signed-in athlete's maxes and last sets. Where they can't be had, a workout starts without them. */
export function useStartingPoint(): StartingPoint & { ready: boolean } {
  const { userId } = useWorkspace();
  const maxes = useWorkingMaxes(userId);
  const records = useExerciseRecords(userId);
  const lastSets = useMemo(
    () => Object.fromEntries(Object.entries(records.data ?? {}).map(([id, { last }]) => [id, last.sets])),
    [records.data],
  );

  return { maxesKg: maxes.data ?? {}, lastSets, ready: [maxes, records].every(({ data, error }) => data ?? error) };
}
