import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxEntry, SessionEntry } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';

function sessionsAmong({ entries }: { entries: readonly OutboxEntry[] }): SessionEntry[] {
  return entries.filter((entry): entry is SessionEntry => entry.collection === 'sessions');
}

/** This device's latest write to each of an athlete's sessions that the server may not have counted yet. */
export function useLocalSessions(athleteId: string): SessionEntry[] {
  const { userId, stores } = useWorkspace();
  const justSent = useStore(stores.justSynced, useShallow(sessionsAmong));
  const unsent = useStore(stores.outbox, useShallow(sessionsAmong));

  return useMemo(() => {
    const entries = athleteId === userId ? [...justSent, ...unsent] : [];
    return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  }, [athleteId, userId, justSent, unsent]);
}
