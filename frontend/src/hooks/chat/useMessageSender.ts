import { useMemo } from 'react';
import { isRefusal, newOwnedId, randomId, Refusal } from '@fifthset/domain';
import { useServices } from '../../context/services';
import { useWorkspace, type Workspace } from '../../context/workspace';
import type { Services } from '../../services/createServices';
import type { UnsentMessage } from '../../store/unsentMessages';
import { describeError } from '../../utils/errors';

type Content = Pick<UnsentMessage, 'kind'> & Partial<Pick<UnsentMessage, 'text' | 'file' | 'durationSec'>>;

export interface MessageSender {
  /** Shows the message at once. If it can't be delivered it stays on this device, marked for a retry. */
  send: (content: Content) => void;
  /** The message keeps its id and media key, so one that did arrive the first time is not doubled. */
  retry: (message: UnsentMessage) => void;
}

function createSender(conversationId: string, { documents, media }: Services, workspace: Workspace): MessageSender {
  const { userId, stores } = workspace;
  let lastWrite = Promise.resolve();

  function update(id: string, changes: Partial<UnsentMessage>): void {
    stores.unsentMessages.setState(({ messages }) => ({
      messages: messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
    }));
  }

  async function deliver(message: UnsentMessage): Promise<void> {
    const { id, file, mediaKey, uploaded } = message;
    if (!stores.status.getState().online) throw new Refusal('noConnection');

    if (file && mediaKey && !uploaded) {
      await media?.put(mediaKey, file);
      update(id, { uploaded: true });
    }
    // One write at a time keeps quick messages in order, while a slow upload holds none of them up.
    const write = (): Promise<void> => documents.putOnce('messages', [conversationId, id], message);
    await (lastWrite = lastWrite.then(write, write));
  }

  function attempt(message: UnsentMessage): void {
    deliver(message).then(
      () => update(message.id, { state: 'sent' }),
      (error) =>
        update(message.id, {
          state: 'failed',
          problem: isRefusal(error, 'noConnection') ? null : describeError(error),
        }),
    );
  }

  return {
    send({ kind, text = null, file = null, durationSec = null }) {
      const message: UnsentMessage = {
        id: randomId(),
        conversationId,
        senderId: userId,
        kind,
        text,
        mediaKey: file && newOwnedId(userId),
        durationSec,
        sentAt: Date.now(),
        deleted: false,
        file,
        uploaded: false,
        state: 'sending',
        problem: null,
      };
      stores.unsentMessages.setState(({ messages }) => ({ messages: [message, ...messages] }));
      attempt(message);
    },

    retry(message) {
      update(message.id, { state: 'sending' });
      attempt(message);
    },
  };
}

export function useMessageSender(conversationId: string): MessageSender {
  const services = useServices();
  const workspace = useWorkspace();
  return useMemo(() => createSender(conversationId, services, workspace), [conversationId, services, workspace]);
}
