import { afterEach, expect, test } from 'vitest';
import { activeMembers } from '@fifthset/backend/src/teams/members';
import { DAY_MS, MINUTE_MS } from '@fifthset/domain';
import { createTeam, joinTeam } from '../../emulator/club';
import { testServer } from '../testServer';
import { peopleOf, refused } from './people';

const server = testServer();
const { newCoach, newAdult, accessOf, membershipOf } = peopleOf(server);
afterEach(() => void (server.now = Date.now));

test('a code works however it is typed or pasted', async () => {
  const [coach, athlete] = await Promise.all([newCoach(), newAdult()]);
  const { code } = await createTeam(coach, 'First Team');
  const ways = [code.toLowerCase(), ` ${code.slice(0, 3)}-${code.slice(3)}\n`, `Join us: fifthset://join/${code}.`];

  expect(code).toMatch(/^[A-Z0-9]{6}$/);
  for (const typed of ways) {
    const preview = await athlete.call('previewInvite', { code: typed });
    expect(preview).toMatchObject({ teamName: 'First Team', coachNames: [coach.name], status: null });
  }
});

test('a code never makes anyone a coach, and never demotes one', async () => {
  const [coach, otherCoach] = await Promise.all([newCoach(), newCoach()]);
  const team = await createTeam(coach, 'First Team', [otherCoach, coach]);

  expect(await membershipOf(otherCoach, team)).toMatchObject({ role: 'athlete', status: 'active' });
  expect(await accessOf(otherCoach)).toMatchObject({ coachTeamIds: [], manageTeamIds: [], coachIds: [coach.id] });
  expect(await membershipOf(coach, team)).toMatchObject({ role: 'coach' });
});

test('a code dies when it is regenerated, and after 30 days', async () => {
  const [coach, athlete] = await Promise.all([newCoach(), newAdult()]);
  const team = await createTeam(coach, 'First Team');
  const next = await coach.call('regenerateCode', { teamId: team.id });
  await refused(joinTeam(athlete, team), 'codeNotValid');

  server.now = () => Date.now() + 29 * DAY_MS;
  await athlete.call('previewInvite', next);
  server.now = () => Date.now() + 30 * DAY_MS;
  await refused(athlete.call('joinTeam', next), 'codeNotValid');
});

test('a removed member cannot return with the old code, while one who left can', async () => {
  const [coach, leaver, removed] = await Promise.all([newCoach(), newAdult(), newAdult()]);
  const team = await createTeam(coach, 'First Team', [leaver, removed]);

  await leaver.call('leaveTeam', { teamId: team.id });
  await joinTeam(leaver, team);
  expect(await membershipOf(leaver, team)).toMatchObject({ status: 'active' });

  await coach.call('removeMember', { teamId: team.id, userId: removed.id });
  await refused(joinTeam(removed, team), 'codeNotValid');
  expect(await accessOf(removed)).toMatchObject({ teamIds: [], coachIds: [] });
  expect(await server.db.get('loadSummaries', removed.id)).toMatchObject({ teamIds: [], coachIds: [] });
});

test('ten wrong codes lock an account out for 15 minutes, and right ones cost nothing', async () => {
  const [coach, guesser] = await Promise.all([newCoach(), newAdult()]);
  const team = await createTeam(coach, 'First Team');

  for (let guess = 0; guess < 9; guess++) {
    await refused(guesser.call(guess % 2 ? 'joinTeam' : 'previewInvite', { code: '000000' }), 'codeNotValid');
    await guesser.call('previewInvite', team);
  }
  const racing = [1, 2].map(() => guesser.call('joinTeam', { code: '000000' }).catch((error) => error.code));
  expect((await Promise.all(racing)).sort()).toEqual(['codeNotValid', 'tooManyCodes']);
  await refused(joinTeam(guesser, team), 'tooManyCodes');

  server.now = () => Date.now() + 15 * MINUTE_MS;
  await joinTeam(guesser, team);
});

test('30 athletes joining at the same moment all succeed', async () => {
  const coach = await newCoach();
  const athletes = await Promise.all(Array.from({ length: 30 }, () => newAdult()));
  const team = await createTeam(coach, 'First Team');

  await Promise.all(athletes.map((athlete) => joinTeam(athlete, team)));
  expect(await activeMembers(server.db, team.id)).toHaveLength(31);
  expect(await server.db.list('loadSummaries', { where: [['coachIds', 'array-contains', coach.id]] })).toHaveLength(30);
});
