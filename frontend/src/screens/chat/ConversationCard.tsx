import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '@fifthset/domain';
import { UnreadBadge } from '../../components/chat/UnreadBadge';
import { Avatar, Card, IconTile, Row, Stack, Text } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import type { ListedConversation } from '../../hooks/chat/useConversations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocuments } from '../../hooks/useDocuments';
import { useToday } from '../../hooks/useNow';
import { conversationTitle, describeMessage, nameIn } from '../../utils/chat';
import { formatDay, formatTime } from '../../utils/dates';
import { firstName } from '../../utils/text';

/** The conversation stores no preview, so that only the messages' own rules decide who reads a word of them. */
function usePreview(conversation: ListedConversation, viewerId: string): string {
  const { t } = useTranslation('chat');
  const { data } = useDocuments('messages', { parentId: conversation.id, orderBy: ['sentAt', 'desc'], limit: 1 });
  const last = data?.[0];
  if (!last) return data ? t('thread.empty') : t(`types.${conversation.type}`);

  const text = describeMessage(last);
  if (last.senderId === viewerId) return t('list.preview', { name: t('you'), text });
  if (!last.senderId || (conversation.type === 'direct' && conversation.memberIds.includes(viewerId))) return text;
  return t('list.preview', { name: firstName(nameIn(conversation, last.senderId)), text });
}

export function ConversationCard({ conversation }: { conversation: ListedConversation }): ReactNode {
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const today = useToday();
  const preview = usePreview(conversation, user.id);

  const { id, type, recent, unread } = conversation;
  const title = conversationTitle(conversation, user.id);
  const sentAt = recent[0]?.sentAt;

  return (
    <Card onPress={() => navigation.navigate('Conversation', { conversationId: id })}>
      <Row gap="md">
        {type === 'direct' && conversation.memberIds.includes(user.id) ? (
          <Avatar name={title} />
        ) : (
          <IconTile name={type === 'team' ? 'people' : 'chatbubbles'} />
        )}
        <Stack gap="xxs" grow>
          <Row>
            <Text variant="strong" numberOfLines={2} grow>
              {title}
            </Text>
            {sentAt !== undefined && (
              <Text variant="small" ink="secondary">
                {localDay(sentAt) === today ? formatTime(sentAt) : formatDay(localDay(sentAt), 'dayMonth')}
              </Text>
            )}
          </Row>
          <Row>
            <Text ink={unread > 0 ? 'main' : 'secondary'} numberOfLines={1} grow>
              {preview}
            </Text>
            {unread > 0 && <UnreadBadge count={unread} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
