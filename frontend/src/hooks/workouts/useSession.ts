import { useMemo } from 'react';
import { currentSets, type Session, type SetLog } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocument, useDocuments } from '../useDocuments';

export interface SessionDetail {
  session: Session;
  sets: SetLog[];
}

/** A workout or activity with its sets in the order they were logged. Null when there is none, or it was deleted. */
export function useSession(sessionId: string | null): Loadable<SessionDetail | null> {
  const found = useDocument('sessions', sessionId);
  const stored = useDocuments('setLogs', sessionId === null ? null : { parentId: sessionId });

  return useMemo(() => {
    // With no sets to wait for, an unsynced activity opens without a connection.
    if (!found.data?.items.length) return mapLoadable(found, (session) => session && { session, sets: [] });

    const session = found.data;
    const detail = mapLoadable(stored, (sets) => ({ session, sets: currentSets(session, sets) }));
    // A correction reaches the two listeners one after the other. In between, the session would seem to have no sets.
    const setsOnTheirWay = detail.data?.sets.length === 0 && session.exerciseIds.length > 0;
    return setsOnTheirWay ? { ...detail, data: undefined } : detail;
  }, [found, stored]);
}
