import { expect, test } from 'vitest';
import { assignments } from '@fifthset/backend/src/training/assignments';
import { builtInExercise, type LoggedSet } from '@fifthset/domain';
import { joinTeam } from '../../emulator/club';
import { savePlan } from '../../emulator/plans';
import { logSession } from '../../emulator/sessions';
import { refusal, scene } from './scene';

const TRAINED = { date: '2027-08-09', rpe: 7, durationMin: 40 };
const squat = builtInExercise('back-squat');

test('status follows skips and sessions, however late, often or out of order the changes arrive', async () => {
  const { server, coach, ida, mia, assign, nth } = await scene();
  await assign();
  const { id: assignmentId, workout } = await nth(ida, 0);
  const ticks = workout.items.flatMap(({ id, exercise, sets }) =>
    sets.map((_, setIndex): LoggedSet => ({
      itemId: id,
      exerciseId: exercise.id,
      setIndex,
      reps: 5,
      warmUp: false,
      done: true,
      doneAt: null,
    })),
  );
  const session = { ...TRAINED, assignmentId, items: workout.items };
  const heard = await server.takeChanges();
  async function afterReplay() {
    heard.unshift(...(await server.takeChanges()).filter(({ name }) => name === 'sessions'));
    await Promise.all(heard.map(server.react));
    return nth(ida, 0);
  }

  await logSession(mia, session);
  expect(await afterReplay()).toMatchObject({ status: 'open' });

  const skip = { assignmentId, reason: 'Sore knee' };
  await expect(coach.call('skipAssignment', skip)).rejects.toMatchObject(refusal('notAllowed'));
  await ida.call('skipAssignment', skip);
  expect(await nth(ida, 0)).toMatchObject({ status: 'skipped' });
  expect(await server.db.get('skips', assignmentId)).toMatchObject({ reason: 'Sore knee' });

  const id = await logSession(ida, { ...session, sets: ticks.slice(0, 2) });
  expect(await afterReplay()).toMatchObject({ status: 'done', result: { sessionId: id, partly: true } });
  await expect(ida.call('skipAssignment', skip)).rejects.toMatchObject(refusal('alreadyDone'));

  await logSession(ida, { ...session, id, sets: ticks });
  expect(await afterReplay()).toMatchObject({ result: { partly: false } });

  await ida.save({ collection: 'sessions', deleteId: id });
  expect(await afterReplay()).toMatchObject({ status: 'skipped', result: null });

  await ida.call('undoSkip', { assignmentId });
  expect(await afterReplay()).toMatchObject({ status: 'open' });
});

test('case 10: a workout counts though its plan was deleted, or it was withdrawn, while it ran', async () => {
  const { server, coach, ida, mia, planId, assign, nth, of } = await scene();
  const { batchId } = await assign();
  const [hers, withdrawn] = [await nth(ida, 0), await nth(mia, 0)];

  await coach.save({ collection: 'plans', deleteId: planId });
  await coach.call('withdrawPlan', { batchId, athleteId: mia.id });
  await logSession(ida, { ...TRAINED, planId, assignmentId: hers.id });
  await logSession(mia, { ...TRAINED, planId, assignmentId: withdrawn.id });
  await server.settle();

  expect(await nth(ida, 0)).toMatchObject({ status: 'done', workout: hers.workout });
  expect(await of(mia)).toEqual([]);
  expect(await server.db.list('dailyLoad', { where: [['date', '==', TRAINED.date]] })).toMatchObject([
    { load: 280 },
    { load: 280 },
  ]);
});

test('a workout finished between leaving and rejoining comes back as done', async () => {
  const { server, ida, team, planId, assign, nth } = await scene(1);
  await assign();
  const assignmentId = (await nth(ida, 0)).id;
  await ida.call('leaveTeam', { teamId: team.id });
  await server.settle();
  await logSession(ida, { ...TRAINED, planId, assignmentId });
  await server.settle();

  await joinTeam(ida, team);
  await server.settle();
  expect(await nth(ida, 0)).toMatchObject({ id: assignmentId, status: 'done' });
});

test('a workout missed for two weeks lapses, and a move brings it back', async () => {
  const { server, coach, ida, assign, goTo, of, nth } = await scene(1);
  await assign();
  await assign({ planId: await savePlan(coach), schedule: { kind: 'due', dueDate: null } });
  const lapsed = async () => (await of(ida)).filter((assignment) => assignment.lapsed).map(({ dueDate }) => dueDate);

  goTo('2027-08-26');
  await server.sweep();
  expect(await lapsed()).toEqual(['2027-08-09']);

  await coach.call('moveAssignment', { assignmentId: (await nth(ida, 0)).id, dueDate: '2027-08-27', everyone: false });
  expect(await lapsed()).toEqual([]);
});

test('working maxes are set by the athlete or her coach, and changes made at once all hold', async () => {
  const { server, coach, ida, mia } = await scene();
  const set = (by: typeof ida, exercise: typeof squat, kg: number | null) =>
    by.call('setWorkingMaxes', { changes: [{ athleteId: ida.id, exercise, kg }] });
  const stored = async () => (await server.db.require('workingMaxes', ida.id)).byExercise;

  await Promise.all([set(coach, squat, 62.5), set(ida, builtInExercise('split-squat'), 30)]);
  expect(await stored()).toMatchObject({
    'back-squat': { kg: 62.5, date: '2027-08-09', setBy: 'coach' },
    'split-squat': { kg: 30, setBy: 'athlete' },
  });

  await expect(set(mia, squat, 100)).rejects.toMatchObject(refusal('notAllowed'));
  await expect(set(coach, squat, 501)).rejects.toMatchObject(refusal('invalidInput'));
  await set(coach, squat, null);
  expect(Object.keys(await stored())).toEqual(['split-squat']);
});

test('erasing an athlete leaves no trace of her, and erasing the coach leaves the team its workouts', async () => {
  const { server, coach, ida, mia, assign, request, nth, of } = await scene();
  await assign();
  await assign({ target: { athleteIds: [ida.id] } });
  await ida.call('assignPlan', request({ planId: await savePlan(ida), target: { athleteIds: [ida.id] } }));
  await ida.call('skipAssignment', { assignmentId: (await nth(ida, 0)).id, reason: 'Ill' });
  await ida.call('setWorkingMaxes', { changes: [{ athleteId: ida.id, exercise: squat, kg: 60 }] });
  await coach.call('withdrawAssignment', { assignmentId: (await nth(ida, 10)).id, everyone: false });

  for (const { id } of [ida, ida, coach]) {
    await server.db.write((writer) => writer.delete('loadSummaries', id));
    await assignments.erase(id, { ...server.backend.services, now: server.now() });
  }
  await server.settle();

  const names = ['assignments', 'assignmentBatches', 'skips', 'workingMaxes'] as const;
  expect(JSON.stringify(await Promise.all(names.map((name) => server.db.list(name, {}))))).not.toContain(ida.id);
  expect(await of(mia)).toHaveLength(8);
});
