import { useMemo } from 'react';
import { recordsByExercise, type ExerciseRecord } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useHistories } from './useHistories';

/** Last time's sets and the bests, by exercise id. A user's own are kept on the device and include unsynced work. */
export function useExerciseRecords(athleteId: string): Loadable<Record<string, ExerciseRecord>> {
  const keep = athleteId === useSignedInUser().id;
  const stored = useDocuments('exerciseRecords', { where: [['athleteId', '==', athleteId]] }, { keep });
  const histories = useHistories(athleteId, stored);

  return useMemo(() => mapLoadable(histories, recordsByExercise), [histories]);
}
