import { isMemberOf, Refusal } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { conversationIdFor, refreshConversation, startConversation } from './conversations';

export const createGroupChat: Handler<'createGroupChat'> = async ({ requestId, teamId, title, userIds }, context) => {
  const { access, db } = context;
  if (!isMemberOf(access, teamId)) throw new Refusal('notAllowed');
  if (userIds.includes(access.id)) throw new Refusal('invalidInput');

  const teammates = (await db.getAll('access', userIds)).filter((other) => isMemberOf(other, teamId));
  if (teammates.length < userIds.length) throw new Refusal('notTeammates');

  const id = conversationIdFor('group', access.id, requestId);
  return startConversation({ id, type: 'group', teamId, title, chosenIds: [access.id, ...userIds] }, context);
};

/** For members. A guardian stays for as long as their minor does. */
export const leaveGroupChat: Handler<'leaveGroupChat'> = async ({ conversationId }, context) => {
  const { caller, db } = context;

  await db.transaction(async (tx) => {
    const { type, chosenIds, knownIds } = await tx.require('conversations', conversationId);
    if (type !== 'group' || !knownIds.includes(caller.id)) throw new Refusal('notAllowed');
    tx.update('conversations', conversationId, { chosenIds: chosenIds.filter((id) => id !== caller.id) });
  });
  await refreshConversation(conversationId, context);
};
