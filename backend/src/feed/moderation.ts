import { isCoachOf, Refusal, type DocKey } from '@fifthset/domain';
import type { CallContext, Handler } from '../server/area';

async function removeAsCoach<Name extends 'posts' | 'comments' | 'polls'>(
  name: Name,
  key: DocKey<Name>,
  { access, db }: CallContext,
): Promise<void> {
  const record = await db.get(name, key);
  if (!record) return;
  if (!isCoachOf(access, record.teamId)) throw new Refusal('notAllowed');
  await db.write((writer) => writer.delete(name, key));
}

export const removePost: Handler<'removePost'> = ({ postId }, context) => removeAsCoach('posts', postId, context);

export const removePoll: Handler<'removePoll'> = ({ pollId }, context) => removeAsCoach('polls', pollId, context);

export const removeComment: Handler<'removeComment'> = ({ postId, commentId }, context) =>
  removeAsCoach('comments', [postId, commentId], context);
