import { useMemo } from 'react';
import {
  historiesOfSession,
  isRefusal,
  withVersions,
  type ExerciseHistory,
  type OutboxEntry,
  type Session,
  type SessionVersion,
} from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { useLocalSessions } from '../sync/useLocalSessions';

function versionOf({ id, updatedAt, record, sets }: OutboxEntry): SessionVersion {
  return { sessionId: id, updatedAt, histories: record ? historiesOfSession(record as Session, sets) : [] };
}

/** Stored statistics as one history per exercise, with the sessions that the server has not counted yet. */
export function useHistories(athleteId: string, stored: Loadable<ExerciseHistory[]>): Loadable<ExerciseHistory[]> {
  const local = useLocalSessions(athleteId);

  return useMemo(() => {
    const onlyOnDevice = local.length > 0 && isRefusal(stored.error, 'noConnection');
    if (!stored.data && !onlyOnDevice) return stored;

    return { data: withVersions(stored.data ?? [], local.map(versionOf)), error: null, retry: stored.retry };
  }, [stored, local]);
}
