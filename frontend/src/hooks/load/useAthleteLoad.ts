import { useMemo } from 'react';
import { athleteLoad, CHRONIC_DAYS, withSessions, type AthleteLoad, type Day } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useLocalSessions } from '../sync/useLocalSessions';
import { useDocument, useDocuments } from '../useDocuments';

export const DEFAULT_WEEKS = 4;
/** A session or an event in a zone further east can be dated after the athlete's today. */
const DAYS_AHEAD = 2;

/** An athlete's last weeks, and the four before them that their ratios need. The user's own include unsynced work. */
export function useAthleteLoad(athleteId: string, today: Day, weeks = DEFAULT_WEEKS): Loadable<AthleteLoad> {
  const own = useWorkspace().userId === athleteId;
  const local = useLocalSessions(athleteId);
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

  return useMemo(
    () =>
      mapLoadable(allLoaded({ summary, latest }), (read) =>
        athleteLoad(withSessions(read.latest, local), read.summary?.firstLoadOn ?? null, today),
      ),
    [local, summary, latest, today],
  );
}
