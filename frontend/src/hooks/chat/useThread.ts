import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ChatMessage } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { UnsentMessage } from '../../store/unsentMessages';
import { usePagedDocuments, type Paged } from '../useDocuments';
import { useIsOnline } from '../useIsOnline';

const FIRST_PAGE = 40;

/** It has a `state` for as long as it is only on this device. */
export type ThreadMessage = UnsentMessage | (ChatMessage & { state?: undefined; file?: undefined });

/** A conversation's latest messages, newest first, after those that this device has yet to deliver. */
export function useThread(conversationId: string): Paged<ThreadMessage> {
  const store = useWorkspace().stores.unsentMessages;
  const { messages: unsent } = useStore(store);
  const online = useIsOnline();
  const page = usePagedDocuments('messages', {
    parentId: conversationId,
    orderBy: ['sentAt', 'desc'],
    limit: FIRST_PAGE,
  });
  const arrivedIds = useMemo(() => new Set(page.data?.map(({ id }) => id)), [page.data]);

  useEffect(() => {
    const { messages } = store.getState();
    const waiting = messages.filter(({ id, state }) => state !== 'sent' && !arrivedIds.has(id));
    if (waiting.length < messages.length) store.setState({ messages: waiting });
  }, [store, arrivedIds]);

  return useMemo(() => {
    const own = unsent.filter((message) => message.conversationId === conversationId && !arrivedIds.has(message.id));
    const shown = page.data ?? (own.length > 0 && !online ? [] : undefined);
    return { ...page, data: shown && [...own, ...shown] };
  }, [page, unsent, arrivedIds, conversationId, online]);
}
