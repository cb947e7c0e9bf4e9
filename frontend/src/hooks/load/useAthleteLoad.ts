import { useMemo } from 'react';
import { useStore } from 'zustand';
import { athleteLoad, CHRONIC_DAYS, withSessions, type AthleteLoad, type Day, type Session } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocument, useDocuments } from '../useDocuments';

export const DEFAULT_WEEKS = 4;
/** A session or an event in a zone further east can be dated after the athlete's today. */
const DAYS_AHEAD = 2;

/** An athlete's last weeks, and the four before them that their ratios need. The user's own include unsynced work. */
export function useAthleteLoad(athleteId: string, today: Day, weeks = DEFAULT_WEEKS): Loadable<AthleteLoad> {
  const { userId, stores } = useWorkspace();
  const own = userId === athleteId;
  const unsent = useStore(stores.outbox, ({ entries }) => entries);
  const justSynced = useStore(stores.justSynced, ({ entries }) => entries);
  const summary = useDocument('loadSummaries', athleteId, { keep: own });
  // A count and not a date bounds the query, so the copy on the device still answers it on a later day.
  const latest = useDocuments(
    'dailyLoad',
    {
      where: [['athleteId', '==', athleteId]],
      orderBy: ['date', 'desc'],
      limit: weeks * 7 + CHRONIC_DAYS + DAYS_AHEAD,
    },
    { keep: own && weeks === DEFAULT_WEEKS },
  );

  return useMemo(() => {
    const entries = own ? [...justSynced, ...unsent].filter(({ collection }) => collection === 'sessions') : [];
    const newest = new Map(entries.map((entry) => [entry.id, { ...entry, record: entry.record as Session | null }]));

    return mapLoadable(allLoaded({ summary, latest }), (read) =>
      athleteLoad(withSessions(read.latest, [...newest.values()]), read.summary?.firstLoadOn ?? null, today),
    );
  }, [own, justSynced, unsent, summary, latest, today]);
}
