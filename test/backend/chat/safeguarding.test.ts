import { expect, test } from 'vitest';
import { addCoach, createSubgroup, createTeam, joinTeam, linkGuardian } from '../../emulator/club';
import { bornYearsAgo, idsOf, openScene, REFUSED } from './scene';

const PATIENT = { timeout: 45_000 };

test('a guardian reads and writes in every kind of conversation, also one that began before her link', async () => {
  const { server, team, coach, adult, minor, mother, say, read, direct, group } = await openScene();
  const subgroup = await createSubgroup(coach, team, 'Setters', [minor]);
  const { conversationId: ofSubgroup } = await coach.call('openTeamChat', { teamId: subgroup.id });
  const chats = [await direct(coach, minor), await group(adult, [coach, minor]), team.id, ofSubgroup];
  for (const chat of chats) {
    await say(coach, chat, 'Bring knee pads');
    await say(mother, chat, 'She will');
  }

  const father = await server.signUp('Hans Holt');
  await linkGuardian(minor, father);
  await server.settle();
  for (const chat of chats) expect(await read(father, chat)).toEqual(['Bring knee pads', 'She will']);
});

test('only her coach or guardian can begin a direct conversation with a minor, and she cannot begin one', async () => {
  const { server, coach, adult, minor, mother, say, read, direct } = await openScene();
  const otherCoach = await server.signUp('Otto Lind', { role: 'coach' });
  await joinTeam(minor, await createTeam(otherCoach, 'Not approved'));

  await expect(direct(adult, minor)).rejects.toMatchObject({ code: 'directChatNotAllowed' });
  await expect(direct(minor, adult)).rejects.toMatchObject({ code: 'directChatNotAllowed' });
  await expect(direct(otherCoach, minor)).rejects.toMatchObject({ code: 'notTeammates' });
  await expect(direct(minor, coach)).rejects.toMatchObject({ code: 'minorCannotStartChat' });
  expect(await direct(minor, mother)).toBe(await direct(mother, minor));

  const chat = await direct(coach, minor);
  expect(await direct(minor, coach)).toBe(chat);
  await say(minor, chat, 'Hello');
  expect(await read(mother, chat)).toEqual(['Hello']);
  await expect(read(adult, chat)).rejects.toMatchObject(REFUSED);
});

test('a group is no way to be alone with a minor', async () => {
  const { coach, adult, minor, mother, say, read, group } = await openScene();
  for (const others of [[minor], [minor, minor], [minor, adult]]) {
    await expect(group(adult, others)).rejects.toMatchObject({ code: 'invalidInput' });
  }
  await expect(group(adult, [minor, mother])).rejects.toMatchObject({ code: 'notTeammates' });
  await expect(group(mother, [minor, adult])).rejects.toMatchObject(REFUSED);

  const conversationId = await group(adult, [minor, coach]);
  await say(adult, conversationId, 'Three of us');
  await mother.call('leaveGroupChat', { conversationId });
  await coach.call('leaveGroupChat', { conversationId });

  await expect(say(adult, conversationId, 'Two of us')).rejects.toMatchObject(REFUSED);
  await expect(read(coach, conversationId)).rejects.toMatchObject(REFUSED);
  expect(await read(mother, conversationId)).toEqual(['Three of us']);
});

test('once her last guardian has gone nobody reaches a minor, even before the triggers run', async () => {
  const { server, team, coach, adult, minor, mother, say, read, direct, group } = await openScene();
  const [ofTwo, ofThree] = [await direct(coach, minor), await group(coach, [adult, minor])];
  await mother.call('revokeGuardianLink', { linkId: await linkGuardian(minor, mother) });

  async function expectNoContact() {
    await expect(say(coach, ofTwo, 'Hello')).rejects.toMatchObject(REFUSED);
    await expect(say(minor, ofTwo, 'Hello')).rejects.toMatchObject(REFUSED);
    for (const chat of [ofThree, team.id]) await expect(read(minor, chat)).rejects.toMatchObject(REFUSED);
    for (const chat of [ofTwo, ofThree, team.id]) await expect(read(mother, chat)).rejects.toMatchObject(REFUSED);
  }
  await expectNoContact();
  await server.settle();
  await expectNoContact();
  expect(await server.db.get('conversations', ofTwo)).toMatchObject({ frozen: true, guardianIds: [] });

  const father = await server.signUp('Hans Holt');
  await joinTeam(minor, team, father);
  await server.settle();
  await say(coach, ofTwo, 'Welcome back');
  expect(await read(father, ofTwo)).toEqual(['Welcome back']);
});

test('a removed member and her guardian read and are pushed nothing further, even before the triggers run', async () => {
  const { server, team, coach, adult, minor, mother, say, read, direct, group } = await openScene();
  const [ofTwo, ofThree] = [await direct(coach, minor), await group(coach, [adult, minor])];
  await coach.call('removeMember', { teamId: team.id, userId: minor.id });
  const late = await server.takeChanges();

  for (const chat of [team.id, ofThree]) {
    await say(coach, chat, 'After she left');
    for (const gone of [minor, mother]) await expect(read(gone, chat)).rejects.toMatchObject(REFUSED);
    await expect(say(minor, chat, 'Still here')).rejects.toMatchObject(REFUSED);
  }
  await expect(say(coach, ofTwo, 'Hello')).rejects.toMatchObject(REFUSED);
  await server.settle();
  expect(server.pushes.map(({ userId }) => userId)).toEqual([adult.id, adult.id]);

  await Promise.all([...late, ...late].reverse().map(server.react));
  for (const { memberIds, guardianIds, names } of await server.db.getAll('conversations', [team.id, ofThree])) {
    expect([memberIds.sort(), guardianIds, names[minor.id]]).toEqual([idsOf(coach, adult), [], 'Mia Holt']);
  }
});

test('a thread that a removed member left open delivers nothing further', async () => {
  const { team, coach, adult, as, say } = await openScene();
  const heard: unknown[] = [];
  as(adult).watch(
    'messages',
    { query: { parentId: team.id } },
    {
      onData: (messages) => heard.push(messages),
      onError: (error) => heard.push(error),
    },
  );
  await expect.poll(() => heard, PATIENT).toEqual([[]]);

  await coach.call('removeMember', { teamId: team.id, userId: adult.id });
  await say(coach, team.id, 'After she left');
  await expect.poll(() => heard, PATIENT).toMatchObject([[], REFUSED]);
});

test('a coach who steps down can no longer write to a minor alone', async () => {
  const { team, coach, adult, minor, say, direct } = await openScene();
  await addCoach(coach, team, adult);
  const chat = await direct(adult, minor);
  await say(adult, chat, 'As your coach');

  await adult.call('setMemberRole', { teamId: team.id, userId: adult.id, role: 'athlete' });
  await expect(say(adult, chat, 'As your teammate')).rejects.toMatchObject(REFUSED);
});

test('on her 18th birthday her guardian leaves, and her conversation with a younger teammate closes', async () => {
  const { server, team, coach, minor, direct } = await openScene();
  const [younger, father] = await Promise.all([server.signUp('Zoe Park', bornYearsAgo(13)), server.signUp('Jun Park')]);
  await joinTeam(younger, team, father);
  const chats = [await direct(coach, minor), await direct(minor, younger), team.id];
  await server.settle();

  const { adultAt } = await server.db.require('access', minor.id);
  server.now = () => adultAt;
  await server.sweep();
  expect(await server.db.getAll('conversations', chats)).toMatchObject([
    { guardianIds: [], frozen: false, reviewAt: null },
    { guardianIds: [father.id], frozen: true },
    { guardianIds: [father.id], frozen: false },
  ]);
});
