import { expect, test } from 'vitest';
import { newOwnedId, unreadIn } from '@fifthset/domain';
import type { Person } from '../../emulator/localServer';
import { openScene } from './scene';

const photoFrom = ({ id }: Person) => ({ kind: 'photo', mediaKey: newOwnedId(id) }) as const;

test('a message sent twice is stored, counted and pushed once, to everyone else who wants pushes', async () => {
  const { server, team, coach, adult, minor, mother, as, say, read } = await openScene();
  await as(adult).patch('users', adult.id, { notify: { messages: false, highRisk: true } });
  await say(coach, team.id, await say(coach, team.id, 'Hall 2 tonight'));
  await server.settle();

  const push = { title: 'Harbour', body: 'Carla Ruiz: Hall 2 tonight' };
  expect(await read(adult, team.id)).toEqual(['Hall 2 tonight']);
  expect(new Set(server.pushes)).toEqual(new Set([minor, mother].map(({ id }) => ({ ...push, userId: id }))));
  const conversation = await server.db.require('conversations', team.id);
  expect([coach, adult].map(({ id }) => unreadIn(conversation, id))).toEqual([0, 1]);
});

test('deleting a photo removes its file, and it no longer counts as unread', async () => {
  const { server, coach, adult, as, say, direct } = await openScene();
  const chat = await direct(coach, adult);
  const { id, mediaKey } = await say(coach, chat, photoFrom(coach));
  await server.settle();

  await as(coach).patch('messages', [chat, id], { deleted: true, mediaKey: null });
  await server.settle();
  expect(server.deletedMedia).toEqual([mediaKey]);
  expect(server.pushes).toEqual([{ userId: adult.id, title: 'Carla Ruiz', body: 'Photo' }]);
  expect(unreadIn(await server.db.require('conversations', chat), adult.id)).toBe(0);
});

test('conversations follow a renamed team or person, and go with their team', async () => {
  const { server, team, coach, adult, minor, as, say, group } = await openScene();
  const chat = await group(coach, [adult, minor], 'once');
  expect(await group(coach, [adult, minor], 'once')).toBe(chat);
  const { mediaKey } = await say(adult, chat, photoFrom(adult));
  await coach.call('renameTeam', { teamId: team.id, name: 'Harbour Women' });
  await as(adult).patch('users', adult.id, { displayName: 'Ida Lund' });
  await server.settle();
  expect(await server.db.getAll('conversations', [team.id, chat])).toMatchObject([
    { title: 'Harbour Women', names: { [adult.id]: 'Ida Lund' } },
    { title: 'Car share', names: { [adult.id]: 'Ida Lund' } },
  ]);

  await coach.call('deleteTeam', { teamId: team.id });
  await server.settle();
  expect(await server.db.list('conversations', {})).toEqual([]);
  expect(await server.db.list('messages', {})).toEqual([]);
  expect(server.deletedMedia).toEqual([mediaKey]);
});

test('a deleted account leaves its words without a sender, and no name, id or file', async () => {
  const { server, team, coach, adult, minor, as, say, read, direct, group } = await openScene();
  const [ofTwo, ofThree] = [await direct(adult, coach), await group(adult, [coach, minor])];
  for (const chat of [ofTwo, ofThree, team.id]) await say(adult, chat, 'Goodbye');
  const { mediaKey } = await say(adult, team.id, photoFrom(adult));
  await as(adult).put('reads', [adult.id, team.id], { id: team.id, readUpTo: 1 });
  await server.settle();

  await adult.call('deleteAccount', {});
  // The trigger on her vanished access usually outruns the erasers.
  const deletion = await server.takeChanges();
  await server.db.write((writer) => writer.delete('access', adult.id));
  await server.settle();
  await Promise.all(deletion.map(server.react));
  await server.settle();
  const left = await Promise.all((['conversations', 'messages'] as const).map((name) => server.db.list(name, {})));
  expect(JSON.stringify(left)).not.toMatch(new RegExp(`${adult.id}|${adult.name}`));
  expect(await server.db.list('reads', {})).toEqual([]);
  expect(server.deletedMedia).toContain(mediaKey);
  expect(await read(coach, ofTwo)).toEqual(['Goodbye']);
  expect(await server.db.get('conversations', ofTwo)).toMatchObject({ frozen: true });
});
