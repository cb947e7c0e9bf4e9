import { unique } from '@fifthset/domain';
import type { Eraser } from '../server/area';
import { inParallel } from '../server/inParallel';
import { knowing, refreshConversations } from './conversations';

const PAGE_SIZE = 500;
const WITHOUT_MEDIA = { mediaKey: null, durationSec: null, deleted: true };

/** What they wrote stays, from a "deleted user". Their photos and recordings go. */
const disownMessages: Eraser = async (userId, context) => {
  const { db, media } = context;
  const messages = await db.pick('messages', ['conversationId', 'mediaKey'], {
    where: [['senderId', '==', userId]],
    limit: PAGE_SIZE,
  });

  await inParallel(unique(messages.flatMap(({ mediaKey }) => mediaKey ?? [])), async (key) => media?.delete(key));
  await db.writeEach(messages, (writer, { id, conversationId, mediaKey }) =>
    writer.update('messages', [conversationId, id], { senderId: null, ...(mediaKey && WITHOUT_MEDIA) }),
  );
  if (messages.length === PAGE_SIZE) await disownMessages(userId, context);
};

export const eraseFromChats: Eraser = async (userId, context) => {
  await disownMessages(userId, context);
  await refreshConversations(await context.db.pick('conversations', [], knowing(userId)), context);
  await context.db.deleteAll('reads', { parentId: userId });
};
