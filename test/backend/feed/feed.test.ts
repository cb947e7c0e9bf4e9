import { expect, test } from 'vitest';
import { newOwnedId } from '@fifthset/domain';
import { createSubgroup } from '../../emulator/club';
import type { Person } from '../../emulator/localServer';
import { openScene, REFUSED } from '../chat/scene';

async function openFeed() {
  const scene = await openScene();
  const { server, team, as } = scene;

  /** A post with a photo and a poll by `author`, and a comment and a vote on them by `reader`. */
  async function fill(author: Person, reader: Person, teamId = team.id) {
    const by = ({ id }: Person) => ({ id: newOwnedId(id), authorId: id, teamId, createdAt: 0 });
    const post = { ...by(author), text: 'We won', mediaKey: newOwnedId(author.id) };
    const poll = { ...by(author), question: 'Pizza?', options: ['Yes', 'No'], multi: false, closesAt: null };
    const comment = { ...by(reader), postId: post.id, text: 'Well played' };
    const vote = { id: reader.id, pollId: poll.id, userId: reader.id, optionIdx: [0] };

    await as(author).putOnce('posts', post.id, post);
    await as(author).putOnce('polls', poll.id, poll);
    await as(reader).putOnce('comments', [post.id, comment.id], comment);
    await as(reader).put('votes', [poll.id, vote.id], vote);
    await server.settle();
    return { postId: post.id, pollId: poll.id, commentId: comment.id, mediaKey: post.mediaKey };
  }

  async function counts() {
    const names = ['posts', 'comments', 'polls', 'votes'] as const;
    return Promise.all(names.map(async (name) => (await server.db.list(name, {})).length));
  }

  return { ...scene, fill, counts };
}

test('a coach removes what others wrote, with all that hangs on it, and a teammate cannot', async () => {
  const { server, coach, adult, minor, fill, counts } = await openFeed();
  const { mediaKey, ...ids } = await fill(adult, adult);
  for (const call of ['removePost', 'removePoll', 'removeComment'] as const) {
    await expect(minor.call(call, ids)).rejects.toMatchObject(REFUSED);
  }

  await coach.call('removeComment', await fill(adult, minor));
  await coach.call('removePost', ids);
  await coach.call('removePoll', ids);
  await server.settle();
  expect(await counts()).toEqual([1, 0, 1, 1]);
  expect(server.deletedMedia).toEqual([mediaKey]);
});

test('a deleted account takes its posts, polls, comments, votes and photos, and a deleted team the rest', async () => {
  const { server, team, coach, adult, fill, counts } = await openFeed();
  const [hers, coaches] = [await fill(adult, coach), await fill(coach, adult)];

  await adult.call('deleteAccount', {});
  await server.settle();
  expect(await counts()).toEqual([1, 0, 1, 0]);
  expect(new Set(server.deletedMedia)).toEqual(new Set([hers.mediaKey]));

  await coach.call('deleteTeam', { teamId: team.id });
  await server.settle();
  expect(await counts()).toEqual([0, 0, 0, 0]);
  expect(server.deletedMedia).toContain(coaches.mediaKey);
});

test('the feed of a subgroup with only a minor in it is open to her guardian', async () => {
  const { team, coach, adult, minor, mother, as, fill } = await openFeed();
  const { id: teamId } = await createSubgroup(coach, team, 'Setters', [minor]);
  const { postId } = await fill(coach, minor, teamId);

  expect(await as(mother).list('posts', { where: [['teamId', '==', teamId]] })).toHaveLength(1);
  expect(await as(mother).list('comments', { parentId: postId })).toHaveLength(1);
  await expect(as(adult).list('comments', { parentId: postId })).rejects.toMatchObject(REFUSED);
});
