import { expect, test } from './fixtures';
import { button, figure, input, tab } from './steps';

test('check 11: a 4:00 template runs through its phases to the end, across a pause and a restart', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.signUp('Ida Berg'));
  await tab(page, 'Training').click();
  await button(page, 'Tabata').click();
  await button(page, 'New template').click();
  await input(page, 'Name').fill('Finisher');
  await input(page, 'Sets').fill('2');
  await expect(figure(page, 'Total time', '8:50')).toBeVisible();
  await input(page, 'Sets').fill('1');
  await button(page, 'Save template').click();
  await expect(button(page, 'Start Finisher')).toBeVisible();
  await expect(figure(page, 'Total time', '4:00')).toBeVisible();

  let now = Date.now();
  async function after(seconds: number, phase: string, clock: string) {
    await page.clock.setFixedTime((now += seconds * 1000));
    await expect(page.getByRole('heading', { name: phase, exact: true })).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(clock);
  }

  await page.clock.setFixedTime(now);
  await button(page, 'Start Finisher').click();
  await after(4, 'Get ready', '0:06');
  await button(page, 'Pause').click();
  await page.reload();
  await after(30, 'Get ready', '0:06');
  await button(page, 'Resume').click();

  await after(6, 'Work', '0:20');
  for (let round = 2; round <= 8; round++) {
    await after(20, 'Rest', '0:10');
    await after(10, 'Work', '0:20');
    await expect(figure(page, 'Round', `${round}/8`)).toBeVisible();
  }
  await after(20, 'Finished', '4:00');
  await button(page, 'Done').click();
  await expect(button(page, 'Start Finisher')).toBeVisible();
});
