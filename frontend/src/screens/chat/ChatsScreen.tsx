import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList, Screen } from '../../components/ui';
import { useConversations } from '../../hooks/chat/useConversations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConnectionBanner } from './ConnectionBanner';
import { ConversationCard } from './ConversationCard';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const conversations = useConversations();

  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      add={{ label: t('new.title'), onPress: () => navigation.navigate('NewChat') }}
    >
      {conversations.data && <ConnectionBanner />}
      <QueryList
        query={conversations}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('list.empty'),
          text: t('list.emptyHelp'),
          action: { label: t('list.join'), variant: 'secondary', onPress: () => navigation.navigate('Join') },
        }}
      />
    </Screen>
  );
}
