import { daysBetween, type Day } from '../common';
import type { Episode } from './records';
import type { Band } from './workload';

/** A ratio that hovers around the limit is one episode, not a new one at every crossing. */
const CALM_DAYS = 3;

/** The high-risk episode after today's result, and the coaches who have yet to be told of it. */
export function advanceEpisode(
  open: Episode | null,
  band: Band,
  today: Day,
  coachIds: string[],
): { episode: Episode | null; untold: string[] } {
  if (band !== 'high') {
    return { episode: open && daysBetween(open.lastHighOn, today) < CALM_DAYS ? open : null, untold: [] };
  }

  return {
    episode: { start: open?.start ?? today, lastHighOn: today, told: coachIds },
    untold: coachIds.filter((coachId) => !open?.told.includes(coachId)),
  };
}
