import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@fifthset/domain';
import { IconButton, Notice, PendingScreen, Screen } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useMarkRead } from '../../hooks/chat/useMarkRead';
import { useMessageSender } from '../../hooks/chat/useMessageSender';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocument } from '../../hooks/useDocuments';
import type { ScreenProps } from '../../types/routes';
import { conversationTitle, describeAudience } from '../../utils/chat';
import { MessageComposer } from './MessageComposer';
import { ParticipantsSheet } from './ParticipantsSheet';
import { Thread } from './Thread';

function OpenConversation({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const { send, retry } = useMessageSender(conversation.id);
  const [listing, setListing] = useState(false);
  useMarkRead(conversation);

  return (
    <Screen
      title={conversationTitle(conversation, user.id)}
      subtitle={describeAudience(conversation)}
      scroll={false}
      actions={
        <>
          {conversation.type === 'team' && (
            <IconButton
              icon="newspaper-outline"
              label={t('thread.feed')}
              onPress={() => navigation.navigate('Feed', { teamId: conversation.id })}
            />
          )}
          <IconButton icon="people-outline" label={t('participants.title')} onPress={() => setListing(true)} />
        </>
      }
      footer={
        conversation.frozen ? (
          <Notice icon="lock-closed-outline" text={t('thread.frozen')} detail={t('thread.frozenHelp')} />
        ) : (
          <MessageComposer onSend={send} />
        )
      }
    >
      <Thread conversation={conversation} onRetry={retry} />
      {listing && <ParticipantsSheet conversation={conversation} onClose={() => setListing(false)} />}
    </Screen>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation('chat');
  const conversation = useDocument('conversations', route.params.conversationId);
  if (conversation.data) return <OpenConversation key={conversation.data.id} conversation={conversation.data} />;

  return <PendingScreen title={t('thread.title')} query={conversation} />;
}
