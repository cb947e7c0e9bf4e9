import { localDay, MAX_COUNTED, type ChatMessage, type Conversation, type Day } from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatRelativeDay, formatTime } from './dates';
import { joinFacts } from './text';

/** `3`, or `20+` past the point where counting stops. */
export function formatCount(count: number): string {
  return count > MAX_COUNTED ? `${MAX_COUNTED}+` : String(count);
}

/** `Today, 18:05`. */
export function formatMoment(instant: number, today: Day): string {
  return `${formatRelativeDay(localDay(instant), today)}, ${formatTime(instant)}`;
}

export function nameIn(conversation: Conversation | undefined, userId: string | null | undefined): string {
  return (userId && conversation?.names[userId]) || i18n.t('deletedUser', { ns: 'chat' });
}

export function namesIn(conversation: Conversation, userIds: readonly string[]): string {
  return userIds.map((id) => nameIn(conversation, id)).join(', ');
}

/** A direct conversation is named after the other person, and for a guardian after both. */
export function conversationTitle(conversation: Conversation, viewerId: string): string {
  const { title, memberIds } = conversation;
  if (title) return title;

  const [first, second] = memberIds.filter((id) => id !== viewerId);
  if (memberIds.includes(viewerId)) return nameIn(conversation, first);
  return i18n.t('pair', { ns: 'chat', first: nameIn(conversation, first), second: nameIn(conversation, second) });
}

/** Who reads along: the guardians of a direct conversation by name, and a larger one's people by number. */
export function describeAudience(conversation: Conversation): string {
  const t = i18n.getFixedT(null, 'chat');
  const { type, memberIds } = conversation;
  const guardianIds = conversation.guardianIds.filter((id) => !memberIds.includes(id));
  const count = guardianIds.length;

  if (type !== 'direct') {
    return joinFacts(t('thread.members', { count: memberIds.length }), count > 0 && t('thread.guardians', { count }));
  }
  return count > 0 ? t('thread.withGuardians', { count, names: namesIn(conversation, guardianIds) }) : '';
}

/** A message in one line. */
export function describeMessage({ deleted, kind, text }: ChatMessage): string {
  if (deleted) return i18n.t('message.deleted', { ns: 'chat' });
  return kind === 'text' ? (text ?? '') : i18n.t(`message.${kind}`, { ns: 'chat' });
}
