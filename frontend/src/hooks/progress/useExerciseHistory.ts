import { useMemo } from 'react';
import { isRefusal, type ExerciseHistory } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useStoredRecords } from './useExerciseRecords';
import { useHistories } from './useHistories';

/** All of an athlete's results in one exercise, for one read a year. Offline it is `partial`: the latest and best. */
export function useExerciseHistory(
  athleteId: string,
  exerciseId: string,
): Loadable<ExerciseHistory | null> & { partial: boolean } {
  const years = useDocuments('exerciseStats', {
    where: [
      ['athleteId', '==', athleteId],
      ['exerciseId', '==', exerciseId],
    ],
  });
  const partial = isRefusal(years.error, 'noConnection');
  const kept = useStoredRecords(partial ? athleteId : null);
  const histories = useHistories(athleteId, partial ? kept : years);

  return useMemo(
    () => ({
      ...mapLoadable(histories, (all) => all.find(({ exercise }) => exercise.id === exerciseId) ?? null),
      partial,
    }),
    [histories, exerciseId, partial],
  );
}
