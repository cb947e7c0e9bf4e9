import { eventEnd, participationIn, Refusal, takesPartIn } from '@fifthset/domain';
import type { Handler } from '../server/area';

/** The athlete's own RPE. It may come before the coach's mark, and counts once she is marked present or late. */
export const rateEvent: Handler<'rateEvent'> = ({ eventId, rpe }, { access, db, now }) =>
  db.transaction(async (tx) => {
    const key = [eventId, access.id] as const;
    const event = await tx.require('events', eventId);
    const stored = await tx.get('participations', key);

    if (!stored && !takesPartIn(event, access)) throw new Refusal('notAllowed');
    if (event.cancelled) throw new Refusal('eventCancelled');
    if (now < eventEnd(event)) throw new Refusal('eventNotOver');

    tx.set('participations', key, participationIn(event, access.id, { ...stored, rpe }));
  });
