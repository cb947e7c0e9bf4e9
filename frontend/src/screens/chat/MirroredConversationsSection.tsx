import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useConversations } from '../../hooks/chat/useConversations';
import { ConversationCard } from './ConversationCard';

/** The conversations that the user is in because a minor of theirs is. */
export function MirroredConversationsSection(): ReactNode {
  const { t } = useTranslation('chat');
  const user = useSignedInUser();
  const mirrored = useConversations().data?.filter(({ guardianIds }) => guardianIds.includes(user.id));
  if (!mirrored?.length) return null;

  return (
    <Section title={t('mirrored')}>
      {mirrored.map((conversation) => (
        <ConversationCard key={conversation.id} conversation={conversation} />
      ))}
    </Section>
  );
}
