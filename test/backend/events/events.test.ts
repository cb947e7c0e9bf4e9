import { beforeAll, expect, test } from 'vitest';
import { events } from '@fifthset/backend/src/events';
import { plannedEvents } from '@fifthset/backend/src/events/plannedEvents';
import { tallyAttendance, type Rsvp } from '@fifthset/domain';
import { addCoach, createTeam, joinTeam, type TestTeam } from '../../emulator/club';
import { createEvent, eventDetails, markAll } from '../../emulator/events';
import type { Person } from '../../emulator/localServer';
import { refused } from '../teams/people';
import { testServer } from '../testServer';

const server = testServer();
const { db } = server;
server.now = () => Date.parse('2027-08-09T12:00:00Z');
const [YESTERDAY, TODAY, TOMORROW] = ['2027-08-08', '2027-08-09', '2027-08-10'];

let coach: Person, ida: Person, mia: Person, seniors: TestTeam, juniors: TestTeam;

beforeAll(async () => {
  [coach, ida, mia] = await Promise.all([
    server.signUp('Coach', { role: 'coach' }),
    server.signUp('Ida'),
    server.signUp('Mia'),
  ]);
  seniors = await createTeam(coach, 'Seniors', [ida, mia]);
  juniors = await createTeam(coach, 'Juniors', [ida]);
});

const practice = (date: string) => eventDetails({ date, teamIds: [seniors.id] });
const partOf = (eventId: string, { id }: Person) => db.get('participations', [eventId, id]);

function reply(eventId: string, { id: userId }: Person, answer: Rsvp['answer']) {
  return db.write((writer) => writer.set('rsvps', [eventId, userId], { eventId, userId, answer }));
}

async function seriesOf(eventId: string) {
  const { seriesId } = await db.require('events', eventId);
  return (await db.list('events', { where: [['seriesId', '==', seriesId]] })).sort((a, b) => a.start - b.start);
}

test('case 16: a weekly 18:00 practice stays at 18:00 across a clock change, and a retry doubles nothing', async () => {
  const request = { requestId: 'autumn', details: { ...practice('2027-10-26'), timeZone: 'Europe/Berlin' }, weeks: 2 };
  await coach.call('createEvent', request);
  const { eventId } = await coach.call('createEvent', request);

  expect(await seriesOf(eventId)).toMatchObject([
    { date: '2027-10-26', start: Date.parse('2027-10-26T18:00:00+02:00') },
    { date: '2027-11-02', start: Date.parse('2027-11-02T18:00:00+01:00') },
  ]);
});

test('a change to later weeks leaves the earlier ones alone', async () => {
  const firstId = await createEvent(coach, practice('2027-09-07'), 4);
  const [, second, third] = await seriesOf(firstId);
  await coach.call('editEvent', {
    eventId: second!.id,
    following: true,
    details: { ...practice('2027-09-15'), time: '19:30' },
  });
  await coach.call('cancelEvent', { eventId: third!.id, following: true });

  expect((await seriesOf(firstId)).map(({ date, time, cancelled }) => [date, time, cancelled])).toEqual([
    ['2027-09-07', '18:00', false],
    ['2027-09-15', '19:30', false],
    ['2027-09-22', '19:30', true],
    ['2027-09-29', '19:30', true],
  ]);
});

test('load is the planned intensity until the athlete rates, for her own minutes, and only if she was there', async () => {
  const eventId = await createEvent(coach, practice(YESTERDAY));
  await mia.call('rateEvent', { eventId, rpe: 8 });
  expect(await partOf(eventId, mia)).toMatchObject({ counted: false, load: 0 });

  await markAll(coach, eventId, [ida]);
  await coach.call('markAttendance', { eventId, marks: [{ userId: mia.id, attendance: 'late', minutes: 60 }] });
  expect(await partOf(eventId, ida)).toMatchObject({ counted: true, load: 540, rpe: null });
  expect(await partOf(eventId, mia)).toMatchObject({ counted: true, load: 480, rpe: 8 });

  await markAll(coach, eventId, [mia], 'excused');
  expect(await partOf(eventId, mia)).toMatchObject({ counted: false, load: 0, minutes: null });
});

test('moving, cancelling and restoring an event rewrite its participations and its sheet', async () => {
  const eventId = await createEvent(coach, practice(YESTERDAY));
  await markAll(coach, eventId, [ida]);

  await coach.call('editEvent', {
    eventId,
    details: { ...practice('2027-08-01'), durationMin: 60, plannedIntensity: 4 },
  });
  expect(await partOf(eventId, ida)).toMatchObject({ date: '2027-08-01', load: 240 });

  await coach.call('cancelEvent', { eventId });
  expect(await partOf(eventId, ida)).toMatchObject({ counted: false, load: 0 });
  expect(await db.get('attendanceSheets', eventId)).toMatchObject({ date: '2027-08-01', cancelled: true });
  await refused(markAll(coach, eventId, [mia]), 'eventCancelled');

  await coach.call('cancelEvent', { eventId, cancelled: false });
  expect(await partOf(eventId, ida)).toMatchObject({ counted: true, load: 240 });
});

test('an edit unmarks those it uninvites, but not an athlete who has left the team since', async () => {
  const kit = await server.signUp('Kit');
  await joinTeam(kit, seniors);
  const eventId = await createEvent(coach, practice(YESTERDAY));
  await markAll(coach, eventId, [ida, mia, kit]);
  await kit.call('leaveTeam', { teamId: seniors.id });
  await coach.call('editEvent', { eventId, details: eventDetails({ date: YESTERDAY, teamIds: [juniors.id] }) });

  expect((await db.require('attendanceSheets', eventId)).marks).toEqual({ [ida.id]: 'present', [kit.id]: 'present' });
  expect(await partOf(eventId, mia)).toMatchObject({ load: 0 });
  expect(await partOf(eventId, kit)).toMatchObject({ load: 540 });
});

