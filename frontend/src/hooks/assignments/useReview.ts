import { useMemo } from 'react';
import { addDays, groupBy, type Day, type Team } from '@fifthset/domain';
import type { AthleteWork } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { workByAthlete } from './athleteWork';
import { useCoachedAthletes } from './useAthletes';

/** A team's athletes, each with her workouts of one week and the number of those that wait with no date. */
export function useReview(team: Team, monday: Day): Loadable<(AthleteWork & { undated: number })[]> {
  const ofTeam = ['teamIds', 'array-contains', team.parentTeamId ?? team.id] as const;
  const athletes = useCoachedAthletes(team.id);
  const week = useDocuments('assignments', {
    where: [ofTeam, ['shownOn', '>=', monday], ['shownOn', '<=', addDays(monday, 6)]],
  });
  const undated = useDocuments('assignments', { where: [ofTeam, ['shownOn', '==', null]] });

  return useMemo(
    () =>
      mapLoadable(allLoaded({ athletes, week, undated }), (loaded) => {
        const waiting = groupBy(loaded.undated, ({ athleteId }) => athleteId);
        const rows = workByAthlete(loaded.athletes, loaded.week);
        return rows.map((row) => ({ ...row, undated: waiting.get(row.id)?.length ?? 0 }));
      }),
    [athletes, week, undated],
  );
}
