import type { Page } from '@playwright/test';
import { membershipId } from '@fifthset/domain';
import { AGED_15, createTeam, joinTeam } from '../emulator/club';
import { newCredentials } from '../emulator/localServer';
import { expect, test } from './fixtures';
import { button, enterCredentials, fillProfile, input, tab, text } from './steps';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function copiedLink(page: Page, buttonName: string) {
  await button(page, buttonName).click();
  await expect(text(page, 'Copied')).toBeVisible();
  return /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()))![0];
}

/** Chooses an item of the open menu, and answers its question. */
async function chooseAndConfirm(page: Page, action: string) {
  await button(page, action).click();
  await button(page.getByRole('dialog', { name: /\?$/ }), action).click();
}

async function enterCode(page: Page, code: string) {
  await input(page, 'Invite code').fill(code);
  await button(page, 'Find team').click();
}

test('check 01: a new coach creates a team and gets its code, whose link survives signing up', async ({
  openPhone,
}) => {
  const coach = await openPhone(undefined, WITH_CLIPBOARD);
  await enterCredentials(coach, newCredentials(), 'Create account');
  await fillProfile(coach, { name: 'Carla Ruiz', birthDate: '1985-06-01', role: 'Coach' });
  await button(coach, 'Continue').click();
  await tab(coach, 'Teams').click();
  await button(coach, 'New team').click();
  await input(coach, 'Team name').fill('Harbour Women');
  await button(coach, 'Create team').click();

  await expect(text(coach, /^[A-Z0-9]{6}$/)).toBeVisible();
  await expect(text(coach, '1 member')).toBeVisible();
  await expect(text(coach, 'Coach · You')).toBeVisible();

  const athlete = await openPhone();
  await athlete.goto(await copiedLink(coach, 'Share link'));
  await enterCredentials(athlete, newCredentials(), 'Create account');
  await fillProfile(athlete, { name: 'Ana Silva', birthDate: '2001-03-04', role: 'Athlete' });
  await button(athlete, 'Continue').click();
  await expect(text(athlete, 'Harbour Women')).toBeVisible();
  await button(athlete, 'Join team').click();
  await expect(text(coach, '2 members')).toBeVisible();
});

test('check 02: an adult who enters the code is active and in the coach’s list', async ({ server, openPhone }) => {
  const [carla, ana] = await Promise.all([server.signUp('Carla Ruiz', { role: 'coach' }), server.signUp('Ana Silva')]);
  const team = await createTeam(carla, 'Harbour Women');
  const [coach, athlete] = await Promise.all([openPhone(carla), openPhone(ana)]);
  await tab(coach, 'Teams').click();
  await button(coach, /^Harbour Women/).click();

  await tab(athlete, 'Teams').click();
  await button(athlete, 'Join').click();
  await enterCode(athlete, '000000');
  await expect(text(athlete, 'Code not valid')).toBeVisible();
  await enterCode(athlete, team.code.toLowerCase());
  await expect(text(athlete, 'Harbour Women')).toBeVisible();
  await expect(text(athlete, 'What its coaches will see')).toBeVisible();
  await button(athlete, 'Join team').click();

  await expect(button(coach, 'Ana Silva Athlete')).toBeVisible();
  expect(await server.db.get('memberships', membershipId(team.id, ana.id))).toMatchObject({ status: 'active' });

  await expect(text(athlete, 'Athlete · You')).toBeVisible();
  await button(coach, 'Ana Silva Athlete').click();
  await chooseAndConfirm(coach, 'Remove from team');
  await expect(text(coach, '1 member')).toBeVisible();
  await expect(text(coach, team.code)).toBeHidden();
  await expect(text(athlete, 'Carla Ruiz')).toBeHidden();
});

