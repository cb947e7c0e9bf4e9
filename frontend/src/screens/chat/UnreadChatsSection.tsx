import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from '@fifthset/domain';
import { IconTile, ListRow, RowGroup } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useConversations } from '../../hooks/chat/useConversations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { conversationTitle, formatCount } from '../../utils/chat';

export function UnreadChatsSection(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const waiting = useConversations().data?.filter(({ unread }) => unread > 0) ?? [];
  if (waiting.length === 0) return null;

  const count = sum(waiting.map(({ unread }) => unread));
  const only = waiting.length === 1 ? waiting[0] : undefined;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile name="chatbubbles" />}
        title={t('unread', { count, shown: formatCount(count) })}
        detail={only ? conversationTitle(only, user.id) : t('unreadIn', { count: waiting.length })}
        onPress={() =>
          only
            ? navigation.navigate('Conversation', { conversationId: only.id })
            : navigation.navigate('Tabs', { screen: 'Chats' })
        }
      />
    </RowGroup>
  );
}
