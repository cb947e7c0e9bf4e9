import { expect, test } from 'vitest';
import { testServer } from '../testServer';

const server = testServer();
server.now = () => Date.parse('2027-08-09T12:00:00Z');

test('a minor becomes an adult at midnight in her own zone', async () => {
  const minor = await server.signUp('Mia', { birthDate: '2012-07-01', timeZone: 'Europe/Berlin' });
  expect(await server.db.get('access', minor.id)).toMatchObject({ adultAt: Date.parse('2030-06-30T22:00:00Z') });
});

test('a second first run changes neither role nor birth date', async () => {
  const minor = await server.signUp('Mia', { birthDate: '2012-07-01' });
  await minor.call('completeProfile', { displayName: 'Mia', birthDate: '1990-07-01', role: 'coach', timeZone: 'UTC' });
  expect(await server.db.get('users', minor.id)).toMatchObject({ birthDate: '2012-07-01', role: 'athlete' });
});

test.each([
  [{ role: 'coach', birthDate: '2009-08-10' }, 'coachMustBeAdult'],
  [{ birthDate: '2027-08-10' }, 'birthDateNotValid'],
  [{ birthDate: '2001-02-30' }, 'invalidInput'],
] as const)('%o is refused with %s', async (details, code) => {
  await expect(server.signUp('Kit', details)).rejects.toMatchObject({ code });
});
