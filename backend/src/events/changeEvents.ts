import {
  attendanceSheetOf,
  attended,
  participationIn,
  Refusal,
  runsEvent,
  takesPartIn,
  withMarks,
  type Access,
  type TeamEvent,
} from '@fifthset/domain';
import type { CallContext } from '../server/area';
import type { Transaction } from '../server/database';
import type { Reader } from '../server/reader';
import { dayInZone } from '../server/zones';
import { hostMembers } from './audience';

export async function eventRunBy(reader: Reader, coach: Access, eventId: string): Promise<TeamEvent> {
  const event = await reader.require('events', eventId);
  if (!runsEvent(event, coach)) throw new Refusal('notAllowed');
  return event;
}

/** Reads what hangs on an event, and returns the writes that bring it all in line with `after`. */
async function prepare(
  tx: Transaction,
  before: TeamEvent,
  after: TeamEvent,
  { db, now }: CallContext,
): Promise<() => void> {
  const stored = await tx.list('participations', { parentId: before.id });
  const athleteIds = stored.map(({ userId }) => userId);
  const athletes = await tx.getAll('access', athleteIds);
  // Only this change uninvites anyone. Someone who has left the team since keeps her history.
  const uninvited = athletes.filter((one) => takesPartIn(before, one) && !takesPartIn(after, one)).map(({ id }) => id);
  const upcoming = after.date > dayInZone(now, after.timeZone);

  const participations = stored.map(({ userId, attendance, minutes, rpe }) =>
    participationIn(after, userId, {
      attendance: uninvited.includes(userId) ? 'unset' : attendance,
      minutes,
      rpe: upcoming ? null : rpe,
    }),
  );
  if (upcoming && participations.some(({ attendance }) => attended(attendance))) throw new Refusal('attendanceTaken');

  // Outside the transaction, so that nobody's joining waits for it.
  const members = stored.length > 0 ? await hostMembers(db, after) : [];

  return () => {
    tx.set('events', after.id, after);
    for (const one of participations) tx.set('participations', [after.id, one.id], one);
    if (stored.length > 0)
      tx.set('attendanceSheets', after.id, attendanceSheetOf(after, withMarks(null, participations), members));
  };
}

/** Changes an event, and with `following` the later ones of its repeat, in one commit with their participations. */
export function changeEvents(
  context: CallContext,
  { eventId, following }: { eventId: string; following: boolean },
  change: (event: TeamEvent, first: TeamEvent) => TeamEvent,
): Promise<void> {
  const { access, db } = context;

  return db.transaction(async (tx) => {
    const first = await eventRunBy(tx, access, eventId);
    const series =
      following && first.seriesId ? await tx.list('events', { where: [['seriesId', '==', first.seriesId]] }) : [];
    const events = [first, ...series.filter((event) => event.start > first.start && runsEvent(event, access))];

    const writes = await Promise.all(events.map((event) => prepare(tx, event, change(event, first), context)));
    for (const write of writes) write();
  });
}
