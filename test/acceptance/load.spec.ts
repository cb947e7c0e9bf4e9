import { addDays, dailyLoadId } from '@fifthset/domain';
import { createTeam } from '../emulator/club';
import { createEvent } from '../emulator/events';
import type { Person } from '../emulator/localServer';
import { pushesTo } from '../emulator/pushes';
import { logSession } from '../emulator/sessions';
import { expect, test } from './fixtures';
import { button, cutOffServer, figure, input, tab, text } from './steps';

// A zone in which it is about noon, so that no day ends during a test.
const hoursBehind = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
const today = new Date().toISOString().slice(0, 10);

const train = (athlete: Person, loadsByDaysAgo: Record<number, number>) =>
  Promise.all(
    Object.entries(loadsByDaysAgo).map(([daysAgo, load]) =>
      logSession(athlete, { date: addDays(today, -daysAgo), rpe: 10, durationMin: load / 10 }),
    ),
  );

test('check 07: 2,400 of 6,000 shows 1.6 in high risk, and the coach is told', async ({ server, openPhone }) => {
  const coach = await server.signUp('Kim Sato', { role: 'coach' });
  const [ida, ada] = await Promise.all([
    server.signUp('Ida Berg', { timeZone }),
    server.signUp('Ada Lund', { timeZone }),
  ]);
  const [team] = await Promise.all([createTeam(coach, 'Seniors', [ida]), createTeam(coach, 'Beach', [ada])]);
  await Promise.all([train(ida, { 27: 1800, 14: 1800 }), train(ada, { 27: 3000, 0: 1000 })]);
  await createEvent(coach, { date: addDays(today, 1), teamIds: [team.id] });
  const page = await openPhone(coach, { timezoneId: 'Pacific/Kiritimati' });

  await train(ida, { 1: 2400 });
  await expect(button(page, /^Ida Berg .* 1\.6$/)).toBeVisible();
  await expect.poll(() => pushesTo(coach)).toHaveLength(1);

  await button(page, 'Alerts').click();
  await expect(button(page, /^Ida Berg Entered high risk · Today/)).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Load').click();
  const rows = button(page, /Last 7 days/);
  await expect(rows).toHaveText([/Ida Berg1\.6High risk/, /Ada Lund1\.0Optimal/]);
  await page.getByRole('radio', { name: 'Seniors' }).click();
  await expect(rows).toHaveCount(1);

  await rows.click();
  await expect(figure(page, 'ACWR', '1.6')).toBeVisible();
  await expect(text(page, 'Last 7 days (2,400) are 60% above the 4-week average (1,500).')).toBeVisible();
  await expect(text(page, /^As planned, it peaks at 2\.48 \(High risk\)/)).toBeVisible();

  await test.step('the open screen and the device forget her once she has left', async () => {
    await ida.call('leaveTeam', { teamId: team.id });
    await expect(text(page, 'You don’t have access to this.')).toBeVisible();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(':2400');
  });
});

test('check 08: ten days show insufficient data, how long is left, weekly totals and each day', async ({
  server,
  openPhone,
}) => {
  const ida = await server.signUp('Ida Berg', { timeZone });
  await train(ida, Object.fromEntries(Array.from({ length: 10 }, (_, daysAgo) => [daysAgo, 300 + 10 * daysAgo])));
  const page = await openPhone(ida, { timezoneId: timeZone });
  await tab(page, 'Load').click();

  await expect(text(page, 'Last 7 days come to 2,310. The ratio shows in 12 days.')).toBeVisible();
  await expect(text(page, 'Insufficient data')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Weekly load' })).toBeVisible();

  const bars = page.getByRole('slider', { name: 'Daily load' });
  const { width } = (await bars.boundingBox())!;
  await bars.click({ position: { x: (width * 25.5) / 28, y: 100 } });
  await expect(button(page, 'Workout RPE 10 × 32 min 320')).toBeVisible();
  await bars.press('ArrowRight');
  await expect(text(page, 'Yesterday: 310')).toBeVisible();
  await expect(bars).toHaveAttribute('aria-valuetext', /Workouts 310$/);

  await test.step('after a start with no server, an activity counts at once, and once after it has synced', async () => {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage).match(/replacedBy/g)?.length)).toBe(10);
    const reconnect = await cutOffServer(page);
    await page.goto('/activity');
    await input(page, 'What did you do?').fill('Run');
    await input(page, 'Minutes').fill('30');
    await page.getByRole('radio', { name: '5, Hard' }).click();
    await button(page, 'Save activity').click();
    await expect(figure(page, 'Last 7 days', '2,460')).toBeVisible();

    await reconnect();
    await page.reload();
    await expect.poll(() => server.db.get('dailyLoad', dailyLoadId(ida.id, today))).toMatchObject({ load: 450 });
    await train(ida, { 0: 10 });
    await expect(figure(page, 'Last 7 days', '2,470')).toBeVisible();
  });
});
