import type { Page } from '@playwright/test';
import { createTeam } from '../emulator/club';
import { expect, test } from './fixtures';
import { button, cutOffServer, figure, input, tab, text } from './steps';

// A zone in which it is about noon, so that no test meets midnight.
const hoursPastNoon = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
const PHONE = { timezoneId: timeZone };

const slider = (page: Page, name: string) => page.getByRole('slider', { name });

async function rate(page: Page, name: string, rating: number) {
  await slider(page, name).hover();
  const stop = await slider(page, name).getByText(String(rating), { exact: true }).first().boundingBox();
  await page.mouse.click(stop!.x + stop!.width / 2, stop!.y + stop!.height / 2);
  await expect(slider(page, name)).toHaveAttribute('aria-valuetext', `${rating} of 10`);
}

async function checkIn(page: Page, sleep: number) {
  await button(page, /How are you today/).click();
  await rate(page, 'Physical recovery', 7);
  await rate(page, 'Performance capacity', 6);
  await slider(page, 'Emotional state').press('End');
  await slider(page, 'Emotional state').press('ArrowLeft');
  await rate(page, 'Sleep quality', sleep);
  await button(page, 'Save check-in').click();
  await expect(figure(page, 'Sleep', String(sleep))).toBeVisible();
}

test('check 09: saving again with sleep 4 leaves one entry for today', async ({ server, openPhone }) => {
  const athlete = await server.signUp('Ida Berg', { timeZone });
  const page = await openPhone(athlete, PHONE);
  const entries = () => server.db.list('wellness', { where: [['athleteId', '==', athlete.id]] });
  await checkIn(page, 8);
  await expect.poll(entries).toMatchObject([{ sleep: 8 }]);

  await button(page, 'Edit today’s check-in').click();
  await rate(page, 'Sleep quality', 4);
  await button(page, 'Save check-in').click();
  await expect.poll(entries).toMatchObject([{ recovery: 7, performance: 6, emotional: 9, sleep: 4 }]);
});

test('check 12: a check-in and pain logged in airplane mode reach the coach', async ({ server, openPhone }) => {
  const [coach, athlete] = await Promise.all([
    server.signUp('Ana Costa', { role: 'coach', timeZone }),
    server.signUp('Ida Berg', { timeZone }),
  ]);
  await createTeam(coach, 'Harbour U20', [athlete]);
  const [page, coachPage] = await Promise.all([openPhone(athlete, PHONE), openPhone(coach, PHONE)]);

  await page.context().setOffline(true);
  await checkIn(page, 3);
  await button(page, 'Report pain').click();
  await page.getByRole('img', { name: 'Body map, Front' }).click({ position: { x: 162, y: 340 } });
  await rate(page, 'Intensity', 7);
  await page.getByRole('radio', { name: 'Sharp' }).click();
  await input(page, 'Note (optional)').fill('On landing');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /Left knee/)).toBeVisible();
  expect(await server.db.list('wellness', { where: [['athleteId', '==', athlete.id]] })).toEqual([]);

  await page.context().setOffline(false);
  await tab(coachPage, 'Load').click();
  await expect(text(coachPage, 'Recovery 7 · Capacity 6 · Mood 9 · Sleep 3')).toBeVisible();
  await text(coachPage, 'Pain: Left knee 7/10').click();
  await button(coachPage, /Pain report/).click();
  await expect(text(coachPage, 'On landing')).toBeVisible();
  await expect(button(coachPage, /On landing/)).toHaveCount(0);

  await cutOffServer(coachPage);
  await coachPage.reload();
  await expect(text(coachPage, 'No connection')).toBeVisible();
  await expect(coachPage.getByRole('img', { name: /Body map/ })).toHaveCount(0);
});
