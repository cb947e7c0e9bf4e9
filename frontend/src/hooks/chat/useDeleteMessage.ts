import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import type { Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';
import type { ThreadMessage } from './useThread';

const STRIPPED = { deleted: true, text: null, mediaKey: null, durationSec: null };

/** A sent message leaves "Message deleted" behind, and the server removes its file. An unsent one just goes. */
export function useDeleteMessage(message: ThreadMessage): Action {
  const { t } = useTranslation(['chat', 'common']);
  const { documents, media } = useServices();
  const { unsentMessages } = useWorkspace().stores;

  return useConfirmedAction(
    () => ({
      title: t('message.deleteTitle'),
      message: t(message.state ? 'message.discardMessage' : 'message.deleteMessage'),
      confirm: t('common:delete'),
    }),
    async () => {
      if (!message.state) return documents.patch('messages', [message.conversationId, message.id], STRIPPED);

      if (message.uploaded && message.mediaKey) await media?.delete(message.mediaKey);
      unsentMessages.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== message.id) }));
    },
  );
}
