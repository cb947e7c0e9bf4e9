import { addDays, groupBy, type Day } from '../common';
import type { BodySide, PainBrief } from './records';

const RECENT_PAIN_DAYS = 7;

const pair = <Part extends string>(part: Part) => [`${part}_left`, `${part}_right`] as const;

const ARMS = [...pair('shoulder'), ...pair('elbow'), ...pair('wrist'), ...pair('fingers')] as const;

/** What can be marked on each side of the body. Left and right are the athlete's own. */
export const BODY_REGIONS = {
  front: [
    'head',
    'chest',
    'abdomen',
    ...ARMS,
    ...pair('hip'),
    ...pair('thigh'),
    ...pair('knee'),
    ...pair('shin'),
    ...pair('ankle'),
    ...pair('foot'),
  ],
  back: [
    'neck',
    'upper_back',
    'lower_back',
    ...ARMS,
    ...pair('glute'),
    ...pair('hamstring'),
    ...pair('knee'),
    ...pair('calf'),
    ...pair('ankle'),
    ...pair('foot'),
  ],
} as const satisfies Record<BodySide, readonly string[]>;
export type BodyRegion = (typeof BODY_REGIONS)[BodySide][number];

const KNOWN_REGIONS = new Set<string>([...BODY_REGIONS.front, ...BODY_REGIONS.back]);

export function isBodyRegion(region: string): region is BodyRegion {
  return KNOWN_REGIONS.has(region);
}

export function isSeverePain(intensity: number): boolean {
  return intensity >= 7;
}

/** The first day whose pain still counts as recent. */
export function recentPainFrom(today: Day): Day {
  return addDays(today, 1 - RECENT_PAIN_DAYS);
}

/** The latest report for each place that hurt in the last seven days, worst first. */
export function recentPainOf<Pain extends PainBrief>(reports: readonly Pain[], today: Day): Pain[] {
  const from = recentPainFrom(today);
  const latestFirst = reports
    .filter(({ date }) => date >= from)
    .sort((a, b) => b.date.localeCompare(a.date) || b.intensity - a.intensity);

  return [...groupBy(latestFirst, ({ side, region }) => `${side} ${region}`).values()]
    .flatMap((place) => place.slice(0, 1))
    .sort((a, b) => b.intensity - a.intensity);
}
