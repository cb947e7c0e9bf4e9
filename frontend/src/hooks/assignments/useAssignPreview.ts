import { useMemo } from 'react';
import { exercisesNeedingMax, plannedLoads, unique, type AthleteForecast, type Day } from '@fifthset/domain';
import type { MaxEntry } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { useForecasts } from '../load/useForecasts';
import { allLoaded, mapLoadable } from '../loadables';
import { useCallQuery } from '../useCallQuery';
import type { AssignDraft } from './useAssignDraft';
import { useStoredMaxes } from './useMaxGrid';

export interface AthletePreview {
  id: string;
  forecast: AthleteForecast;
  /** The plan's days on which she already has a workout. */
  clashes: Day[];
  missingMaxes: MaxEntry[];
}

/** What the plan means for each athlete, those whom it pushes into caution or high risk first. */
export function useAssignPreview({ plan, slots, targeted }: AssignDraft): Loadable<AthletePreview[]> {
  const athleteIds = targeted.map(({ id }) => id);
  const added = useMemo(() => plannedLoads(plan, slots), [plan, slots]);
  const parts = allLoaded({
    forecasts: useForecasts(athleteIds, added),
    busyDays: useCallQuery('busyDays', { athleteIds }),
    maxes: useStoredMaxes(exercisesNeedingMax(plan.items).length > 0 ? targeted : []),
  });

  return mapLoadable(parts, ({ forecasts, busyDays, maxes }) => {
    const athletes = new Map(targeted.map((athlete) => [athlete.id, athlete]));
    const days = unique(added.map(({ date }) => date));
    const lifts = exercisesNeedingMax(plan.items);

    return forecasts.flatMap((forecast) => {
      const athlete = athletes.get(forecast.id);
      if (!athlete) return [];

      const missing = lifts.filter(({ id }) => !maxes.get(athlete.id)?.[id]);
      return {
        id: athlete.id,
        forecast,
        clashes: days.filter((day) => busyDays[athlete.id]?.includes(day)),
        missingMaxes: missing.map((lift) => ({ athlete, lift })),
      };
    });
  });
}
