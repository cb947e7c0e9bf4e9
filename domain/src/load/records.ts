import { z } from 'zod';
import type { User } from '../account/records';
import { field } from '../common';
import { checkInBriefSchema, painBriefSchema } from '../wellness/records';

export const LOAD_SOURCE_KINDS = ['workout', 'event', 'activity'] as const;

/** A finished session or an attended event, under that session's or event's id. */
const loadSourceSchema = z.object({
  id: field.id,
  kind: z.enum(LOAD_SOURCE_KINDS),
  name: z.string(),
  rpe: field.rating,
  minutes: field.minutes,
  load: field.count,
  jumps: field.count,
  /** The athlete has not rated this event, so its planned intensity stands in. */
  estimate: z.boolean(),
  /** The assignment and the event that a session was. */
  fulfils: z.array(field.id),
  /** The sessions that were this event, and count instead of it. */
  replacedBy: z.array(field.id),
  /** A session's own stamp, by which a device tells whether its copy is the newer one. */
  updatedAt: field.instant.optional(),
});
export type LoadSource = z.infer<typeof loadSourceSchema>;

export const dailyLoadSchema = z.object({
  id: field.id,
  athleteId: field.id,
  date: field.day,
  load: field.count,
  sources: z.array(loadSourceSchema),
});
export type DailyLoad = z.infer<typeof dailyLoadSchema>;

/** One stretch of high risk, and the coaches who have been told of it. */
const episodeSchema = z.object({ start: field.day, lastHighOn: field.day, told: z.array(field.id) });
export type Episode = z.infer<typeof episodeSchema>;

/** One row of a coach's board, under the athlete's id. */
export const loadSummarySchema = z.object({
  id: field.id,
  name: field.name,
  timeZone: field.timeZone,
  /** The teams and subgroups in which this user is an active athlete. */
  teamIds: z.array(field.id),
  coachIds: z.array(field.id),
  firstLoadOn: field.day.nullable(),
  /** Those of the last `HISTORY_DAYS` that had load. */
  days: z.record(z.string(), field.count),
  /** The athlete's day at the last recompute, and the instant at which that day ends. */
  asOf: field.day.nullable(),
  dayEndsAt: field.instant,
  episode: episodeSchema.nullable(),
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
    asOf: null,
    dayEndsAt: 0,
    episode: null,
    checkIn: null,
    recentPain: [],
  };
}

/** Points a coach to an athlete. The name and the figures come from the board, and so end with the coach's access. */
export const noticeSchema = z.object({ id: field.id, athleteId: field.id, since: field.day, createdAt: field.instant });
export type RiskNotice = z.infer<typeof noticeSchema>;
