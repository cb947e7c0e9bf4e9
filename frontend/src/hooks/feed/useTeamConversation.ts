import { isMemberOf, Refusal, type Conversation } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { useConversations } from '../chat/useConversations';

const NOT_ALLOWED = new Refusal('notAllowed');

/** A feed takes its names from the team's conversation, which knows former members too and is open to guardians. */
export function useTeamConversation(teamId: string | undefined): Loadable<Conversation> {
  const access = useAccess();
  const { data: conversations, error, retry } = useConversations();
  const data = conversations?.find(({ id }) => id === teamId);

  // For someone who has only just joined, it is still on its way.
  const shutOut = conversations && !data && teamId !== undefined && !isMemberOf(access, teamId);
  return { data, error: shutOut ? NOT_ALLOWED : error, retry };
}
