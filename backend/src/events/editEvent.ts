import { addDays, daysBetween } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { instantInZone } from '../server/zones';
import { audienceOf } from './audience';
import { changeEvents, eventRunBy } from './changeEvents';

/** Following events take the same details, and move by as many days as this one does. */
export const editEvent: Handler<'editEvent'> = async ({ details, ...which }, context) => {
  const { access, db } = context;
  const audience = await audienceOf(db, access, details, await eventRunBy(db, access, which.eventId));

  await changeEvents(context, which, (event, first) => {
    const date = addDays(event.date, daysBetween(first.date, details.date));
    return { ...event, ...details, ...audience, date, start: instantInZone(date, details.time, details.timeZone) };
  });
};
