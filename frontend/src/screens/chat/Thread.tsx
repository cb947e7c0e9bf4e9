import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { localDay, type Conversation } from '@fifthset/domain';
import { EmptyState, QueryView, useContentStyle } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { MessageSender } from '../../hooks/chat/useMessageSender';
import { useThread, type ThreadMessage } from '../../hooks/chat/useThread';
import { useToday } from '../../hooks/useNow';
import { nameIn } from '../../utils/chat';
import { formatRelativeDay } from '../../utils/dates';
import { ConnectionBanner } from './ConnectionBanner';
import { MessageRow } from './MessageRow';

/** Another's message scrolls into view only for someone who is already at the end. */
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface Props {
  conversation: Conversation;
  onRetry: MessageSender['retry'];
}

/** The messages, newest at the bottom. Older ones load as they are scrolled to. */
export function Thread({ conversation, onRetry }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const today = useToday();
  const thread = useThread(conversation.id);
  const column = useContentStyle('xs');
  const messages = thread.data ?? [];

  const list = useRef<FlatList<ThreadMessage>>(null);
  const unsentId = messages[0]?.state ? messages[0].id : null;
  useEffect(() => {
    if (unsentId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [unsentId]);

  function renderMessage({ item: message, index }: ListRenderItemInfo<ThreadMessage>): ReactElement {
    const { senderId, sentAt } = message;
    const earlier = messages[index + 1];
    const opensDay = !earlier || localDay(earlier.sentAt) !== localDay(sentAt);

    return (
      <MessageRow
        message={message}
        senderName={nameIn(conversation, senderId)}
        fromGuardian={senderId !== null && senderId in conversation.wardIds}
        opensRun={opensDay || earlier.senderId !== senderId}
        day={opensDay ? formatRelativeDay(localDay(sentAt), today) : undefined}
        onRetry={onRetry}
      />
    );
  }

  return (
    <>
      {thread.data && <ConnectionBanner />}
      {messages.length === 0 ? (
        <View style={column}>
          <QueryView query={thread} skeleton={[44, 64, 44]}>
            {() => <EmptyState icon="chatbubble-outline" title={t('thread.empty')} text={t('thread.emptyHelp')} />}
          </QueryView>
        </View>
      ) : (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={renderMessage}
          initialNumToRender={16}
          windowSize={7}
          onEndReached={thread.loadMore}
          onEndReachedThreshold={0.5}
          maintainVisibleContentPosition={HOLD_PLACE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.messages]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ messages: { paddingTop: spacing.md } });
