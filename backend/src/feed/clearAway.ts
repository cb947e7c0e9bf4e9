import type { Filter } from '@fifthset/domain';
import type { Context, Eraser, Reaction } from '../server/area';
import { inParallel } from '../server/inParallel';

async function deletePostsAndPolls(filter: Filter<'teamId' | 'authorId'>, { db, media }: Context): Promise<void> {
  const query = { where: [filter] };
  const mediaKeys = (await db.pick('posts', ['mediaKey'], query)).flatMap(({ mediaKey }) => mediaKey ?? []);

  await inParallel(mediaKeys, async (key) => media?.delete(key));
  await db.deleteAll('posts', query, ['comments']);
  await db.deleteAll('polls', query, ['votes']);
}

export const clearAfterPost: Reaction<'posts'> = async ({ id, before, after }, { db, media }) => {
  if (after) return;
  await db.deleteAll('comments', { parentId: id });
  if (before?.mediaKey) await media?.delete(before.mediaKey);
};

export const clearAfterPoll: Reaction<'polls'> = async ({ id, after }, { db }) => {
  if (!after) await db.deleteAll('votes', { parentId: id });
};

export const clearAfterTeam: Reaction<'teams'> = async ({ id, after }, context) => {
  if (!after) await deletePostsAndPolls(['teamId', '==', id], context);
};

export const eraseFromFeeds: Eraser = async (userId, context) => {
  await deletePostsAndPolls(['authorId', '==', userId], context);
  await context.db.deleteAll('comments', { where: [['authorId', '==', userId]] });
  await context.db.deleteAll('votes', { where: [['userId', '==', userId]] });
};
