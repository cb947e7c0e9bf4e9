import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { addDays, builtInExercise } from '@fifthset/domain';
import { createTeam } from '../emulator/club';
import { logSession, performed } from '../emulator/sessions';
import { expect, test } from './fixtures';
import { button, input, text } from './steps';

const daysAgo = (days: number) => addDays(new Date().toISOString().slice(0, 10), -days);
const best = (page: Page, metric: string) => button(page, new RegExp(`^${metric}`));

function squats(date: string, weightKg: number) {
  return { date, rpe: 7, durationMin: 40, ...performed([builtInExercise('back-squat'), [{ weightKg, reps: 5 }]]) };
}

async function exportedRows(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  return Papa.parse(await readFile(await download.path(), 'utf8'), { header: true }).data;
}

test('check 05: 5 reps at 100 kg show an estimated 1RM of 116.7 kg, to the athlete and her coach', async ({
  server,
  openPhone,
}) => {
  const [ida, coach] = [await server.signUp('Ida Berg'), await server.signUp('Tom Kern', { role: 'coach' })];
  await createTeam(coach, 'Seniors', [ida]);
  await logSession(ida, squats(daysAgo(1), 100));

  for (const person of [ida, coach]) {
    const page = await openPhone(person);
    await page.goto(`/progress?athleteId=${ida.id}`);
    await button(page, /^Back squat/).click();
    await expect(best(page, 'Estimated 1RM')).toContainText('116.7 kg');
    await expect(page.getByRole('slider', { name: 'Estimated 1RM' })).toHaveAttribute(
      'aria-valuetext',
      /116\.7 kg · Top weight 100 kg/,
    );
  }
});

test('a deletion and an activity show at once with no signal, and reach the exported files', async ({
  server,
  openPhone,
}) => {
  const ida = await server.signUp('Ida Berg');
  const [first, second] = [daysAgo(3), daysAgo(2)];
  await logSession(ida, { ...squats(first, 62.5), name: '=1+1' });
  await logSession(ida, { ...squats(second, 160), name: 'Mistyped' });

  const page = await openPhone(ida);
  await button(page, 'See all workouts').click();
  await button(page, 'Progress').click();
  await button(page, /^Back squat/).click();
  await expect(text(page, '2 workouts')).toBeVisible();
  await best(page, 'Top weight').click();
  await button(page, 'Delete').click();

  await page.context().setOffline(true);
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(best(page, 'Top weight')).toContainText('62.5 kg');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Add to history').click();
  await button(page, 'Add outside activity').click();
  await page.getByRole('radio', { name: 'Beach volleyball' }).click();
  await input(page, 'Date').fill(daysAgo(-3));
  await input(page, 'Minutes').fill('60');
  await page.getByRole('radio', { name: '5, Hard' }).click();
  await button(page, 'Save activity').click();
  await expect(text(page, 'Choose today or an earlier day')).toBeVisible();
  await input(page, 'Date').fill(second);
  await button(page, 'Save activity').click();
  await expect(button(page, /Beach volleyball/)).toContainText('Not synced');

  await page.context().setOffline(false);
  await expect(button(page, /Beach volleyball/)).not.toContainText('Not synced');
  await expect.poll(() => server.db.get('dailyLoad', `${ida.id}_${first}`)).not.toBeNull();
  await expect(text(page, 'No connection')).toBeHidden();
  await button(page, 'Export').click();
  expect(await exportedRows(page)).toMatchObject([{ Date: first, Workout: "'=1+1", 'Weight (kg)': '62.5', Reps: '5' }]);
  await page.getByRole('radio', { name: /^Daily load/ }).click();
  expect((await exportedRows(page)).slice(0, 2)).toMatchObject([
    { Date: first, Load: '280' },
    { Date: second, Load: '300', 'Outside activities': '300' },
  ]);
});

test('the history loads older workouts as it scrolls', async ({ server, openPhone }) => {
  const ida = await server.signUp('Ida Berg');
  const ages = Array.from({ length: 16 }, (_, index) => index + 1);
  await Promise.all(
    ages.map((age) => logSession(ida, { name: `Lift ${age}`, date: daysAgo(age), rpe: 5, durationMin: 30 })),
  );

  const page = await openPhone(ida);
  await button(page, 'See all workouts').click();
  await expect(async () => {
    await button(page, /Lift \d/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await text(page, 'Lift 16').count()).toBe(1);
  }).toPass();
});
