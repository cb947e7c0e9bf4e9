import { useMemo } from 'react';
import { compareNames, Refusal } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Athlete, ViewedAthlete } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { useWards } from '../guardians/useGuardianLinks';
import { useCoachBoard } from '../load/useCoachBoard';
import { allLoaded, mapLoadable } from '../loadables';
import { useToday } from '../useNow';

const NOT_ALLOWED = new Refusal('notAllowed');

/** The user as someone who trains her own plans, which reach her through no team. */
export function useSelfAsAthlete(): Athlete {
  const { id, displayName: name } = useSignedInUser();
  const today = useToday();
  return useMemo(() => ({ id, name, teamIds: [], today }), [id, name, today]);
}

/** The athletes whom the user coaches, in one team or in all, by name. */
export function useCoachedAthletes(teamId?: string): Loadable<Athlete[]> {
  const board = useCoachBoard();

  return useMemo(
    () =>
      mapLoadable(board, (rows) =>
        rows
          .map(({ summary: { id, name, teamIds }, today }) => ({ id, name, teamIds, today }))
          .filter(({ teamIds }) => !teamId || teamIds.includes(teamId))
          .sort((a, b) => compareNames(a.name, b.name)),
      ),
    [board, teamId],
  );
}

/** One athlete, and what the user is to her. */
export function useViewedAthlete(athleteId: string): Loadable<ViewedAthlete> {
  const self = useSelfAsAthlete();
  const isSelf = athleteId === self.id;
  const { data, error, retry } = allLoaded({
    coached: useCoachedAthletes(),
    links: useWards(),
  });

  function find(): ViewedAthlete | undefined {
    if (isSelf) return { ...self, viewer: 'self', seesHealth: true };
    const coached = data?.coached.find(({ id }) => id === athleteId);
    const link = data?.links.find(({ minorId }) => minorId === athleteId);
    if (!link) return coached && { ...coached, viewer: 'coach', seesHealth: true };

    const minor = coached ?? { ...self, id: athleteId, name: link.minorName };
    return { ...minor, viewer: 'guardian', seesHealth: link.sharesHealth || !!coached };
  }

  const athlete = find();
  return { data: athlete, error: athlete ? null : data ? NOT_ALLOWED : error, retry };
}
