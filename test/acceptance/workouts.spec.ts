import type { Page } from '@playwright/test';
import { addDays, MINUTE_MS, SECOND_MS, type PlanContent } from '@fifthset/domain';
import { assignTo } from '../emulator/assignments';
import { createTeam } from '../emulator/club';
import { createEvent } from '../emulator/events';
import type { LocalServer, Person } from '../emulator/localServer';
import { kg, planItem, savePlan, sets } from '../emulator/plans';
import { expect, test } from './fixtures';
import { button, cutOffServer, figure, input, signIn, tab, text } from './steps';
import { addExercise, finishWorkout, rateAndSave, setValue, tick } from './workoutSteps';

const SQUAT = 'Back squat';
const WAITING = 'Saved on this device, waiting to sync';
const YESTERDAY = addDays(new Date().toISOString().slice(0, 10), -1);

/** Unless told otherwise, Ida has back squat 3 × 5 at 60 kg to do on any day. */
async function assigned(server: LocalServer, plan: Partial<PlanContent> = {}, dueDate?: string) {
  const [coach, athlete] = await Promise.all([
    server.signUp('Carla Roth', { role: 'coach' }),
    server.signUp('Ida Berg'),
  ]);
  const team = await createTeam(coach, 'First team', [athlete]);
  const planId = await savePlan(coach, { name: 'Lower', ...plan });
  const { batchId } = await assignTo(coach, planId, team, { dueDate });
  return { coach, athlete, team, planId, batchId };
}

const storedFor = (server: LocalServer, name: 'sessions' | 'assignments', { id }: Person) =>
  server.db.list(name, { where: [['athleteId', '==', id]] });

const deviceStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('check 04: 40 minutes at RPE 7 are 280 on the coach’s open board; case 11: a correction follows it', async ({
  server,
  openPhone,
}) => {
  const startedAt = Date.now() - 40 * MINUTE_MS;
  const date = new Date(startedAt).toISOString().slice(0, 10);
  const { coach, athlete } = await assigned(server, {}, date);
  const [board, page] = await Promise.all([openPhone(coach), openPhone(athlete)]);
  await tab(board, 'Load').click();
  const row = button(board, /Ida Berg/);
  await expect(row).toContainText('No training logged yet');

  await page.clock.setFixedTime(startedAt);
  await button(page, 'Start Lower').click();
  await expect(text(page, /^3 × 5 @ 60 kg/)).toBeVisible();
  await button(page, 'Log set').click();
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await page.clock.setFixedTime(startedAt + 70 * SECOND_MS);
  await expect(page.getByRole('timer')).toHaveText('0:20');
  await page.clock.setFixedTime(startedAt + 40 * MINUTE_MS);
  await expect(page.getByRole('timer')).toBeHidden();

  await tick(page, SQUAT, 2).click();
  await setValue(page, SQUAT, 3).fill('160');
  await tick(page, SQUAT, 3).click();
  await button(page, 'Finish').click();
  await expect(input(page, 'Duration in minutes')).toHaveValue('40');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await rateAndSave(page, 7);

  await expect(figure(page, 'Load', '280')).toBeVisible();
  await expect(figure(page, 'Sets', '3 of 3')).toBeVisible();
  await expect(text(page, 'Saved and synced')).toBeVisible();
  await expect(row).toContainText('280');
  await expect.poll(() => storedFor(server, 'assignments', athlete)).toMatchObject([{ status: 'done' }]);

  await button(page, 'Correct').click();
  await setValue(page, SQUAT, 3).fill('60');
  await rateAndSave(page, 6);
  await expect(figure(page, 'Volume', '900 kg')).toBeVisible();
  await expect(row).toContainText('240');
  expect(await storedFor(server, 'sessions', athlete)).toMatchObject([{ date, startedAt, load: 240 }]);
});

test('case 1, case 7, case 8 and case 10: what was typed outlasts leaving, a restart and the plan', async ({
  server,
  openPhone,
}) => {
  const items = [planItem('back-squat', { sets: sets(4, 5, kg(60)) })];
  const { coach, athlete, planId, batchId } = await assigned(server, { items });
  const [assignment] = await storedFor(server, 'assignments', athlete);
  const page = await openPhone(athlete);
  const startedAt = Date.now();
  await page.clock.setFixedTime(startedAt);
  await button(page, 'Details of Lower').click();
  await button(page, 'Start workout').click();

  async function typeAndTick(set: number, keys: string) {
    await setValue(page, SQUAT, set).tap();
    await expect.poll(() => page.evaluate(() => String(getSelection()))).toMatch(/^6/);
    await page.keyboard.type(keys);
    await tick(page, SQUAT, set).click();
  }
  await typeAndTick(1, '62,5');
  await expect(setValue(page, SQUAT, 4)).toHaveValue('62,5');
  await typeAndTick(2, '62.5');
  await typeAndTick(3, '6,2,5');
  await expect(text(page, 'Weight: Enter a number')).toBeVisible();
  await expect(tick(page, SQUAT, 3)).not.toBeChecked();

  await page.clock.setFixedTime(startedAt + 30 * SECOND_MS);
  await button(page, 'Back').click();
  await button(page, /^(Start|Resume) workout$/).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await setValue(page, SQUAT, 3).fill('65');
  await button(page, '+2.5 kg').click();
  await addExercise(page, 'Plank');
  await savePlan(coach, { id: planId, archived: true });
  await coach.call('withdrawPlan', { batchId });

  await page.goto('/');
  await button(page, 'Resume Lower').click();
  await expect(text(page, /^4 × 5 @ 60 kg/)).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(setValue(page, SQUAT, 3)).toHaveValue('67.5');
  await expect(page.getByRole('timer')).toHaveText('1:00');
  await tick(page, 'Plank', 1).click();

  await finishWorkout(page, { rpe: 7, durationMin: 40 });
  await expect
    .poll(() => storedFor(server, 'sessions', athlete))
    .toMatchObject([{ startedAt, assignmentId: assignment?.id, load: 280, totals: { setsDone: 3, volumeKg: 625 } }]);
});

