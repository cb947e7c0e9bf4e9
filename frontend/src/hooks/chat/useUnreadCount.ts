import { sum } from '@fifthset/domain';
import { useConversations } from './useConversations';

/** Unread messages in all of the user's conversations, and 0 until that is known. Show it with `formatCount`. */
export function useUnreadCount(): number {
  return sum(useConversations().data?.map(({ unread }) => unread) ?? []);
}
