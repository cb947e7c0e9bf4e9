import { withMarks } from '@fifthset/domain';
import type { Eraser } from '../server/area';
import { inParallel } from '../server/inParallel';

/** Events belong to their teams and stay, without the user's invitations, answers, marks and ratings. */
export const eraseFromEvents: Eraser = async (userId, { db }) => {
  const own = { where: [['userId', '==', userId]] } as const;

  await inParallel(await db.pick('participations', ['eventId'], own), ({ eventId }) =>
    db.transaction(async (tx) => {
      const sheet = await tx.get('attendanceSheets', eventId);
      if (sheet)
        tx.update('attendanceSheets', eventId, withMarks(sheet, [{ userId, attendance: 'unset', minutes: null }]));
      tx.delete('participations', [eventId, userId]);
    }),
  );

  await inParallel(await db.pick('events', [], { where: [['inviteeIds', 'array-contains', userId]] }), ({ id }) =>
    db.transaction(async (tx) => {
      const { inviteeIds } = await tx.require('events', id);
      tx.update('events', id, { inviteeIds: inviteeIds.filter((inviteeId) => inviteeId !== userId) });
    }),
  );

  await db.deleteAll('rsvps', own);
};
