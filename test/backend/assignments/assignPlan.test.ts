import { expect, test } from 'vitest';
import { assignPlan } from '@fifthset/backend/src/training/assignments/assignPlan';
import { calls, type CallInput } from '@fifthset/domain';
import { createSubgroup, createTeam, joinTeam } from '../../emulator/club';
import type { LocalServer, Person } from '../../emulator/localServer';
import { planContent, planDay, planItem, savePlan } from '../../emulator/plans';
import { logSession } from '../../emulator/sessions';
import { refusal, scene } from './scene';

/** Runs the handler with `interrupt` around its writing of the assignments. */
async function assignInterrupted(
  server: LocalServer,
  coach: Person,
  request: CallInput<'assignPlan'>,
  interrupt: (write: (share: number) => Promise<void>) => Promise<void>,
) {
  const { db } = server;
  let pending = true;
  const createMissing: typeof db.createMissing = (name, records) => {
    if (name !== 'assignments' || !pending) return db.createMissing(name, records);
    pending = false;
    return interrupt((share) => db.createMissing(name, records.slice(0, records.length * share)));
  };

  return assignPlan(calls.assignPlan.input.parse(request), {
    ...server.backend.services,
    db: { ...db, createMissing },
    now: server.now(),
    identity: { id: coach.id, email: coach.email, emailVerified: true, signedInAt: 0 },
    caller: await db.require('users', coach.id),
    access: await db.require('access', coach.id),
  });
}

test('4 weeks on Monday and Thursday give 14 athletes 112 assignments, also sent twice at once or after a crash', async () => {
  const { server, coach, ida, request, daysOf } = await scene(14);
  const count = async ({ requestId }: { requestId: string }) =>
    (await server.db.pick('assignments', [], { where: [['batchId', '==', `${coach.id}_${requestId}`]] })).length;

  const doubled = request();
  const answers = await Promise.all([coach.call('assignPlan', doubled), coach.call('assignPlan', doubled)]);
  expect(answers).toMatchObject([{ assignments: 112 }, { assignments: 112 }]);
  expect(await count(doubled)).toBe(112);
  expect(await daysOf(ida)).toEqual(['08-09', '08-12', '08-16', '08-19', '08-23', '08-26', '08-30', '09-02']);

  const [retried, abandoned] = [request(), request()];
  for (const crashing of [retried, abandoned]) {
    const crash = assignInterrupted(server, coach, crashing, async (write) => {
      await write(0.5);
      throw new Error('Crashed');
    });
    await expect(crash).rejects.toThrow('Crashed');
    expect(await count(crashing)).toBe(56);
  }
  await coach.call('assignPlan', retried);
  expect(await count(retried)).toBe(112);

  await server.settle();
  expect(await Promise.all([doubled, retried, abandoned].map(count))).toEqual([112, 112, 112]);
});

test('a retry reopens nothing and brings back nothing, and a different request under its id is refused', async () => {
  const { server, coach, ida, request, of, nth } = await scene(1);
  const sent = request();
  await coach.call('assignPlan', sent);
  await logSession(ida, { date: '2027-08-09', rpe: 7, durationMin: 40, assignmentId: (await nth(ida, 0)).id });
  await coach.call('withdrawAssignment', { assignmentId: (await nth(ida, 1)).id, everyone: false });
  await server.settle();

  await coach.call('assignPlan', sent);
  expect((await of(ida)).map(({ status }) => status)).toEqual(['done', ...Array(6).fill('open')]);
  await expect(coach.call('assignPlan', { ...sent, schedule: { kind: 'due', dueDate: null } })).rejects.toMatchObject(
    refusal('alreadyAssigned'),
  );
});

test('an athlete reached four ways gets it once, for both teams, and one left out gets nothing', async () => {
  const { server, coach, ida, mia, team, assign, all } = await scene();
  const second = await createTeam(coach, 'Seniors', [ida]);
  const middles = await createSubgroup(coach, team, 'Middles', [ida, mia]);

  await assign({ target: { teamIds: [team.id, second.id, middles.id], athleteIds: [ida.id], leftOutIds: [mia.id] } });
  await server.settle();

  const assignments = await all();
  expect(assignments.map(({ athleteId }) => athleteId)).toEqual(Array(8).fill(ida.id));
  expect(assignments[0]?.teamIds.sort()).toEqual([team.id, second.id].sort());
});

