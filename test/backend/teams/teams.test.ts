import { expect, test } from 'vitest';
import { addCoach, createSubgroup, createTeam, joinTeam } from '../../emulator/club';
import { testServer } from '../testServer';
import { peopleOf, refused } from './people';

const server = testServer();
const { newCoach, newAdult, newMinor, accessOf, membershipOf } = peopleOf(server);

test('a co-coach gains the team, its subgroups and its athletes, and loses them on leaving', async () => {
  const [coach, second, athlete] = await Promise.all([newCoach(), newAdult(), newAdult()]);
  const team = await createTeam(coach, 'First Team', [athlete, second]);
  const setters = await createSubgroup(coach, team, 'Setters', [athlete, second]);

  await addCoach(coach, team, second);
  expect(await accessOf(second)).toMatchObject({ coachTeamIds: [team.id, setters.id], coachIds: [] });
  expect(await membershipOf(second, setters)).toMatchObject({ status: 'removed' });
  expect((await accessOf(athlete)).coachIds).toEqual([coach.id, second.id].sort());

  await second.call('leaveTeam', { teamId: team.id });
  expect(await accessOf(second)).toMatchObject({ teamIds: [], coachTeamIds: [], manageTeamIds: [] });
  expect((await accessOf(athlete)).coachIds).toEqual([coach.id]);
  expect(await server.db.get('loadSummaries', athlete.id)).toMatchObject({ coachIds: [coach.id] });
  expect(await server.db.get('teams', setters.id)).toMatchObject({ coachIds: [coach.id] });
});

test('athletes who join while a coach is being added get that coach too', async () => {
  const [coach, second, ...athletes] = await Promise.all([newCoach(), newAdult(), newAdult(), newAdult(), newAdult()]);
  const team = await createTeam(coach, 'First Team', [second]);

  await Promise.all([
    ...athletes.map((athlete) => joinTeam(athlete, team)),
    coach.call('setMemberRole', { teamId: team.id, userId: second.id, role: 'coach' }),
  ]);
  for (const athlete of athletes) expect((await accessOf(athlete)).coachIds).toContain(second.id);
});

test('the last coach hands over first, and never to a minor', async () => {
  const [coach, minor, parent] = await Promise.all([newCoach(), newMinor(), newAdult()]);
  const team = await createTeam(coach, 'U16');
  const teamId = team.id;
  await joinTeam(minor, team, parent);

  await refused(coach.call('leaveTeam', { teamId }), 'lastCoach');
  await refused(coach.call('removeMember', { teamId, userId: coach.id }), 'lastCoach');
  await refused(coach.call('setMemberRole', { teamId, userId: coach.id, role: 'athlete' }), 'lastCoach');
  await refused(addCoach(coach, team, minor), 'coachMustBeAdult');

  await addCoach(coach, team, parent);
  await coach.call('leaveTeam', { teamId });
  expect((await accessOf(minor)).coachIds).toEqual([parent.id]);
});

test('only a coach herself steps down to athlete, which shows her health data to the others', async () => {
  const [coach, second] = await Promise.all([newCoach(), newCoach()]);
  const team = await createTeam(coach, 'First Team');
  await addCoach(coach, team, second);
  const change = { teamId: team.id, userId: coach.id, role: 'athlete' } as const;

  await refused(second.call('setMemberRole', change), 'notAllowed');
  await coach.call('setMemberRole', change);
  expect(await accessOf(coach)).toMatchObject({ manageTeamIds: [], coachIds: [second.id] });
});

test('leaving one of two teams keeps a coach of both, and leaves that team’s subgroups', async () => {
  const [coach, athlete] = await Promise.all([newCoach(), newAdult()]);
  const indoor = await createTeam(coach, 'Indoor', [athlete]);
  const beach = await createTeam(coach, 'Beach', [athlete]);
  await createSubgroup(coach, indoor, 'Setters', [athlete]);

  await athlete.call('leaveTeam', { teamId: indoor.id });
  expect(await accessOf(athlete)).toMatchObject({ teamIds: [beach.id], coachIds: [coach.id] });
});

test('a subgroup is one level deep and holds only active athletes of its team', async () => {
  const [coach, ana, bea, stranger, minor] = await Promise.all([
    newCoach(),
    newAdult(),
    newAdult(),
    newAdult(),
    newMinor(),
  ]);
  const team = await createTeam(coach, 'First Team', [ana, bea, minor]);
  const group = await createSubgroup(coach, team, 'Setters', [ana, stranger, minor]);
  for (const person of [stranger, minor]) expect((await accessOf(person)).teamIds).toEqual([]);
  await refused(createSubgroup(coach, group, 'Deeper', []), 'invalidInput');

  await coach.call('editSubgroup', { teamId: group.id, name: 'Liberos', userIds: [bea.id] });
  expect((await accessOf(ana)).teamIds).toEqual([team.id]);
  expect(await membershipOf(bea, group)).toMatchObject({ teamName: 'Liberos', status: 'active' });

  await coach.call('deleteTeam', { teamId: group.id });
  for (const person of [coach, bea]) expect((await accessOf(person)).teamIds).toEqual([team.id]);
});

test('deleting a team takes its subgroups, memberships, code and every permission with it', async () => {
  const [coach, athlete] = await Promise.all([newCoach(), newAdult()]);
  const before = await Promise.all([coach, athlete].map(accessOf));
  const team = await createTeam(coach, 'First Team', [athlete]);
  const group = await createSubgroup(coach, team, 'Setters', [athlete]);

  await coach.call('deleteTeam', { teamId: team.id });
  expect(await Promise.all([coach, athlete].map(accessOf))).toEqual(before);
  expect(await server.db.getAll('teams', [team.id, group.id])).toEqual([]);
  expect(await membershipOf(athlete, group)).toBeNull();
  await refused(joinTeam(athlete, team), 'codeNotValid');
});

test('a new name reaches every copy of it', async () => {
  const [coach, minor, parent] = await Promise.all([newCoach(), newMinor(), newAdult()]);
  const club = await coach.call('createClub', { name: 'Harbour VC' });
  const team = await createTeam(coach, 'U16');
  await joinTeam(minor, team, parent);
  await server.takeChanges();

  await coach.call('renameTeam', { teamId: team.id, name: 'U18' });
  await server.db.writeEach([coach, minor, parent], (writer, { id, name }) =>
    writer.update('users', id, { displayName: `${name}-Lee` }),
  );
  await server.settle();

  const [minorName, guardianName] = ['Mia Novak-Lee', 'Ana Silva-Lee'];
  expect(await membershipOf(minor, team)).toMatchObject({
    teamName: 'U18',
    userName: minorName,
    approverName: guardianName,
  });
  expect(await server.db.list('guardianLinks', { where: [['minorId', '==', minor.id]] })).toMatchObject([
    { minorName, guardianName },
  ]);
  expect(await server.db.get('clubs', club.id)).toMatchObject({ adminNames: { [coach.id]: 'Carla Ruiz-Lee' } });
});
