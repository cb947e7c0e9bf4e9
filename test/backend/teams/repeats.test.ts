import { expect, test } from 'vitest';
import { randomId } from '@fifthset/domain';
import { testServer } from '../testServer';
import { peopleOf } from './people';

const server = testServer();
const { newCoach, accessOf } = peopleOf(server);

async function sentTwice<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  const reply = await send();
  expect(await send()).toEqual(reply);
  return reply;
}

const named = (name: string) => ({ name, requestId: randomId() });

test('a request sent again after a lost reply makes no second club, team or subgroup', async () => {
  const coach = await newCoach();
  const [harbour, first, setters] = [named('Harbour VC'), named('First Team'), named('Setters')];

  const club = await sentTwice(() => coach.call('createClub', harbour));
  const team = await sentTwice(() => coach.call('createTeam', { ...first, clubId: club.id }));
  const group = await sentTwice(() => coach.call('createSubgroup', { ...setters, teamId: team.id, userIds: [] }));

  expect(await accessOf(coach)).toMatchObject({ adminClubIds: [club.id], manageTeamIds: [team.id, group.id] });
});

test('a retry that arrives while the first request is still running makes no second team', async () => {
  const coach = await newCoach();
  const request = named('First Team');
  const [team, again] = await Promise.all([coach.call('createTeam', request), coach.call('createTeam', request)]);

  expect(again).toEqual(team);
  expect(await accessOf(coach)).toMatchObject({ manageTeamIds: [team.id] });
});

test('a new request, one without an id and another coach’s copy each make a team of their own', async () => {
  const [coach, other] = await Promise.all([newCoach(), newCoach()]);
  const request = named('Beach');
  const teams = [
    await coach.call('createTeam', request),
    await other.call('createTeam', request),
    await coach.call('createTeam', named('Beach')),
    await coach.call('createTeam', { name: 'Beach' }),
    await coach.call('createTeam', { name: 'Beach' }),
  ];

  expect(new Set(teams.map(({ id }) => id)).size).toBe(5);
});
