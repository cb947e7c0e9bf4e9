import { expect, test } from 'vitest';
import { seesHealthOf } from '@fifthset/domain';
import { addCoach, createSubgroup, createTeam } from '../../emulator/club';
import { testServer } from '../testServer';
import { peopleOf, refused } from './people';

const server = testServer();
const { newCoach, newAdult, accessOf } = peopleOf(server);

/** A club whose admin has handed its one team over to a coach. */
async function newClub() {
  const [admin, coach, athlete] = await Promise.all([newCoach(), newCoach(), newAdult()]);
  const { id: clubId } = await admin.call('createClub', { name: 'Harbour VC' });
  const team = await createTeam(admin, 'First Team', [athlete], clubId);
  await addCoach(admin, team, coach);
  await admin.call('leaveTeam', { teamId: team.id });
  return { admin, coach, athlete, clubId, team };
}

test('a club admin who does not coach a team manages it, and sees no health data', async () => {
  const { admin, coach, athlete, clubId, team } = await newClub();
  const group = await createSubgroup(coach, team, 'Setters', [athlete]);

  expect(await accessOf(admin)).toMatchObject({ manageTeamIds: [team.id, group.id], teamIds: [], coachTeamIds: [] });
  expect(await accessOf(athlete)).toMatchObject({ clubIds: [clubId] });
  expect(seesHealthOf(admin.id, await accessOf(athlete), server.now())).toBe(false);
  expect(await server.db.get('loadSummaries', athlete.id)).toMatchObject({ coachIds: [coach.id] });
  await admin.call('removeMember', { teamId: team.id, userId: athlete.id });
});

test('only a coach of the club becomes an admin, and the last admin hands over first', async () => {
  const { admin, coach, athlete, clubId } = await newClub();
  await refused(admin.call('setClubAdmin', { clubId, userId: athlete.id, admin: true }), 'adminMustCoach');
  await refused(admin.call('setClubAdmin', { clubId, userId: admin.id, admin: false }), 'lastAdmin');

  await admin.call('setClubAdmin', { clubId, userId: coach.id, admin: true });
  await coach.call('setClubAdmin', { clubId, userId: admin.id, admin: false });
  expect(await accessOf(admin)).toMatchObject({ adminClubIds: [], clubIds: [], manageTeamIds: [] });
  expect(await server.db.get('clubs', clubId)).toMatchObject({ ownerId: coach.id, adminIds: [coach.id] });
});

test('only an admin takes a team out of a club or into one', async () => {
  const { admin, coach, clubId, team } = await newClub();
  const own = await createTeam(admin, 'Beach');
  await refused(coach.call('moveTeam', { teamId: team.id, clubId: null }), 'notAllowed');
  await refused(createTeam(coach, 'Second Team', [], clubId), 'notAllowed');

  await admin.call('moveTeam', { teamId: own.id, clubId });
  await admin.call('moveTeam', { teamId: team.id, clubId: null });
  expect(await server.db.get('clubs', clubId)).toMatchObject({ teamIds: [own.id] });
  expect((await accessOf(admin)).manageTeamIds).toEqual([own.id]);
  await refused(coach.call('moveTeam', { teamId: team.id, clubId }), 'notAllowed');
});

test('a deleted club’s teams carry on by themselves', async () => {
  const { admin, coach, athlete, clubId, team } = await newClub();

  await admin.call('deleteClub', { clubId });
  expect(await server.db.get('teams', team.id)).toMatchObject({ clubId: null, coachIds: [coach.id] });
  expect(await accessOf(admin)).toMatchObject({ adminClubIds: [], clubIds: [], manageTeamIds: [] });
  expect(await accessOf(athlete)).toMatchObject({ teamIds: [team.id], clubIds: [] });
});
