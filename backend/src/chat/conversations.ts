import { createHash } from 'node:crypto';
import { MAX_COUNTED, participantsOf, unique, type Conversation, type Query } from '@fifthset/domain';
import type { Context } from '../server/area';
import { inParallel } from '../server/inParallel';
import { deriveConversation } from './deriveConversation';

/** The same id for the same parts. It is hashed because a conversation outlives the accounts in it. */
export function conversationIdFor(...parts: string[]): string {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 32);
}

export function knowing(userId: string): Query<'conversations'> {
  return { where: [['knownIds', 'array-contains', userId]] };
}

/** Both writers of `recent` use it, so that a deleted account's id goes whichever of them runs last. */
function withoutDeletedSenders(recent: Conversation['recent'], names: Conversation['names']): Conversation['recent'] {
  return recent.map(({ senderId, sentAt }) => ({ senderId: senderId && senderId in names ? senderId : null, sentAt }));
}

/** Brings a conversation's people up to date. It also creates a team's, and removes one whose team or people are gone. */
export async function refreshConversation(id: string, { db, now }: Context): Promise<void> {
  const { value, readAt } = await db.snapshot((reader) => deriveConversation(reader, id, now));

  if (value) {
    const { conversation } = value;
    await db.publish('conversations', id, {
      readAt,
      fields(current) {
        if (!current) return conversation.type === 'team' ? { ...conversation, chosenIds: [], recent: [] } : null;
        return {
          ...conversation,
          chosenIds: current.chosenIds.filter((userId) => userId in conversation.names),
          recent: withoutDeletedSenders(current.recent, conversation.names),
        };
      },
    });
    // The team may have been deleted, and cleared away, since the snapshot.
    if (!conversation.teamId || (await db.get('teams', conversation.teamId))) return;
  }

  await db.deleteAll('messages', { parentId: id });
  await db.write((writer) => writer.delete('conversations', id));
}

export async function refreshConversations(conversations: readonly { id: string }[], context: Context): Promise<void> {
  await inParallel(unique(conversations.map(({ id }) => id)), (id) => refreshConversation(id, context));
}

/** It is stored with nobody in it and then filled, so that a change of access at that moment can't miss it. */
export async function startConversation(
  seed: Pick<Conversation, 'id' | 'type' | 'teamId' | 'title' | 'chosenIds'>,
  context: Context,
): Promise<{ conversationId: string }> {
  const nobody = participantsOf(seed, [], context.now);
  await context.db.createMissing('conversations', [
    { ...seed, ...nobody, knownIds: seed.chosenIds, names: {}, recent: [] },
  ]);
  await refreshConversation(seed.id, context);
  return { conversationId: seed.id };
}

export async function refreshRecent(id: string, { db }: Context): Promise<void> {
  const { value: messages, readAt } = await db.snapshot((reader) =>
    reader.list('messages', {
      parentId: id,
      where: [['deleted', '==', false]],
      orderBy: ['sentAt', 'desc'],
      limit: MAX_COUNTED + 1,
    }),
  );
  await db.publish('conversations', id, {
    readAt,
    guard: 'recentReadAt',
    fields: (current) => current && { recent: withoutDeletedSenders(messages, current.names) },
  });
}
