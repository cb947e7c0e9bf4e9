import { useMemo } from 'react';
import { athleteToday, compareNames, MINUTE_MS, Refusal } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Athlete, ViewedAthlete } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useNow, useToday } from '../useNow';

const NOT_ALLOWED = new Refusal('notAllowed');

/** The user as someone who trains her own plans, which reach her through no team. */
export function useSelfAsAthlete(): Athlete {
  const { id, displayName: name } = useSignedInUser();
  const today = useToday();
  return useMemo(() => ({ id, name, teamIds: [], today }), [id, name, today]);
}

/** The athletes whom the user coaches, in one team or in all, by name. */
export function useCoachedAthletes(teamId?: string): Loadable<Athlete[]> {
  const now = useNow(MINUTE_MS);
  const summaries = useDocuments('loadSummaries', { where: [['coachIds', 'array-contains', useSignedInUser().id]] });

  return useMemo(
    () =>
      mapLoadable(summaries, (found) =>
        found
          .filter(({ teamIds }) => !teamId || teamIds.includes(teamId))
          .map((one) => ({ id: one.id, name: one.name, teamIds: one.teamIds, today: athleteToday(one, now) }))
          .sort((a, b) => compareNames(a.name, b.name)),
      ),
    [summaries, teamId, now],
  );
}

/** One athlete, and what the user is to her. */
export function useViewedAthlete(athleteId: string): Loadable<ViewedAthlete> {
  const self = useSelfAsAthlete();
  const isSelf = athleteId === self.id;
  const { data, error, retry } = allLoaded({
    coached: useCoachedAthletes(),
    links: useDocuments('guardianLinks', isSelf ? null : { where: [['guardianId', '==', self.id]] }),
  });

  function find(): ViewedAthlete | undefined {
    if (isSelf) return { ...self, viewer: 'self', seesHealth: true };
    const coached = data?.coached.find(({ id }) => id === athleteId);
    const link = data?.links.find(({ minorId, status }) => minorId === athleteId && status === 'active');
    if (!link) return coached && { ...coached, viewer: 'coach', seesHealth: true };

    const minor = coached ?? { ...self, id: athleteId, name: link.minorName };
    return { ...minor, viewer: 'guardian', seesHealth: link.sharesHealth || !!coached };
  }

  const athlete = find();
  return { data: athlete, error: athlete ? null : data ? NOT_ALLOWED : error, retry };
}
