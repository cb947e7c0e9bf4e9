import { useMemo } from 'react';
import { recordsByExercise, type ExerciseHistory, type ExerciseRecord } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useHistories } from './useHistories';

/** The server's records alone. A user's own are kept on the device. With no athlete, nothing is read. */
export function useStoredRecords(athleteId: string | null): Loadable<ExerciseHistory[]> {
  const keep = athleteId === useSignedInUser().id;
  return useDocuments('exerciseRecords', athleteId ? { where: [['athleteId', '==', athleteId]] } : null, { keep });
}

/** Last time's sets and the bests, by exercise id, unsynced workouts included. */
export function useExerciseRecords(athleteId: string): Loadable<Record<string, ExerciseRecord>> {
  const histories = useHistories(athleteId, useStoredRecords(athleteId));
  return useMemo(() => mapLoadable(histories, recordsByExercise), [histories]);
}
