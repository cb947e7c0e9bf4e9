import { afterEach, expect, test } from 'vitest';
import { randomId, seesHealthOf } from '@fifthset/domain';
import { createSubgroup, createTeam, joinTeam, linkGuardian } from '../../emulator/club';
import { peopleOf, refused } from '../teams/people';
import { testServer } from '../testServer';

const server = testServer();
const { newCoach, newAdult, newMinor, accessOf, membershipOf } = peopleOf(server);
afterEach(() => void (server.now = Date.now));

test('a pending minor has and grants nothing until her own guardian approves', async () => {
  const [coach, minor, parent] = await Promise.all([newCoach(), newMinor(), newAdult()]);
  const team = await createTeam(coach, 'U16', [minor]);
  const approval = { teamId: team.id, minorId: minor.id, approved: true };
  for (const person of [coach, minor, parent]) await refused(person.call('decideMembership', approval), 'notAllowed');

  await linkGuardian(minor, parent);
  expect(await membershipOf(minor, team)).toMatchObject({ status: 'pending_guardian' });
  expect(await accessOf(minor)).toMatchObject({ teamIds: [], coachIds: [] });

  await parent.call('decideMembership', approval);
  expect(await membershipOf(minor, team)).toMatchObject({ status: 'active', approverName: parent.name });
  expect(await accessOf(minor)).toMatchObject({ teamIds: [team.id], coachIds: [coach.id] });
});

test('a declined request cannot be approved until the minor asks again', async () => {
  const [coach, minor, parent] = await Promise.all([newCoach(), newMinor(), newAdult()]);
  const team = await createTeam(coach, 'U16', [minor]);
  await linkGuardian(minor, parent);
  const decide = (approved: boolean) =>
    parent.call('decideMembership', { teamId: team.id, minorId: minor.id, approved });

  await decide(false);
  await refused(decide(true), 'alreadyDecided');
  await joinTeam(minor, team);
  expect(await membershipOf(minor, team)).toMatchObject({ status: 'pending_guardian' });
});

test('a minor cannot be her own guardian, whatever the letter case or tag', async () => {
  const mailbox = randomId();
  const [email, disguised] = [`${mailbox}@example.com`, ` ${mailbox.toUpperCase()}+mum@Example.com`];
  const minor = await newMinor({ email, guardianEmail: 'mum@example.com' });
  const [invite] = await server.db.list('guardianLinks', { where: [['minorId', '==', minor.id]] });

  expect(invite).toMatchObject({ guardianEmail: 'mum@example.com', status: 'invited' });
  await refused(minor.call('acceptGuardianInvite', { linkId: invite!.id }), 'notAllowed');
  await refused(minor.call('inviteGuardian', { email: disguised }), 'ownAddress');
  await refused(newMinor({ email: `${mailbox}+kid@example.com`, guardianEmail: disguised }), 'ownAddress');
});

test('an invite is claimed only by an adult with that address, verified, while it stands', async () => {
  const [minor, friend, unverified, parent] = await Promise.all([
    newMinor(),
    newMinor(),
    newAdult('Una Verd', { emailVerified: false }),
    newAdult(),
  ]);
  await refused(linkGuardian(minor, unverified), 'emailNotVerified');
  await refused(linkGuardian(minor, friend), 'guardianMustBeAdult');

  const link = await minor.call('inviteGuardian', { email: parent.email });
  await minor.call('revokeGuardianLink', link);
  await refused(parent.call('acceptGuardianInvite', link), 'notFound');
  expect((await accessOf(minor)).guardianIds).toEqual([]);
});

test('a minor has at most four guardians and invites', async () => {
  const minor = await newMinor();
  const invite = (name: string) => minor.call('inviteGuardian', { email: `${name}@example.com` });
  for (const name of ['mum', 'dad', 'gran', 'aunt', 'mum']) await invite(name);
  await refused(invite('uncle'), 'tooManyGuardians');
});

test('a guardian sees health data only while the minor shares it', async () => {
  const [minor, parent] = await Promise.all([newMinor(), newAdult()]);
  const linkId = await linkGuardian(minor, parent);
  const sees = async () => seesHealthOf(parent.id, await accessOf(minor), server.now());

  await refused(parent.call('shareHealth', { linkId, shared: true }), 'notAllowed');
  expect(await sees()).toBe(false);
  await minor.call('shareHealth', { linkId, shared: true });
  expect(await sees()).toBe(true);

  await minor.call('revokeGuardianLink', { linkId });
  await linkGuardian(minor, parent);
  expect(await sees()).toBe(false);
});

test('with her last guardian gone a minor is pending again, and approval restores her subgroups', async () => {
  const [coach, minor, mother, father] = await Promise.all([newCoach(), newMinor(), newAdult(), newAdult()]);
  const team = await createTeam(coach, 'U16');
  await joinTeam(minor, team, mother);
  const group = await createSubgroup(coach, team, 'Setters', [minor]);
  const [first, last] = [await linkGuardian(minor, mother), await linkGuardian(minor, father)];

  await mother.call('revokeGuardianLink', { linkId: first });
  expect(await membershipOf(minor, team)).toMatchObject({ status: 'active' });
  await minor.call('revokeGuardianLink', { linkId: last });
  expect(await membershipOf(minor, team)).toMatchObject({ status: 'pending_guardian' });
  expect(await accessOf(minor)).toMatchObject({ teamIds: [], coachIds: [], guardianIds: [] });

  await joinTeam(minor, team, father);
  expect((await accessOf(minor)).teamIds).toEqual([team.id, group.id]);
});

test('on the 18th birthday guardian access ends and pending memberships become active', async () => {
  const [coach, minor, parent] = await Promise.all([newCoach(), newMinor(), newAdult()]);
  const team = await createTeam(coach, 'U18', [minor]);
  const linkId = await linkGuardian(minor, parent);
  await minor.call('shareHealth', { linkId, shared: true });
  const asMinor = await accessOf(minor);

  server.now = () => asMinor.adultAt - 1;
  await server.sweep();
  expect(await accessOf(minor)).toEqual(asMinor);

  server.now = () => asMinor.adultAt;
  expect(seesHealthOf(parent.id, asMinor, server.now())).toBe(false);
  await refused(parent.call('decideMembership', { teamId: team.id, minorId: minor.id, approved: false }), 'notAllowed');
  await server.sweep();
  expect(await accessOf(minor)).toMatchObject({ guardianIds: [], healthGuardianIds: [], coachIds: [coach.id] });
  expect(await membershipOf(minor, team)).toMatchObject({ status: 'active' });
  expect(await server.db.get('guardianLinks', linkId)).toMatchObject({ status: 'revoked' });
});