test('a late joiner gets what is ahead of the team’s plans only, and a leaver loses only what is ahead', async () => {
  const { server, ida, mia, team, assign, goTo, daysOf } = await scene();
  await assign();
  await assign({ target: { athleteIds: [mia.id] } });

  goTo('2027-08-26');
  const [minor, guardian] = await Promise.all([
    server.signUp('Kit', { birthDate: '2012-01-01' }),
    server.signUp('Pat'),
  ]);
  await joinTeam(minor, team);
  await server.settle();
  expect(await daysOf(minor)).toEqual([]);

  await joinTeam(minor, team, guardian);
  await ida.call('leaveTeam', { teamId: team.id });
  await server.settle();
  expect(await daysOf(minor)).toEqual(['08-26', '08-30', '09-02']);
  expect(await daysOf(ida)).toEqual(['08-09', '08-12', '08-16', '08-19', '08-23']);
});

test('a deleted team takes its upcoming workouts along, except from those whom another team still reaches', async () => {
  const { server, coach, ida, mia, team, assign, of, nth } = await scene();
  const second = await createTeam(coach, 'Seniors', [ida]);
  await assign({ target: { teamIds: [team.id, second.id] } });
  await server.takeChanges();

  await coach.call('deleteTeam', { teamId: team.id });
  await server.settle();
  await coach.call('withdrawAssignment', { assignmentId: (await nth(ida, 0)).id, everyone: true });

  expect(await of(mia)).toEqual([]);
  expect((await of(ida)).map(({ teamIds }) => teamIds)).toEqual(Array(7).fill([second.id]));
});

test('a join and a leave that overtake a slow assignment both hold', async () => {
  const { server, coach, ida, team, request, of } = await scene(1);
  const joiner = await server.signUp('Jo');

  await assignInterrupted(server, coach, request(), async (write) => {
    await joinTeam(joiner, team);
    await ida.call('leaveTeam', { teamId: team.id });
    await Promise.all((await server.takeChanges()).filter(({ name }) => name === 'memberships').map(server.react));
    await write(1);
  });
  expect(await of(ida)).toEqual([]);
  expect(await of(joiner)).toHaveLength(8);
});

test('an athlete schedules her own plan for herself and nobody else, and her coach has no say in it', async () => {
  const { coach, ida, mia, team, request, nth, of } = await scene();
  const planId = await savePlan(ida);
  const { batchId } = await ida.call('assignPlan', request({ planId, target: { athleteIds: [ida.id] } }));
  const move = { assignmentId: (await nth(ida, 0)).id, dueDate: '2027-08-10', everyone: false };
  await ida.call('moveAssignment', move);
  expect(await of(ida)).toMatchObject([{ dueDate: '2027-08-10', teamIds: [] }, { dueDate: '2027-08-12' }]);

  for (const attempt of [
    () => ida.call('assignPlan', request({ planId, target: { teamIds: [team.id] } })),
    () => ida.call('assignPlan', request({ planId, target: { athleteIds: [mia.id] } })),
    () => coach.call('assignPlan', request({ planId })),
    () => coach.call('moveAssignment', move),
    () => coach.call('withdrawPlan', { batchId }),
    () => coach.call('withdrawPlan', { batchId, athleteId: ida.id }),
    () => mia.call('busyDays', { athleteIds: [ida.id] }),
  ]) {
    await expect(attempt()).rejects.toMatchObject(refusal('notAllowed'));
  }
  expect(await coach.call('busyDays', { athleteIds: [ida.id, mia.id] })).toEqual({
    [ida.id]: ['2027-08-10', '2027-08-12'],
  });
});

test('what can’t be trained or scheduled is refused before anything is stored', async () => {
  const { server, coach, assign } = await scene(1);
  const emptyDay = await savePlan(coach, { days: [planDay(), planDay('empty')], items: [planItem()] });
  const crowded = await savePlan(coach, planContent({ items: Array.from({ length: 41 }, () => planItem()) }));

  for (const [details, code] of [
    [{ planId: emptyDay }, 'planNotAssignable'],
    [{ planId: crowded }, 'planNotAssignable'],
    [{ planId: `${coach.id}_gone` }, 'notFound'],
    [{ target: {} }, 'nobodyToAssign'],
    [{ schedule: { kind: 'weekly', startDate: '2027-08-09', weekdays: [1] } }, 'tooFewWeekdays'],
  ] as [Partial<CallInput<'assignPlan'>>, string][]) {
    await expect(assign(details)).rejects.toMatchObject(refusal(code));
  }
  expect(await server.db.list('assignmentBatches', {})).toEqual([]);
});
