import { addedOrRemoved } from '@fifthset/domain';
import type { Context, Reaction } from '../server/area';
import { knowing, refreshConversations, refreshRecent } from './conversations';

/** Every way into or out of a team or a guardianship ends in `access`, so this one reaction covers them all. */
export const followAccess: Reaction<'access'> = async ({ id: userId, before, after }, context) => {
  const teamIds = addedOrRemoved(before?.teamIds, after?.teamIds);
  const everywhere = addedOrRemoved(before?.guardianIds, after?.guardianIds).length > 0;
  if (!everywhere && teamIds.length === 0 && addedOrRemoved(before?.coachIds, after?.coachIds).length === 0) return;

  const known = await context.db.pick('conversations', ['teamId'], knowing(userId));
  const affected = known.filter(({ teamId }) => everywhere || teamId === null || teamIds.includes(teamId));
  // A team's conversation may not know a newcomer yet.
  const teams = everywhere ? [...teamIds, ...(after?.teamIds ?? [])] : teamIds;
  await refreshConversations([...affected, ...teams.map((id) => ({ id }))], context);
};

export const followUser: Reaction<'users'> = async ({ id, before, after }, context) => {
  if (!before || !after || before.displayName === after.displayName) return;
  await refreshConversations(await context.db.pick('conversations', [], knowing(id)), context);
};

export const followTeam: Reaction<'teams'> = async ({ id, before, after }, context) => {
  if (before?.name === after?.name) return;
  const groups = after ? [] : await context.db.pick('conversations', [], { where: [['teamId', '==', id]] });
  await refreshConversations([{ id }, ...groups], context);
};

export const followMessage: Reaction<'messages'> = async ({ before, after }, context) => {
  // Deleting a team or an account changes thousands of messages at once, and none of those needs a recount.
  if (after?.senderId) await refreshRecent(after.conversationId, context);
  if (before?.mediaKey && !after?.mediaKey) await context.media?.delete(before.mediaKey);
};

export async function followBirthdays(context: Context): Promise<void> {
  const due = await context.db.pick('conversations', [], { where: [['reviewAt', '<=', context.now]] });
  await refreshConversations(due, context);
}
