import type { Page } from '@playwright/test';
import { addDays, builtInExercise, mondayOf, randomId } from '@fifthset/domain';
import { assignTo } from '../emulator/assignments';
import { addCoach, createTeam, joinTeam } from '../emulator/club';
import type { LocalServer, Person } from '../emulator/localServer';
import { percent, planContent, planItem, savePlan, sets } from '../emulator/plans';
import { logSession } from '../emulator/sessions';
import { expect, test } from './fixtures';
import { button, cutOffServer, figure, input, text } from './steps';

const BLOCK = planContent({
  name: 'Pre-season',
  weeks: 4,
  items: [
    planItem('back-squat', { id: 'squat', sets: sets(3, 5, percent(75)) }),
    planItem('plank', { sets: sets(3, { seconds: 30 }) }),
  ],
});

const utcToday = () => new Date().toISOString().slice(0, 10);
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();
const assignmentsOf = (server: LocalServer, { id }: Person) =>
  server.db.list('assignments', { where: [['athleteId', '==', id]] });
const setMax = (athlete: Person, kg: number) =>
  athlete.call('setWorkingMaxes', {
    changes: [{ athleteId: athlete.id, exercise: builtInExercise('back-squat'), kg }],
  });

async function squad(server: LocalServer) {
  const [coach, ida, mia] = await Promise.all([
    server.signUp('Cora Lind', { role: 'coach' }),
    server.signUp('Ida Berg'),
    server.signUp('Mia Novak'),
  ]);
  return { coach, ida, mia, team: await createTeam(coach, 'U21', [ida, mia]), planId: await savePlan(coach, BLOCK) };
}

test('the preview names clashes and missing maxes, a retry doubles nothing, and an edit follows', async ({
  server,
  openPhone,
}) => {
  const { coach, ida, mia, team, planId } = await squad(server);
  const monday = addDays(mondayOf(utcToday()), 14);
  await assignTo(coach, await savePlan(coach), team, { dueDate: addDays(monday, 3) });

  const page = await openPhone(coach);
  await page.goto(`/plans/${planId}`);
  await button(page, 'Assign').click();
  await button(page, 'Next').click();
  await input(page, 'Start date').fill(monday);
  await button(page, 'Next').click();
  await expect(text(page, 'No working max for Back squat')).toHaveCount(2);

  await tick(page, 'Thu');
  await expect(figure(page, 'Workouts each', '8')).toBeVisible();
  await expect(text(page, /^Already has a workout on Thu/)).toHaveCount(2);

  await tick(page, 'Mia Novak');
  await button(page, 'Set max for Ida Berg').click();
  await input(page, 'Working max (kg)').pressSequentially('62,5');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'No working max for Back squat')).toHaveCount(0);

  // The server does the work, and its answer is lost.
  await page.route('**/fifthset-api', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Assign to 1 athlete').click();
  await button(page, 'OK').click();
  await button(page, 'Assign to 1 athlete').click();

  await expect(button(page, 'Ida Berg 0 of 8 done')).toBeVisible();

  await button(page, /^Edit/).click();
  await input(page, 'Reps, Back squat').fill('3');
  await button(page, 'Save plan').click();
  await button(page, 'Update upcoming').click();
  await button(page, 'Ida Berg 0 of 8 done').click();
  await button(page, /Week 1 of 4/)
    .first()
    .click();
  await expect(text(page, '3 × 3 @ 47.5 kg')).toBeVisible();
  expect(await assignmentsOf(server, ida)).toHaveLength(9);
  expect(await assignmentsOf(server, mia)).toHaveLength(1);
});

