import { checkInBriefSchema, painBriefSchema, recentPainFrom, recentPainOf } from '@fifthset/domain';
import type { Reaction } from '../server/area';
import { dayInZone } from '../server/zones';

/** Keeps the latest check-in, without its note, on the athlete's row of the board. */
export const publishCheckIn: Reaction<'wellness'> = async ({ before, after }, { db }) => {
  const athleteId = (after ?? before)?.athleteId;
  if (!athleteId) return;

  const { value, readAt } = await db.snapshot((reader) =>
    reader.list('wellness', { where: [['athleteId', '==', athleteId]], orderBy: ['date', 'desc'], limit: 1 }),
  );
  const checkIn = value[0] ? checkInBriefSchema.parse(value[0]) : null;

  await db.publish('loadSummaries', athleteId, {
    readAt,
    guard: 'checkInReadAt',
    fields: (summary) => summary && { checkIn },
  });
};

/** Keeps the last week's pain on that row. Screens drop what has aged since, so no sweep is needed. */
export const publishRecentPain: Reaction<'painEntries'> = async ({ before, after }, { db, now }) => {
  const athleteId = (after ?? before)?.athleteId;
  const athlete = athleteId && (await db.get('users', athleteId));
  if (!athlete) return;

  const today = dayInZone(now, athlete.timeZone);
  const { value, readAt } = await db.snapshot((reader) =>
    reader.list('painEntries', {
      where: [
        ['athleteId', '==', athlete.id],
        ['date', '>=', recentPainFrom(today)],
      ],
      orderBy: ['date', 'desc'],
    }),
  );
  const recentPain = recentPainOf(value, today).map((entry) => painBriefSchema.parse(entry));

  await db.publish('loadSummaries', athlete.id, {
    readAt,
    guard: 'painReadAt',
    fields: (summary) => summary && { recentPain },
  });
};
