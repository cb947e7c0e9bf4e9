import type { Conversation } from './records';

/** Counts are exact up to here. Anything higher only means "more than this". */
export const MAX_COUNTED = 20;

export function unreadIn({ recent }: Pick<Conversation, 'recent'>, userId: string, readUpTo = 0): number {
  return recent.filter(({ senderId, sentAt }) => senderId !== userId && sentAt > readUpTo).length;
}
