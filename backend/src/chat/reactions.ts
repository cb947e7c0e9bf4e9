import type { Access } from '@fifthset/domain';
import type { Change, Context, Reaction } from '../server/area';
import { knowing, refreshConversations, refreshRecent } from './conversations';

type IdList = keyof Pick<Access, 'teamIds' | 'coachIds' | 'guardianIds'>;

function addedOrRemoved({ before, after }: Change<'access'>, list: IdList): string[] {
  const [was, is] = [before?.[list] ?? [], after?.[list] ?? []];
  return [...was, ...is].filter((id) => was.includes(id) !== is.includes(id));
}

/** Every way into or out of a team or a guardianship ends in `access`, so this one reaction covers them all. */
export const followAccess: Reaction<'access'> = async (change, context) => {
  const teamIds = addedOrRemoved(change, 'teamIds');
  const everywhere = addedOrRemoved(change, 'guardianIds').length > 0;
  if (!everywhere && teamIds.length === 0 && addedOrRemoved(change, 'coachIds').length === 0) return;

  const known = await context.db.pick('conversations', ['teamId'], knowing(change.id));
  const affected = known.filter(({ teamId }) => everywhere || teamId === null || teamIds.includes(teamId));
  // A team's conversation may not know a newcomer yet.
  const teams = everywhere ? [...teamIds, ...(change.after?.teamIds ?? [])] : teamIds;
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
