import { useMemo } from 'react';
import {
  bestsSetBy,
  historiesOfSession,
  withVersions,
  type LoggedSet,
  type NewBest,
  type Session,
} from '@fifthset/domain';
import { useExerciseRecords } from './useExerciseRecords';

/** The personal bests that a session set and that still stand. */
export function useNewBests(session: Session, sets: readonly LoggedSet[]): NewBest[] {
  const records = useExerciseRecords(session.athleteId).data;

  return useMemo(() => {
    const known = session.exerciseIds.flatMap((exerciseId) => records?.[exerciseId] ?? []);
    // A coach can have the session on screen before the server has counted it.
    const version = {
      sessionId: session.id,
      updatedAt: session.updatedAt,
      histories: historiesOfSession(session, sets),
    };
    return bestsSetBy(session.id, withVersions(known, [version]));
  }, [records, session, sets]);
}
