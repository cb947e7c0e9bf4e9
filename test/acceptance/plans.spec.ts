import type { Locator, Page } from '@playwright/test';
import { createTeam } from '../emulator/club';
import type { LocalServer, Person } from '../emulator/localServer';
import { kg, percent, planItem, savePlan, sets } from '../emulator/plans';
import { expect, test } from './fixtures';
import { button, cutOffServer, figure, input, tab, text } from './steps';

const LIFTS = ['Back squat', 'Romanian deadlift', 'Hang power clean', 'Bench press', 'Barbell row', 'Hip thrust'];

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const rows = (page: Page) => button(page, /^Options for /);
const plansOf = (server: LocalServer, { id }: Person) => server.db.list('plans', { where: [['ownerId', '==', id]] });

async function chooseFromMenu(page: Page, owner: string, action: string) {
  await button(page, `Actions for ${owner}`).click();
  await button(page.getByRole('dialog'), action).click();
}

/** A list that is still measuring its rows ignores a drag, so the whole gesture is tried until it takes. */
async function dragAbove(page: Page, exerciseId: string, otherId: string) {
  const handle = (id: string) => page.getByTestId(`handle-${id}`);
  const place = (id: string) => handle(id).evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);

  await expect(async () => {
    await page.mouse.up();
    await handle(exerciseId).hover();
    const { x, y } = await place(otherId);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 20 });
    await expect
      .poll(async () => (await place(otherId)).top > (await place(exerciseId)).bottom, { timeout: 5000 })
      .toBe(true);
  }).toPass({ timeout: 45_000 });
  await page.mouse.up();
}

test('six exercises at 3 × 5 @ 60 kg take at most 15 taps from Home, and assigning them at most 5 more', async ({
  server,
  openPhone,
}) => {
  const [coach, athlete] = await Promise.all([
    server.signUp('Cora Lind', { role: 'coach' }),
    server.signUp('Ida Berg'),
  ]);
  await createTeam(coach, 'First team', [athlete]);
  const page = await openPhone(coach);
  let taps = 0;
  async function tap(target: Locator, typed = '') {
    taps++;
    await target.tap();
    if (typed) await target.fill(typed);
  }

  await tap(tab(page, 'Training'));
  await tap(button(page, 'Create a plan'));
  await tap(input(page, 'Plan name'), 'Autumn strength');
  await tap(button(page, 'Add exercises'));
  for (const name of LIFTS) await tap(checkbox(page, name));
  await tap(button(page, 'Add 6 exercises'));
  await tap(input(page, 'Reps, Back squat'), '5');
  await tap(input(page, 'Weight, Back squat'), '60');
  await tap(button(page, 'Save plan'));

  const items = LIFTS.map((name) => ({ exercise: { name }, sets: sets(3, 5, kg(60)) }));
  await expect.poll(() => plansOf(server, coach)).toMatchObject([{ name: 'Autumn strength', items }]);
  expect(taps).toBeLessThanOrEqual(15);

  taps = 0;
  await tap(button(page, 'Assign'));
  await tap(button(page, 'Next'));
  await tap(button(page, 'Next'));
  await tap(button(page, 'Assign to 1 athlete'));

  await expect
    .poll(() => server.db.list('assignments', { where: [['athleteId', '==', athlete.id]] }))
    .toMatchObject([{ workout: { name: 'Autumn strength', items } }]);
  expect(taps).toBeLessThanOrEqual(5);
});

test('case 1: the builder reads a weight key by key, and its draft outlives a restart with no server', async ({
  server,
  openPhone,
}) => {
  const athlete = await server.signUp('Ida Berg');
  const page = await openPhone(athlete);
  await tab(page, 'Training').click();
  await button(page, 'Create a plan').click();
  await input(page, 'Plan name').fill('Basement');
  await button(page, 'Add exercises').click();
  for (const name of LIFTS.slice(0, 3)) await checkbox(page, name).click();
  await button(page, 'Add 3 exercises').click();

  await input(page, 'Weight, Hang power clean').pressSequentially('6,2,5');
  await input(page, 'Weight, Romanian deadlift').pressSequentially('62.5');
  await input(page, 'Weight, Back squat').pressSequentially('62,5');
  await expect(input(page, 'Weight, Hang power clean')).toHaveValue('6,2,5');
  await expect(text(page, 'Weight: Enter a number')).toBeVisible();

  const reconnect = await cutOffServer(page);
  await page.goto('/training');
  await button(page, /^Basement/).click();
  await button(page, 'Save plan').click();
  await expect(text(page, 'Check the targets and options of Hang power clean.')).toBeVisible();

  await input(page, 'Weight, Hang power clean').fill('40');
  await button(page, 'Save plan').click();
  await expect(text(page, '3 × 8 @ 62.5 kg')).toHaveCount(2);

  await reconnect();
  await page.reload();
  const items = [62.5, 62.5, 40].map((weight) => ({ sets: sets(3, 8, kg(weight)) }));
  await expect.poll(() => plansOf(server, athlete)).toMatchObject([{ items }]);
});

