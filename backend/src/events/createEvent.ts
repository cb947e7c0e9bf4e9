import { addDays, type TeamEvent } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { instantInZone } from '../server/zones';
import { audienceOf } from './audience';

/** Ids come from the request, so sending it again creates nothing twice. */
export const createEvent: Handler<'createEvent'> = async ({ requestId, details, weeks }, { access, db }) => {
  const audience = await audienceOf(db, access, details);
  const seriesId = `${access.id}_${requestId}`;
  const idOf = (week: number): string => `${seriesId}_${week}`;

  const events = Array.from({ length: weeks }, (_, week): TeamEvent => {
    // Each start comes from its own day's clock, so 18:00 stays 18:00 when the clocks change.
    const date = addDays(details.date, 7 * week);
    const start = instantInZone(date, details.time, details.timeZone);
    return {
      ...details,
      ...audience,
      id: idOf(week),
      seriesId: weeks > 1 ? seriesId : null,
      date,
      start,
      cancelled: false,
    };
  });

  await db.createMissing('events', events);
  return { eventId: idOf(0) };
};
