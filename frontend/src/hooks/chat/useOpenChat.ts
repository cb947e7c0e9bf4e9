import type { Conversation } from '@fifthset/domain';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useConversations } from './useConversations';

interface OpenChat {
  direct: (userId: string) => void;
  team: (teamId: string) => void;
  busy: boolean;
}

/** Goes to a conversation, which the server starts if need be. A refusal is explained in a dialog. */
export function useOpenChat(how: 'navigate' | 'replace' = 'navigate'): OpenChat {
  const { call } = useServices();
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const { data: conversations } = useConversations();

  const { run, busy } = useAction(
    async (isWanted: (conversation: Conversation) => boolean, start: () => Promise<{ conversationId: string }>) => {
      const known = conversations?.find(isWanted);
      const params = known ? { conversationId: known.id } : await start();
      if (how === 'replace') navigation.replace('Conversation', params);
      else navigation.navigate('Conversation', params);
    },
  );

  return {
    busy,
    direct: (userId) =>
      run(
        ({ type, memberIds }) => type === 'direct' && memberIds.join() === [user.id, userId].sort().join(),
        () => call('openDirectChat', { userId }),
      ),
    team: (teamId) =>
      run(
        ({ id }) => id === teamId,
        () => call('openTeamChat', { teamId }),
      ),
  };
}
