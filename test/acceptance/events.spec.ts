import type { Page } from '@playwright/test';
import { addDays } from '@fifthset/domain';
import { createTeam } from '../emulator/club';
import { createEvent } from '../emulator/events';
import { expect, test } from './fixtures';
import { button, figure, input, tab, text } from './steps';

const utcDay = (instant: Date) => instant.toISOString().slice(0, 10);
const mark = (page: Page, athlete: string, name: string) =>
  page.getByRole('radiogroup', { name: athlete }).getByRole('radio', { name });

/** Where it is the same day as in UTC, and midnight can't pass during a test. */
function zoneAtNoon(now: Date) {
  const hoursBehind = now.getUTCHours() - 12;
  if (hoursBehind === 0) return 'UTC';
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

test('check 06: present at 90 minutes of intensity 6 is a load of 540, until the athlete rates it', async ({
  server,
  openPhone,
}) => {
  const now = new Date();
  const timeZone = zoneAtNoon(now);
  const coach = await server.signUp('Tom Kern', { role: 'coach' });
  const [ida, mia] = [await server.signUp('Ida Berg', { timeZone }), await server.signUp('Mia Roth')];
  await createTeam(coach, 'Seniors', [ida, mia]);

  const page = await openPhone(coach);
  await button(page, 'Calendar').click();
  await button(page, 'New event').click();
  await input(page, 'Title').fill('Serve and pass');
  await input(page, 'Date').fill(addDays(utcDay(now), -1));
  await input(page, 'Minutes').fill('90');
  await page.getByRole('radio', { name: /^6,/ }).click();
  await button(page, 'Create event').click();

  await button(page, 'Take attendance').click();
  await mark(page, 'Mia Roth', 'Excused').click();
  await button(page, 'Mark the rest present').click();
  await button(page, 'Save attendance').click();
  await expect(text(page, '1 present · 1 excused')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Attendance statistics').click();
  await expect(text(page, /^\d+%$/)).toHaveText(['50%', '100%', '0%']);

  const phone = await openPhone(ida, { timezoneId: timeZone });
  await tab(phone, 'Load').click();
  await button(phone, 'Previous day').click();
  await expect(text(phone, 'Yesterday: 540')).toBeVisible();

  await tab(phone, 'Home').click();
  await button(phone, 'Rate Serve and pass').click();
  await phone.getByRole('radio', { name: /^8,/ }).click();
  await button(phone, 'Save rating').click();
  await expect(text(phone, 'How hard was Serve and pass?')).toBeHidden();
  await tab(phone, 'Load').click();
  await expect(figure(phone, 'Last 7 days', '720')).toBeVisible();
});

test('an athlete invited alone answers, and sees the event moved and cancelled', async ({ server, openPhone }) => {
  const [coach, ida] = [await server.signUp('Tom Kern', { role: 'coach' }), await server.signUp('Ida Berg')];
  await createTeam(coach, 'Seniors', [ida]);
  await createEvent(coach, { title: 'Setter drills', date: addDays(utcDay(new Date()), 2), inviteeIds: [ida.id] });
  const [page, phone] = [await openPhone(coach), await openPhone(ida)];

  await button(phone, /^Setter drills/).click();
  await phone.getByRole('radio', { name: 'Yes' }).click();
  await button(page, /^Setter drills/).click();
  await expect(text(page, 'Going').locator('..')).toContainText('Ida Berg');

  await button(page, 'Event options').click();
  await button(page, 'Edit event').click();
  await input(page, 'Start').fill('19:15');
  await button(page, 'Save changes').click();
  await expect(text(phone, '19:15–20:45')).toBeVisible();

  await button(page, 'Event options').click();
  await button(page, 'Cancel this event').click();
  await button(page.getByRole('dialog', { name: 'Call it off?' }), 'Cancel this event').click();
  await expect(text(phone, 'Cancelled')).toBeVisible();
});