test('no load lands in the future, and nobody rates or outlasts an event that is not over', async () => {
  const upcoming = await createEvent(coach, practice(TOMORROW));
  await refused(markAll(coach, upcoming, [ida], 'late'), 'attendanceTooEarly');
  await markAll(coach, upcoming, [ida], 'excused');

  const eventId = await createEvent(coach, practice(TODAY));
  await markAll(coach, eventId, [ida]);
  await refused(ida.call('rateEvent', { eventId, rpe: 5 }), 'eventNotOver');
  await refused(coach.call('editEvent', { eventId, details: practice(TOMORROW) }), 'attendanceTaken');
  const marks = [{ userId: ida.id, attendance: 'present' as const, minutes: 91 }];
  await refused(coach.call('markAttendance', { eventId, marks }), 'minutesOverDuration');
});

test('only coaches of an event’s teams run it, each for her own athletes', async () => {
  const [assistant, stranger] = [await server.signUp('Assistant'), await server.signUp('Stranger', { role: 'coach' })];
  await addCoach(coach, juniors, assistant);
  const details = eventDetails({ date: YESTERDAY, teamIds: [seniors.id, juniors.id] });
  const eventId = await createEvent(coach, details);

  for (const person of [ida, stranger]) {
    await refused(createEvent(person, details), 'notAllowed');
    await refused(createEvent(person, { date: TODAY, inviteeIds: [mia.id] }), 'notAllowed');
    await refused(person.call('editEvent', { eventId, details }), 'notAllowed');
    await refused(person.call('cancelEvent', { eventId }), 'notAllowed');
    await refused(markAll(person, eventId, [ida]), 'notAllowed');
  }
  await refused(stranger.call('rateEvent', { eventId, rpe: 5 }), 'notAllowed');
  await refused(markAll(assistant, eventId, [mia]), 'notInvited');

  await markAll(assistant, eventId, [ida]);
  expect(await db.get('attendanceSheets', eventId)).toMatchObject({ completeTeamIds: [juniors.id] });
  await markAll(coach, eventId, [mia], 'absent');
  expect(await db.get('attendanceSheets', eventId)).toMatchObject({
    marks: { [ida.id]: 'present', [mia.id]: 'absent' },
    completeTeamIds: [seniors.id, juniors.id],
  });
});

test('an event for single athletes can be read and marked by its creator', async () => {
  const eventId = await createEvent(coach, { date: YESTERDAY, inviteeIds: [mia.id] });
  await markAll(coach, eventId, [mia]);

  expect(await db.get('events', eventId)).toMatchObject({ teamIds: [], inviteeIds: [mia.id, coach.id] });
  expect(await db.get('attendanceSheets', eventId)).toMatchObject({ teamIds: [seniors.id] });
  await refused(markAll(coach, eventId, [ida]), 'notInvited');
});

test('an athlete invited through two teams is expected once, and not where she declined or it is cancelled', async () => {
  const joint = await createEvent(coach, {
    date: '2028-02-01',
    teamIds: [seniors.id, juniors.id],
    inviteeIds: [ida.id],
  });
  const declined = await createEvent(coach, practice('2028-02-02'));
  await reply(declined, ida, 'no');
  await reply(declined, mia, 'maybe');
  await coach.call('cancelEvent', { eventId: await createEvent(coach, practice('2028-02-03')) });
  await createEvent(coach, practice('2028-02-04'));

  const planned = await plannedEvents(db, [ida.id, mia.id, coach.id], '2028-02-01', '2028-02-03');
  expect([ida, mia, coach].map(({ id }) => planned.get(id)?.map((event) => event.id))).toEqual([
    [joint],
    [joint, declined],
    [],
  ]);
});

test('attendance is present or late out of the marks made, without cancelled events', async () => {
  const team = await createTeam(coach, 'Beach', [ida, mia]);
  const held = () => createEvent(coach, { date: YESTERDAY, teamIds: [team.id, juniors.id] });
  for (const mark of ['present', 'late', 'present', 'excused', 'absent', 'unset'] as const) {
    await markAll(coach, await held(), [ida], mark);
  }
  const calledOff = await held();
  await markAll(coach, calledOff, [ida, mia], 'absent');
  await coach.call('cancelEvent', { eventId: calledOff });
  await markAll(coach, await held(), [mia]);

  const sheets = await db.list('attendanceSheets', { where: [['teamIds', 'array-contains', team.id]] });
  expect(tallyAttendance(sheets, [ida.id])).toEqual({ present: 2, late: 1, excused: 1, absent: 1, share: 3 / 5 });
  expect(tallyAttendance(sheets, [ida.id, mia.id]).share).toBe(4 / 6);
  expect(tallyAttendance(sheets, [coach.id]).share).toBeNull();
});

test('erasing a user removes her invitations, answers, marks and ratings, and leaves the event', async () => {
  const kit = await server.signUp('Kit');
  await joinTeam(kit, juniors);
  const eventId = await createEvent(coach, { ...practice(YESTERDAY), inviteeIds: [kit.id] });
  await reply(eventId, kit, 'yes');
  await markAll(coach, eventId, [ida]);
  await coach.call('markAttendance', { eventId, marks: [{ userId: kit.id, attendance: 'late', minutes: 30 }] });

  await events.erase(kit.id, { ...server.backend.services, now: server.now() });

  const left = JSON.stringify([
    await db.require('events', eventId),
    await db.require('attendanceSheets', eventId),
    await db.list('participations', { parentId: eventId }),
    await db.list('rsvps', { parentId: eventId }),
  ]);
  expect(left).not.toContain(kit.id);
  expect(left).toContain(ida.id);
});