test('check 03: a 15-year-old is pending until her guardian signs up and approves', async ({ server, openPhone }) => {
  const carla = await server.signUp('Carla Ruiz', { role: 'coach' });
  const mia = await server.signUp('Mia Novak', { birthDate: AGED_15 });
  const team = await createTeam(carla, 'Harbour U16');
  const membership = () => server.db.get('memberships', membershipId(team.id, mia.id));
  const parentLogin = newCredentials();

  const minor = await openPhone(mia, WITH_CLIPBOARD);
  await tab(minor, 'Teams').click();
  await button(minor, 'Join').click();
  await enterCode(minor, team.code);
  await button(minor, 'Ask to join').click();
  await expect(text(minor, 'Waiting for your guardian’s approval')).toBeVisible();
  expect(await membership()).toMatchObject({ status: 'pending_guardian' });

  await button(minor, 'Invite a guardian').click();
  await input(minor, 'Guardian’s e-mail').fill(parentLogin.email);
  await button(minor, 'Create invite').click();

  const parent = await openPhone();
  await parent.goto(await copiedLink(minor, 'Copy link'));
  await enterCredentials(parent, parentLogin, 'Create account');
  await input(parent, 'Full name').fill('Petra Novak');
  await input(parent, 'Birth date').fill('1980-02-03');
  await expect(parent.getByRole('radio')).toHaveCount(0);
  await button(parent, 'Continue').click();
  await button(parent, 'Send verification link').click();
  await button(parent, 'Open link').click();
  await button(parent, 'Accept').click();
  await expect(text(parent, 'Mia wants to join Harbour U16')).toBeVisible();
  await button(parent, 'Approve').click();

  await expect(button(minor, 'Harbour U16 You play in this team')).toBeVisible();
  expect(await membership()).toMatchObject({ status: 'active', approverName: 'Petra Novak' });

  await expect(text(parent, 'Private until Mia shares it')).toBeVisible();
  await minor.goto('/settings/guardians');
  await minor.getByRole('switch', { name: 'Share my health data' }).click();
  await expect(button(parent, 'Load and wellness')).toBeVisible();
});

test('first run asks a minor for a guardian’s address, and then offers the written invite', async ({ openPhone }) => {
  const login = newCredentials();
  const page = await openPhone();
  await enterCredentials(page, login, 'Create account');
  await fillProfile(page, { name: 'Mia & Co', birthDate: AGED_15, role: 'Athlete' });
  await input(page, 'Guardian’s e-mail').fill(login.email);
  await button(page, 'Continue').click();
  await expect(text(page, /^That is your own address/)).toBeVisible();

  await input(page, 'Guardian’s e-mail').fill('Petra@Example.com');
  await button(page, 'Continue').click();
  const opened = page.waitForRequest(/^mailto:/);
  await button(page, 'Write e-mail').click();
  const { pathname, searchParams } = new URL((await opened).url());
  expect(pathname).toBe('petra@example.com');
  expect(searchParams.get('subject')).toContain('Mia & Co');
  expect(searchParams.get('body')).toContain(new URL('/guardian', page.url()).href);
});

test('a coach founds a club, forms a subgroup, and hands the team over before leaving it', async ({
  server,
  openPhone,
}) => {
  const [carla, ana, mia, petra] = await Promise.all([
    server.signUp('Carla Ruiz', { role: 'coach' }),
    server.signUp('Ana Silva'),
    server.signUp('Mia Novak', { birthDate: AGED_15 }),
    server.signUp('Petra Novak'),
  ]);
  await joinTeam(mia, await createTeam(carla, 'First Team', [ana]), petra);
  const page = await openPhone(carla);
  await tab(page, 'Teams').click();
  await button(page, 'New club').click();
  await input(page, 'Club name').fill('Harbour VC');
  await button(page, 'Create club').click();
  await button(page, 'Back').click();
  await button(page, /^First Team/).click();
  await button(page, 'Team options').click();
  await button(page, 'Add to Harbour VC').click();
  await button(page, 'Add to club').click();
  await expect(text(page, 'Harbour VC')).toBeVisible();

  await button(page, 'New subgroup').click();
  await input(page, 'Subgroup name').fill('Setters');
  await page.getByRole('checkbox', { name: 'Mia Novak' }).click();
  await button(page, 'Create subgroup').click();
  await button(page, 'Setters').click();
  await expect(text(page, '1 member')).toBeVisible();
  await expect(text(page, 'Athlete · Approved by Petra Novak')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Team options').click();
  await chooseAndConfirm(page, 'Leave team');
  await expect(text(page, /^A team needs a coach/)).toBeVisible();
  await button(page, 'OK').click();
  await button(page, 'Ana Silva Athlete').click();
  await chooseAndConfirm(page, 'Make coach');
  await expect(button(page, 'Ana Silva Coach')).toBeVisible();
  await button(page, 'Team options').click();
  await chooseAndConfirm(page, 'Leave team');
  await expect(button(page, 'First Team You manage it for the club')).toBeVisible();
});
