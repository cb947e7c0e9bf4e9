import { useMemo } from 'react';
import { athleteLoad, CHRONIC_DAYS, type AthleteLoad, type Day } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocument, useDocuments } from '../useDocuments';

export const DEFAULT_WEEKS = 4;
/** A session or an event in a zone further east can be dated after the athlete's today. */
const DAYS_AHEAD = 2;

/** An athlete's last weeks, and the four before them that their ratios need. The user's own include unsynced sessions. */
export function useAthleteLoad(athleteId: string, today: Day, weeks = DEFAULT_WEEKS): Loadable<AthleteLoad> {
  const own = useSignedInUser().id === athleteId;
  const summary = useDocument('loadSummaries', athleteId, { keep: own });
  // A count and not a date bounds the query, so the copy on the device still answers it on a later day.
  const latest = useDocuments(
    'dailyLoad',
    { where: [['athleteId', '==', athleteId]], orderBy: ['date', 'desc'], limit: weeks * 7 + CHRONIC_DAYS + DAYS_AHEAD },
    { keep: own && weeks === DEFAULT_WEEKS },
  );

  return useMemo(
    () =>
      mapLoadable(allLoaded({ summary, latest }), (read) =>
        athleteLoad(read.latest, read.summary?.firstLoadOn ?? null, today),
      ),
    [summary, latest, today],
  );
}