test('a co-coach follows the week live, raises a max, adjusts one athlete and withdraws the plan', async ({
  server,
  openPhone,
}) => {
  const { coach, ida, mia, team, planId } = await squad(server);
  const assistant = await server.signUp('Asa Holm', { role: 'coach' });
  await addCoach(coach, team, assistant);
  await setMax(ida, 62.5);
  await coach.call('assignPlan', {
    requestId: randomId(),
    planId,
    target: { teamIds: [team.id] },
    schedule: { kind: 'weekly', startDate: addDays(mondayOf(utcToday()), 7), weekdays: [2] },
  });

  const page = await openPhone(assistant, { timezoneId: 'UTC' });
  await page.goto('/review');
  await button(page, 'Next week').click();
  await expect(button(page, /: Upcoming$/)).toHaveCount(2);

  const [first] = await assignmentsOf(server, ida);
  await logSession(ida, {
    date: utcToday(),
    rpe: 7,
    durationMin: 40,
    note: 'Felt strong',
    assignmentId: first!.id,
    items: first!.workout.items,
    sets: [
      {
        itemId: 'squat',
        exerciseId: 'back-squat',
        setIndex: 0,
        weightKg: 60,
        reps: 5,
        warmUp: false,
        done: true,
        doneAt: null,
      },
    ],
  });
  await button(page, /^Ida Berg, Tuesday.*: Partly done$/).click();
  await expect(figure(page, 'RPE', '7')).toBeVisible();
  await expect(text(page, 'Felt strong')).toBeVisible();
  await expect(text(page, '60 kg × 5')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Working maxes').click();
  await button(page, 'Ida Berg, Back squat: 62.5 kg · 70 kg suggested').click();
  await button(page, 'Accept').click();
  await expect(button(page, 'Ida Berg, Back squat: 70 kg')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Mia Novak, Tuesday/).click();
  await button(page, 'Adjust Back squat').click();
  await button(page, /^Swap exercise/).click();
  await page.getByPlaceholder(/search/i).fill('push-up');
  await button(page, /^Push-up/).click();
  await page.getByRole('switch', { name: 'In all upcoming workouts' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Adjusted for Mia')).toBeVisible();
  expect((await assignmentsOf(server, mia)).map(({ workout }) => workout.items[0]?.exercise.id)).toEqual(
    Array(4).fill('push-up'),
  );

  await button(page, 'Move to another day').click();
  await input(page, 'New date').fill(addDays(first!.dueDate!, 1));
  await button(page, 'Move').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Mia Novak, Wednesday/)).toBeVisible();

  await button(page, /^Pre-season U21/).click();
  await button(page, 'Withdraw plan').click();
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Mia Novak Nothing assigned')).toBeVisible();
  await expect(button(page, /: Partly done$/)).toBeVisible();
});

test('case 5: an athlete with no max is told to choose; she skips, and her guardian reads it without the reason', async ({
  server,
  openPhone,
}) => {
  const [coach, kit, guardian] = await Promise.all([
    server.signUp('Cora Lind', { role: 'coach' }),
    server.signUp('Kit Young', { birthDate: addDays(utcToday(), -15 * 365) }),
    server.signUp('Pat Young'),
  ]);
  const team = await createTeam(coach, 'U16');
  await joinTeam(kit, team, guardian);
  await assignTo(coach, await savePlan(coach, { ...BLOCK, weeks: 1 }), team, { dueDate: addDays(utcToday(), 3) });

  const [page, parent] = await Promise.all([openPhone(kit), openPhone(guardian)]);
  await Promise.all([page.goto('/schedule'), parent.goto(`/schedule?athleteId=${kit.id}`)]);
  await button(page, /Pre-season/).click();
  await expect(text(page, /^No working max yet/)).toBeVisible();
  await setMax(kit, 90);
  await expect(text(page, '3 × 5 @ 67.5 kg')).toBeVisible();

  await button(page, 'Skip').click();
  await input(page, 'Reason').fill('left knee');
  await page.getByRole('radio', { name: 'In pain' }).click();
  await button(page, 'Skip workout').click();
  await expect(page.getByRole('status').getByText('In pain: left knee')).toBeVisible();

  await button(parent, /Skipped.*Pre-season/i).click();
  await expect(text(parent, '3 × 5 @ 75%')).toBeVisible();
  await expect(parent.getByRole('button')).toHaveCount(1);
  await expect(text(parent, /knee/)).toHaveCount(0);

  await button(page, 'Undo skip').click();
  await expect(button(page, 'Skip')).toBeVisible();
});

test('a lone athlete schedules her own plan, and opens it the next day with no server', async ({
  server,
  openPhone,
}) => {
  const ida = await server.signUp('Ida Berg');
  await setMax(ida, 62.5);
  const page = await openPhone(ida);
  await page.goto(`/plans/${await savePlan(ida, BLOCK)}/assign`);
  await button(page, 'Next').click();
  await button(page, 'Add to my schedule').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('slotId');

  await cutOffServer(page);
  await page.clock.setSystemTime(`${addDays(utcToday(), 1)}T12:00:00Z`);
  await page.goto('/schedule');
  await button(page, /Week 2 of 4/).click();
  await expect(text(page, '3 × 5 @ 47.5 kg')).toBeVisible();
  await expect(button(page, 'Start workout')).toBeEnabled();
});
