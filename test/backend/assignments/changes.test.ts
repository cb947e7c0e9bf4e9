import { expect, test } from 'vitest';
import type { Assignment, PlanContent } from '@fifthset/domain';
import { addCoach, createTeam, joinTeam } from '../../emulator/club';
import { kg, planDay, planItem, savePlan, sets } from '../../emulator/plans';
import { logSession } from '../../emulator/sessions';
import { BLOCK, refusal, scene } from './scene';

/** Each Monday's first exercise, as `3×60`. */
function mondays(assignments: Assignment[]) {
  return assignments
    .filter(({ dayId }) => dayId === 'lower')
    .map(({ workout: { items } }) => {
      const load = items[0]?.sets[0]?.load;
      return `${items[0]?.sets.length}×${load?.kind === 'kg' && load.kg}`;
    });
}

const exercises = ({ workout }: Assignment) => workout.items.map(({ exercise }) => exercise.id).join(' ');

const HEAVIER: PlanContent = {
  ...BLOCK,
  items: BLOCK.items.map((item) => (item.id === 'heavy' ? { ...item, sets: sets(3, 5, kg(80)) } : item)),
};

test('an update reaches upcoming workouts, and leaves past, finished and individual ones', async () => {
  const { server, coach, ida, mia, planId, assign, goTo, of, nth } = await scene();
  const { batchId } = await assign();
  goTo('2027-08-15');
  await logSession(ida, { date: '2027-08-15', rpe: 7, durationMin: 40, assignmentId: (await nth(ida, 2)).id });
  await server.settle();
  const item = planItem('back-squat', { id: 'heavy', sets: sets(4, 5, kg(40)) });
  const own = { assignmentId: (await nth(mia, 2)).id, allUpcoming: true };
  expect(await coach.call('adjustAssignment', { ...own, change: { kind: 'replace', item } })).toEqual({ changed: 3 });

  await savePlan(coach, { ...HEAVIER, id: planId });
  await coach.call('updateUpcoming', { batchId });
  expect(mondays(await of(ida))).toEqual(['3×60', '3×62.5', '3×85', '2×85']);
  expect(mondays(await of(mia))).toEqual(['3×60', '4×40', '4×42.5', '2×42.5']);

  await coach.call('adjustAssignment', { ...own, change: { kind: 'reset' } });
  expect(mondays(await of(mia))).toEqual(['3×60', '3×82.5', '3×85', '2×85']);
});

test('an update follows added weeks and removed days, and refuses a day that has no weekday', async () => {
  const { coach, ida, planId, assign, goTo, daysOf } = await scene(1);
  const { batchId } = await assign();
  goTo('2027-08-20');

  const third = {
    days: [...BLOCK.days, planDay('third')],
    items: [...BLOCK.items, planItem('plank', { dayId: 'third' })],
  };
  await savePlan(coach, { ...BLOCK, ...third, id: planId });
  await expect(coach.call('updateUpcoming', { batchId })).rejects.toMatchObject(refusal('planOutgrewSchedule'));

  await savePlan(coach, {
    ...BLOCK,
    id: planId,
    weeks: 5,
    days: BLOCK.days.slice(0, 1),
    items: BLOCK.items.slice(0, 2),
  });
  await coach.call('updateUpcoming', { batchId });
  expect(await daysOf(ida)).toEqual(['08-09', '08-12', '08-16', '08-19', '08-23', '08-30', '09-06']);
});

test('a swap follows the exercise through one athlete’s upcoming workouts, and a drop can be for one', async () => {
  const { server, coach, ida, mia, assign, goTo, of, nth } = await scene();
  await assign();
  goTo('2027-08-27');
  const assignmentId = (await nth(ida, 6)).id;
  const item = planItem('split-squat', { id: 'heavy', cue: 'Just between us' });

  await coach.call('adjustAssignment', { assignmentId, change: { kind: 'replace', item }, allUpcoming: true });
  await coach.call('adjustAssignment', { assignmentId, change: { kind: 'drop', itemId: 'plank' }, allUpcoming: false });
  await server.settle();

  expect((await of(ida)).slice(5).map(exercises)).toEqual([
    'box-jump back-squat',
    'split-squat',
    'box-jump split-squat',
  ]);
  expect(JSON.stringify(await of(ida))).not.toContain(item.cue);
  expect(exercises(await nth(mia, 6))).toBe('back-squat plank');
  await expect(
    coach.call('adjustAssignment', { assignmentId, change: { kind: 'drop', itemId: 'heavy' }, allUpcoming: true }),
  ).rejects.toMatchObject(refusal('workoutWouldBeEmpty'));
});

test('a move or withdrawal for everyone holds for late joiners, and spares a date of one’s own', async () => {
  const { server, coach, ida, mia, team, assign, nth, daysOf } = await scene(2, { ...BLOCK, weeks: 1 });
  await assign();
  const move = async (who: typeof ida, dueDate: string, everyone: boolean) =>
    coach.call('moveAssignment', { assignmentId: (await nth(who, 0)).id, dueDate, everyone });

  await move(mia, '2027-08-11', false);
  await move(ida, '2027-08-10', true);
  await coach.call('withdrawAssignment', { assignmentId: (await nth(ida, 1)).id, everyone: true });
  const joiner = await server.signUp('Jo');
  await joinTeam(joiner, team);
  await server.settle();

  expect(await Promise.all([ida, mia, joiner].map(daysOf))).toEqual([['08-10'], ['08-11'], ['08-10']]);
  await expect(move(ida, '2027-08-08', false)).rejects.toMatchObject(refusal('dateHasPassed'));
});

test('a co-coach manages her own team’s part of a batch, and athletes manage none of it', async () => {
  const { server, coach, ida, team, assign, goTo, nth, of, daysOf } = await scene(1);
  const [assistant, senior] = await Promise.all([server.signUp('Asa', { role: 'coach' }), server.signUp('Sam')]);
  await addCoach(coach, team, assistant);
  const seniors = await createTeam(coach, 'Seniors', [senior]);
  const { batchId } = await assign({ target: { teamIds: [team.id, seniors.id] } });
  const move = { assignmentId: (await nth(ida, 0)).id, dueDate: '2027-08-10', everyone: false };

  await assistant.call('moveAssignment', move);
  await expect(assistant.call('moveAssignment', { ...move, everyone: true })).rejects.toMatchObject(
    refusal('sharedWithOtherTeams'),
  );
  for (const attempt of [
    async () => assistant.call('moveAssignment', { ...move, assignmentId: (await nth(senior, 0)).id }),
    () => assistant.call('withdrawPlan', { batchId, athleteId: senior.id }),
    () => assistant.call('updateUpcoming', { batchId }),
    () => ida.call('moveAssignment', move),
    () => ida.call('withdrawAssignment', move),
    () => ida.call('adjustAssignment', { ...move, change: { kind: 'reset' }, allUpcoming: false }),
    () => ida.call('withdrawPlan', { batchId }),
    () => ida.call('withdrawPlan', { batchId, athleteId: ida.id }),
  ]) {
    await expect(attempt()).rejects.toMatchObject(refusal('notAllowed'));
  }

  goTo('2027-08-12');
  await assistant.call('withdrawPlan', { batchId });
  expect(await daysOf(ida)).toEqual(['08-10']);
  expect(await of(senior)).toHaveLength(8);

  await coach.call('withdrawPlan', { batchId, athleteId: senior.id });
  expect(await daysOf(senior)).toEqual(['08-09']);
});
