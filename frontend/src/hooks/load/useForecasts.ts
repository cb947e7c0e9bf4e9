import { useMemo } from 'react';
import { forecastWithPlan, pushedUpFirst, type AthleteForecast, type PlannedLoad } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useCallQuery } from '../useCallQuery';

/** What `added` would do to each athlete, those pushed up first. Only a change of athletes asks the server again. */
export function useForecasts(
  athleteIds: readonly string[] | null,
  added: readonly PlannedLoad[],
): Loadable<AthleteForecast[]> {
  const outlooks = useCallQuery('forecastLoad', athleteIds && { athleteIds: [...athleteIds].sort() });

  return useMemo(
    () => mapLoadable(outlooks, (all) => all.map((outlook) => forecastWithPlan(outlook, added)).sort(pushedUpFirst)),
    [outlooks, added],
  );
}
