import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  historiesOfSession,
  isRefusal,
  withVersions,
  type ExerciseHistory,
  type OutboxEntry,
  type Session,
  type SessionVersion,
} from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';

function sessionsAmong({ entries }: { entries: readonly OutboxEntry[] }): OutboxEntry[] {
  return entries.filter(({ collection }) => collection === 'sessions');
}

function versionOf({ id, updatedAt, record, sets }: OutboxEntry): SessionVersion {
  return { sessionId: id, updatedAt, histories: record ? historiesOfSession(record as Session, sets) : [] };
}

/** Stored statistics as one history per exercise, with the sessions that the server has not counted yet. */
export function useHistories(athleteId: string, stored: Loadable<ExerciseHistory[]>): Loadable<ExerciseHistory[]> {
  const { userId, stores } = useWorkspace();
  const unsent = useStore(stores.outbox, useShallow(sessionsAmong));

  return useMemo(() => {
    const latest = new Map(unsent.map((entry) => [entry.id, entry]));
    const versions = athleteId === userId ? [...latest.values()].map(versionOf) : [];
    const onlyOnDevice = versions.length > 0 && isRefusal(stored.error, 'noConnection');
    if (!stored.data && !onlyOnDevice) return stored;

    return { data: withVersions(stored.data ?? [], versions), error: null, retry: stored.retry };
  }, [athleteId, userId, stored, unsent]);
}
