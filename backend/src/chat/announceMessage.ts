import type { ChatMessage } from '@fifthset/domain';
import type { Announcer } from '../server/area';
import { deriveConversation } from './deriveConversation';

const PREVIEW_LENGTH = 140;

function previewOf({ kind, text }: ChatMessage): string {
  if (text === null) return kind === 'photo' ? 'Photo' : 'Voice message';
  const characters = [...text];
  return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : text;
}

export const announceMessage: Announcer<'messages'> = async ({ id, before, after }, { db, now }) => {
  if (before || !after) return [];

  // The stored lists may still name someone who has just been removed, and a push carries the message's words.
  const [message, derived] = await Promise.all([
    db.get('messages', [after.conversationId, id]),
    deriveConversation(db, after.conversationId, now),
  ]);
  const sender = derived?.users.find((user) => user.id === message?.senderId);
  if (!message || message.deleted || !derived || !sender) return [];

  const { title, memberIds, guardianIds } = derived.conversation;
  const listeners = new Set([...memberIds, ...guardianIds]);
  const push = title
    ? { title, body: `${sender.displayName}: ${previewOf(message)}` }
    : { title: sender.displayName, body: previewOf(message) };

  return derived.users
    .filter((user) => user !== sender && listeners.has(user.id) && user.notify.messages)
    .map((user) => ({ ...push, userId: user.id }));
};
