import { newCredentials } from '../emulator/localServer';
import { PROJECT, urlOf } from '../emulator/site';
import { TEST_SITE } from '../emulator/testSite';
import { expect, test } from './fixtures';
import { button, cutOffServer, enterCredentials, fillProfile, input, text } from './steps';

test('a new account goes through first run and is still signed in after a restart with no server', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await enterCredentials(page, newCredentials(), 'Create account');
  await fillProfile(page, { name: 'Ida Berg', birthDate: '2001-03-04', role: 'Athlete' });
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Ida' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Ida Berg');

  await cutOffServer(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ida' })).toBeVisible();
  await expect(text(page, 'No connection')).toBeVisible();
});

test('first run explains a refusal and a lost connection, and keeps what was typed', async ({ openPhone }) => {
  const page = await openPhone();
  await enterCredentials(page, newCredentials(), 'Create account');
  await fillProfile(page, { name: 'Kit Young', birthDate: '1850-01-01', role: 'Coach' });
  await button(page, 'Continue').click();
  await expect(text(page, 'Check your birth date.')).toBeVisible();

  await input(page, 'Birth date').fill('1990-01-01');
  await cutOffServer(page);
  await button(page, 'Continue').click();
  await expect(text(page, /^No connection/)).toBeVisible();
  await expect(input(page, 'Full name')).toHaveValue('Kit Young');
});

test('a refused or unanswered sign-in says why and stays on Welcome', async ({ server, openPhone }) => {
  const person = await server.signUp('Ida Berg');
  const page = await openPhone();

  await enterCredentials(page, { ...newCredentials(), email: person.email }, 'Sign in');
  await expect(text(page, 'Wrong e-mail or password.')).toBeVisible();

  await page.context().setOffline(true);
  await enterCredentials(page, person, 'Sign in');
  await expect(text(page, /^No connection/)).toBeVisible();
});

test('a password reset reaches the sign-in service, however the address is typed', async ({
  server,
  openPhone,
  request,
}) => {
  const { email } = await server.signUp('Ida Berg');
  const page = await openPhone();
  await input(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send reset link').click();
  await expect(text(page, /a reset link is on its way/)).toBeVisible();

  const sent = await request.get(`${urlOf(TEST_SITE, 'auth')}/emulator/v1/projects/${PROJECT.projectId}/oobCodes`);
  expect((await sent.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});
