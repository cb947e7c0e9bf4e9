import type { Day } from '../common';

/** On every scale 1 is the worst and 10 the best. */
export const WELLNESS_SCALES = ['recovery', 'performance', 'emotional', 'sleep'] as const;
export type WellnessScale = (typeof WELLNESS_SCALES)[number];

/** One id a day, so that a second save replaces the first. */
export function checkInId(athleteId: string, date: Day): string {
  return `${athleteId}_${date}`;
}

/** Low enough that a coach should see it at a glance. */
export function isLowRating(rating: number): boolean {
  return rating <= 3;
}