test('a workout is reordered and grown into a four-week block of two days', async ({ server, openPhone }) => {
  const coach = await server.signUp('Cora Lind', { role: 'coach' });
  const items = [
    planItem(),
    planItem('plank', { sets: sets(3, { seconds: 30 }) }),
    planItem('pull-up', { sets: sets(3, 6) }),
  ];
  const planId = await savePlan(coach, { items });
  const page = await openPhone(coach);
  await page.goto(`/plan-builder/${planId}`);

  await dragAbove(page, 'pull-up', 'back-squat');
  await expect(rows(page)).toHaveText([/^Pull-up/, /^Back squat/, /^Plank/]);

  await chooseFromMenu(page, 'Back squat', 'Move up');
  await chooseFromMenu(page, 'Plank', 'Superset with the one above');
  await chooseFromMenu(page, 'Pull-up', 'Remove');
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/^Back squat/, /^A1Pull-up/, /^A2Plank/]);

  await button(page, 'Use % of max instead of kg for Back squat').click();
  await button(page, 'Options for Pull-up').click();
  await checkbox(page, 'Rep range').click();
  await input(page.getByRole('dialog'), 'Most reps, Pull-up').fill('8');
  await button(page, 'Done').click();
  await chooseFromMenu(page, 'Workout', 'Duplicate day');

  await button(page, /^Weeks and progression/).click();
  for (let week = 2; week <= 4; week++) await button(page, 'One week more').click();
  await page.getByRole('switch', { name: 'Heavier every week' }).click();
  await checkbox(page, '4').click();
  await expect(page.getByRole('group', { name: 'Back squat' })).toHaveText(/70%.*72.5%.*75%.*2 × 5 @ 75% · lighter/);
  await button(page, 'Done').click();
  await button(page, 'Save plan').click();

  const day = [
    { sets: sets(3, 5, percent(70)), weeklyStep: { unit: 'percent', amount: 2.5 } },
    { sets: sets(3, { reps: 6, repsMax: 8 }), superset: expect.any(String) },
    { exercise: { id: 'plank' }, superset: expect.any(String) },
  ];
  await expect
    .poll(() => plansOf(server, coach))
    .toMatchObject([{ weeks: 4, lighterWeeks: [4], items: [...day, ...day] }]);
  await expect(figure(page, 'Days a week', '2')).toBeVisible();
});

test('a starter takes an exercise made from the search text, follows its renaming, and is copied and archived', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.signUp('Ida Berg'));
  await tab(page, 'Training').click();
  await button(page, /Youth foundations/).click();
  await button(page, 'Use this plan').click();
  await button(page, 'Edit plan').click();
  await button(page, 'Add exercises').click();
  await input(page, 'Search exercises').fill('Net tuch');
  await button(page, 'Create “Net tuch”').click();
  await button(page, 'Save exercise').click();
  await button(page, 'Add 1 exercise').waitFor();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Add 1 exercise').click();
  await button(page, 'Save plan').click();
  await expect(button(page, 'Schedule')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Exercises').click();
  await button(page, 'Edit Net tuch').click();
  await input(page, 'Name').fill('pushups');
  await button(page, 'Save exercise').click();
  await expect(text(page, 'Push-up is already in the library')).toBeVisible();
  await input(page, 'Name').fill('Net touch');
  await button(page, 'Save exercise').click();
  await button(page, 'Edit Net touch').click();
  await button(page, 'Archive exercise').click();
  await input(page, 'Search exercises').fill('net');
  await expect(button(page, 'Restore Net touch')).toBeVisible();

  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Youth foundations', 'Duplicate');
  await expect(text(page, 'Net touch')).toBeVisible();
  await chooseFromMenu(page, 'Youth foundations (copy)', 'Archive');
  await button(page, 'Back').click();
  await expect(button(page, /^Youth foundations/)).toHaveCount(1);
  await button(page, 'Show archived').click();
  await chooseFromMenu(page, 'Youth foundations (copy)', 'Restore');
  await button(page, 'Show current').click();
  await expect(button(page, /^Youth foundations/)).toHaveCount(2);
});
