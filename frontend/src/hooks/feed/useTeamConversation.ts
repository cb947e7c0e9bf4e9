import type { Conversation } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { useConversations } from '../chat/useConversations';

/** A feed takes its names from the team's conversation, which knows former members too and is open to guardians. */
export function useTeamConversation(teamId: string | undefined): Loadable<Conversation> {
  const conversations = useConversations();
  return { ...conversations, data: conversations.data?.find(({ id }) => id === teamId) };
}
