import { z } from 'zod';
import type { User } from '../account/records';
import { field } from '../common';
import { checkInBriefSchema, painBriefSchema } from '../wellness/records';

export const dailyLoadSchema = z.object({ id: field.id, athleteId: field.id, date: field.day, load: field.count });
export type DailyLoad = z.infer<typeof dailyLoadSchema>;

/** One row of a coach's board, under the athlete's id. */
export const loadSummarySchema = z.object({
  id: field.id,
  name: field.name,
  timeZone: field.timeZone,
  /** The teams and subgroups in which this user is an active athlete. */
  teamIds: z.array(field.id),
  coachIds: z.array(field.id),
  firstLoadOn: field.day.nullable(),
  days: z.record(z.string(), field.count),
  checkIn: checkInBriefSchema.nullable(),
  recentPain: z.array(painBriefSchema),
});
export type LoadSummary = z.infer<typeof loadSummarySchema>;

export function emptyLoadSummary({ id, displayName, timeZone }: User): LoadSummary {
  return {
    id,
    name: displayName,
    timeZone,
    teamIds: [],
    coachIds: [],
    firstLoadOn: null,
    days: {},
    checkIn: null,
    recentPain: [],
  };
}

export const noticeSchema = z.object({ id: field.id, athleteId: field.id, createdAt: field.instant });
