import {
  attendanceSheetOf,
  attended,
  markSchemaFor,
  participationIn,
  Refusal,
  takesPartIn,
  withMarks,
} from '@fifthset/domain';
import type { Handler } from '../server/area';
import { dayInZone } from '../server/zones';
import { hostMembers } from './audience';
import { eventRunBy } from './changeEvents';

/** Changes only the athletes named, so the coaches of a joint event can each mark their own. */
export const markAttendance: Handler<'markAttendance'> = async ({ eventId, marks }, { access, db, now }) => {
  const athleteIds = marks.map(({ userId }) => userId);
  const keys = athleteIds.map((userId) => [eventId, userId] as const);
  const athletes = await db.getAll('access', athleteIds);
  const members = await hostMembers(db, await eventRunBy(db, access, eventId));

  await db.transaction(async (tx) => {
    const event = await eventRunBy(tx, access, eventId);
    const invited = athletes.filter((athlete) => takesPartIn(event, athlete) && athlete.coachIds.includes(access.id));
    const there = marks.filter(({ attendance }) => attended(attendance));

    if (event.cancelled) throw new Refusal('eventCancelled');
    if (invited.length < marks.length) throw new Refusal('notInvited');
    if (there.length > 0 && dayInZone(now, event.timeZone) < event.date) throw new Refusal('attendanceTooEarly');
    if (!markSchemaFor(event).array().safeParse(there).success) throw new Refusal('minutesOverDuration');

    const sheet = await tx.get('attendanceSheets', eventId);
    const ratings = new Map((await tx.getAll('participations', keys)).map(({ userId, rpe }) => [userId, rpe]));
    const participations = marks.map((mark) =>
      participationIn(event, mark.userId, { ...mark, rpe: ratings.get(mark.userId) }),
    );

    for (const one of participations) tx.set('participations', [eventId, one.id], one);
    tx.set('attendanceSheets', eventId, attendanceSheetOf(event, withMarks(sheet, participations), members));
  });
};
