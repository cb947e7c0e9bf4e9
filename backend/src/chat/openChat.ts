import { areTeammates, isMemberOf, mayBeginTalking, mayTalkDirectly, Refusal } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { conversationIdFor, refreshConversation, startConversation } from './conversations';

/** Two people have one direct conversation, whoever opens it and however often. */
export const openDirectChat: Handler<'openDirectChat'> = async ({ userId }, context) => {
  const { access, db, now } = context;
  if (userId === access.id) throw new Refusal('invalidInput');

  const other = await db.get('access', userId);
  if (!other || !mayTalkDirectly(access, other, now)) {
    throw new Refusal(other && areTeammates(access, other) ? 'directChatNotAllowed' : 'notTeammates');
  }

  const chosenIds = [access.id, userId].sort();
  const id = conversationIdFor('direct', ...chosenIds);
  if (!mayBeginTalking(access, other, now) && !(await db.get('conversations', id))) {
    throw new Refusal('minorCannotStartChat');
  }
  return startConversation({ id, type: 'direct', teamId: null, title: null, chosenIds }, context);
};

/** Triggers keep a team's conversation. This is for someone who arrives before they have run. */
export const openTeamChat: Handler<'openTeamChat'> = async ({ teamId }, context) => {
  if (!isMemberOf(context.access, teamId)) throw new Refusal('notAllowed');

  await refreshConversation(teamId, context);
  return { conversationId: teamId };
};