test('case 13: a workout is started, finished and kept with no server, and then arrives once', async ({
  server,
  openPhone,
}) => {
  const { athlete } = await assigned(server);
  const page = await openPhone(athlete);
  await expect.poll(() => deviceStorage(page)).toContain(SQUAT);

  const reconnect = await cutOffServer(page);
  await page.reload();
  await button(page, 'Start Lower').click();
  await expect(setValue(page, SQUAT, 1)).toHaveValue('60');
  await tick(page, SQUAT, 1).click();
  await button(page, 'Finish').click();
  await expect(text(page, '2 sets aren’t ticked and won’t count')).toBeVisible();
  await input(page, 'Note').fill('Knee felt fine');
  await button(page, 'Back').click();
  await tick(page, SQUAT, 2).click();
  await finishWorkout(page, { rpe: 7, durationMin: 40 });
  await expect(text(page, WAITING)).toBeVisible();
  await expect(figure(page, 'Sets', '2 of 3')).toBeVisible();

  await page.goto('/');
  await expect(text(page, '1 waiting to sync')).toBeVisible();
  await expect(button(page, /^(Start|Resume) Lower$/)).toBeHidden();
  await reconnect();
  await page.reload();
  await expect
    .poll(() => storedFor(server, 'sessions', athlete))
    .toMatchObject([{ load: 280, note: 'Knee felt fine' }]);
});

test('case 14: an unsynced workout waits, unseen, through another account’s visit', async ({ server, openPhone }) => {
  const [{ athlete }, other] = await Promise.all([assigned(server), server.signUp('Noor Aziz')]);
  const page = await openPhone(athlete);
  await button(page, 'Start Lower').click();
  const reconnect = await cutOffServer(page);
  await tick(page, SQUAT, 1).click();
  await finishWorkout(page, { rpe: 7, durationMin: 40 });
  await expect(text(page, WAITING)).toBeVisible();
  await button(page, 'Done').click();

  async function signOut() {
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
  }
  await signOut();
  await button(page.getByRole('dialog', { name: 'Sign out before syncing?' }), 'Sign out').click();
  await tab(page, 'Sign in').waitFor();
  await reconnect();

  await signIn(page, other);
  await button(page, 'Start an empty workout').click();
  await finishWorkout(page, { rpe: 3, durationMin: 20 });
  await expect(text(page, 'Saved and synced')).toBeVisible();
  await expect(text(page, /from 0 to 60/)).toBeVisible();
  expect(await storedFor(server, 'sessions', athlete)).toEqual([]);
  await button(page, 'Done').click();
  await signOut();

  await signIn(page, athlete);
  await expect.poll(() => storedFor(server, 'sessions', athlete)).toMatchObject([{ load: 280 }]);
});

test('a missed workout is logged afterwards as the team lift, and deleted, while another one runs', async ({
  server,
  openPhone,
}) => {
  const { coach, athlete, team } = await assigned(server);
  const eventId = await createEvent(coach, { title: 'Team lift', date: YESTERDAY, teamIds: [team.id] });
  const page = await openPhone(athlete);
  await page.goto('/workout');
  await button(page, 'Start an empty workout').click();
  await addExercise(page, 'Plank');
  await tick(page, 'Plank', 1).click();
  await button(page, 'Options for Plank, set 1').click();
  await button(page, 'Remove set').click();
  await button(page, 'Undo').click();

  await page.goto('/edit-workout');
  await button(page, /^Lower/).click();
  await input(page, 'Date').fill(YESTERDAY);
  await input(page, 'Start time').fill('18:15');
  await button(page, 'Tick all').click();
  await input(page, 'Duration in minutes').fill('50');
  await rateAndSave(page, 5);
  await expect(text(page, 'Choose one')).toBeVisible();
  await page.getByRole('radio', { name: 'Yes: Team lift, 18:00' }).click();
  await button(page, 'Save workout').click();
  await expect(figure(page, 'Sets', '3 of 3')).toBeVisible();
  await expect
    .poll(() => storedFor(server, 'sessions', athlete))
    .toMatchObject([{ date: YESTERDAY, load: 250, eventId, assignmentId: expect.any(String) }]);

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(() => storedFor(server, 'sessions', athlete)).toEqual([]);
  await button(page, 'Resume Workout').click();
  await expect(tick(page, 'Plank', 1)).toBeChecked();
});

test('in a long workout the list follows the current set, and keeps a field clear of the keyboard', async ({
  server,
  openPhone,
}) => {
  const items = ['back-squat', 'barbell-row'].map((id) => planItem(id, { sets: sets(25, 5, kg(60)), restSec: 0 }));
  const { athlete } = await assigned(server, { items: items.map((item) => ({ ...item, superset: 'a' })) });
  const page = await openPhone(athlete, { viewport: { width: 320, height: 640 } });
  await button(page, 'Start Lower').click();

  await button(page, 'Log set').click();
  await expect(tick(page, 'Barbell row', 1)).toBeInViewport({ ratio: 0.9 });
  await page.reload();
  await expect(tick(page, 'Barbell row', 1)).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Log set').click();
  await expect(tick(page, SQUAT, 2)).toBeInViewport({ ratio: 0.9 });

  await setValue(page, SQUAT, 6).tap();
  await page.setViewportSize({ width: 320, height: 360 });
  await expect(setValue(page, SQUAT, 6)).toBeInViewport({ ratio: 0.9 });
});
