import { dayInZone } from '@fifthset/backend/src/server/zones';
import { addDays, builtInExercise, newOwnedId, randomId } from '@fifthset/domain';
import { assignTo } from '../../emulator/assignments';
import { addCoach, createSubgroup, createTeam, joinTeam, linkGuardian } from '../../emulator/club';
import { createEvent, markAll } from '../../emulator/events';
import type { LocalServer, Person } from '../../emulator/localServer';
import { savePlan } from '../../emulator/plans';
import { logSession, performed } from '../../emulator/sessions';
import { peopleOf } from '../teams/people';

export const SQUAT = builtInExercise('back-squat');

/** Everything that a person keeps for herself, with enough load to alert her coaches. */
async function train(person: Person, today: string, assignmentId?: string) {
  const [ownerId, athleteId, date] = [person.id, person.id, today];
  const id = newOwnedId(person.id);
  const ratings = { recovery: 5, performance: 5, emotional: 5, sleep: 5 };
  const pain = { region: 'knee_left', side: 'front', intensity: 4, kind: 'dull' } as const;
  const timing = { prepSec: 10, workSec: 20, restSec: 10, rounds: 8, sets: 1, setRestSec: 0 };
  const lifts = performed([SQUAT, [{ weightKg: 60, reps: 5 }]]);

  await Promise.all([
    logSession(person, { date: addDays(today, -25), rpe: 2, durationMin: 30 }),
    logSession(person, { date, rpe: 9, durationMin: 90, assignmentId, ...lifts }),
    person.save({
      collection: 'wellness',
      record: { id: `${athleteId}_${date}`, athleteId, date, note: '', ...ratings },
    }),
    person.save({ collection: 'painEntries', record: { id, athleteId, date, note: '', ...pain } }),
    person.save({ collection: 'exercises', record: { ...SQUAT, id, ownerId, cue: '', archived: false } }),
    person.save({ collection: 'tabataTemplates', record: { id, ownerId, name: 'Finisher', ...timing } }),
    person.call('setWorkingMaxes', { changes: [{ athleteId, exercise: SQUAT, kg: 80 }] }),
    person.call('assignPlan', {
      requestId: randomId(),
      planId: await savePlan(person),
      target: { athleteIds: [athleteId] },
      schedule: { kind: 'due', dueDate: null },
    }),
  ]);
}

/** A club in which everyone has used every feature that is open to them. */
export async function busyClub(server: LocalServer) {
  const { db } = server;
  const { newCoach, newAdult, newMinor } = peopleOf(server);
  const now = server.now();
  const today = dayInZone(now, 'UTC');
  const people = await Promise.all([
    newCoach(),
    newCoach('Jonas Weber'),
    newAdult(),
    newMinor(),
    newAdult('Petra Novak'),
  ]);
  const [coach, coCoach, adult, minor, guardian] = people;

  const { id: clubId } = await coach.call('createClub', { name: 'Harbour VC' });
  const team = await createTeam(coach, 'First Team', [adult], clubId);
  const teamId = team.id;
  const beach = await createTeam(coach, 'Beach', [adult]);
  await addCoach(coach, team, coCoach);
  await joinTeam(minor, team, guardian);
  const { id: subgroupId } = await createSubgroup(coach, team, 'Setters', [minor]);
  const linkId = await linkGuardian(minor, guardian);
  await minor.call('shareHealth', { linkId, shared: true });

  const planId = await savePlan(coach);
  async function assign(to: { id: string }, athlete: Person) {
    const { batchId } = await assignTo(coach, planId, to, { dueDate: today });
    const [found] = await db.list('assignments', {
      where: [
        ['batchId', '==', batchId],
        ['athleteId', '==', athlete.id],
      ],
    });
    return { batchId, assignmentId: found!.id };
  }
  const { batchId, assignmentId } = await assign(team, minor);
  await minor.call('skipAssignment', { assignmentId, reason: 'Exams' });
  await train(minor, today, (await assign(team, minor)).assignmentId);
  await train(adult, today, (await assign(beach, adult)).assignmentId);
  await train(coach, today);

  const eventId = await createEvent(coach, { date: addDays(today, -2), teamIds: [subgroupId], inviteeIds: [minor.id] });
  await markAll(coach, eventId, [minor]);
  await minor.call('rateEvent', { eventId, rpe: 7 });
  await markAll(coach, await createEvent(coach, { date: addDays(today, -3), teamIds: [beach.id] }), [adult]);

  const group = { requestId: randomId(), teamId, title: 'Car pool', userIds: [minor.id, coCoach.id] };
  const { conversationId: groupChatId } = await coach.call('createGroupChat', group);
  await coach.call('openDirectChat', { userId: minor.id });
  const { conversationId } = await coach.call('openTeamChat', { teamId });

  const postOf = ({ id }: Person) => `${id}_post`;
  await db.write((writer) => {
    writer.set('rsvps', [eventId, minor.id], { eventId, userId: minor.id, answer: 'yes' });
    for (const { id: senderId } of people) {
      const sent = { conversationId, senderId, sentAt: now, deleted: false, durationSec: null };
      writer.set('messages', [conversationId, randomId()], { ...sent, kind: 'text', text: 'Hello', mediaKey: null });
      writer.set('messages', [conversationId, randomId()], {
        ...sent,
        kind: 'photo',
        text: null,
        mediaKey: `${senderId}_photo`,
      });
      writer.set('reads', [senderId, conversationId], { readUpTo: now });
    }
    for (const person of [coach, coCoach, adult, minor]) {
      const [id, userId, onId] = [postOf(person), person.id, postOf(coCoach)];
      const authored = { teamId, authorId: userId, createdAt: now };
      writer.set('posts', id, { ...authored, text: 'We won', mediaKey: id });
      writer.set('polls', id, {
        ...authored,
        question: 'Pizza?',
        options: ['Yes', 'No'],
        multi: false,
        closesAt: null,
      });
      writer.set('comments', [onId, id], { ...authored, postId: onId, text: 'Well done' });
      writer.set('votes', [onId, userId], { pollId: onId, userId, optionIdx: [0] });
    }
  });
  await server.settle();

  const ids = {
    clubId,
    teamId,
    subgroupId,
    linkId,
    batchId,
    assignmentId,
    eventId,
    groupChatId,
    postId: postOf(coCoach),
  };
  return { coach, coCoach, adult, minor, guardian, today, beachId: beach.id, ...ids };
}
