import { membershipId } from '@fifthset/domain';
import { createTeam } from '../emulator/club';
import { newCredentials } from '../emulator/localServer';
import { expect, test } from './fixtures';
import { button, enterCredentials, input, tab, text } from './steps';

test('a new name, a notification choice and the device’s time zone reach the server', async ({ server, openPhone }) => {
  const carla = await server.signUp('Carla Ruiz', { role: 'coach' });
  const team = await createTeam(carla, 'Harbour Women');
  const page = await openPhone(carla, { timezoneId: 'America/Los_Angeles' });

  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'High-risk load' }).click();
  await expect(page.getByRole('switch', { name: 'High-risk load' })).not.toBeChecked();
  await button(page, /^Carla Ruiz/).click();
  await input(page, 'Full name').fill(' Carla Mendes ');
  await button(page, 'Save').click();
  await expect(button(page, /^Carla Mendes/)).toBeVisible();

  await expect
    .poll(() => server.db.get('users', carla.id))
    .toMatchObject({ timeZone: 'America/Los_Angeles', notify: { messages: true, highRisk: false } });
  await expect
    .poll(() => server.db.get('memberships', membershipId(team.id, carla.id)))
    .toMatchObject({ userName: 'Carla Mendes' });
});

test('signing out during a workout asks first', async ({ server, openPhone }) => {
  const page = await openPhone(await server.signUp('Ana Silva'));
  await tab(page, 'Training').click();
  await button(page, 'Start an empty workout').click();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await button(page, 'Settings').click();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog', { name: 'Sign out during a workout?' }), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('deleting an account takes the password, and clears the server and the device', async ({ server, openPhone }) => {
  const [carla, ana] = await Promise.all([server.signUp('Carla Ruiz', { role: 'coach' }), server.signUp('Ana Silva')]);
  const team = await createTeam(carla, 'Harbour Women', [ana]);
  const page = await openPhone(ana);
  const onDevice = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(onDevice).toContain(`${ana.id}/`);

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await input(page, 'Password').fill(newCredentials().password);
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Wrong e-mail or password.')).toBeVisible();

  await input(page, 'Password').fill(ana.password);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(onDevice).not.toContain(ana.id);
  await expect.poll(() => server.db.get('users', ana.id)).toBeNull();
  expect(await server.db.get('memberships', membershipId(team.id, ana.id))).toBeNull();

  await enterCredentials(page, ana, 'Sign in');
  await expect(text(page, /^(Wrong e-mail or password|This account has been closed)/)).toBeVisible();
});
