import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bubble } from '../../components/chat/Bubble';
import { Button, IconButton, MenuSheet, Row, Stack, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useSignedInUser } from '../../context/user';
import { useDeleteMessage } from '../../hooks/chat/useDeleteMessage';
import type { MessageSender } from '../../hooks/chat/useMessageSender';
import type { ThreadMessage } from '../../hooks/chat/useThread';
import { describeMessage } from '../../utils/chat';
import { formatTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { MessageContent } from './MessageContent';

interface Props {
  message: ThreadMessage;
  senderName: string;
  fromGuardian: boolean;
  /** It is the first of its sender's messages in a row. */
  opensRun: boolean;
  /** Given for the first message of a day. */
  day?: string;
  onRetry: MessageSender['retry'];
}

export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const { message, senderName, fromGuardian, opensRun, day, onRetry } = props;
  const { t } = useTranslation('chat');
  const own = message.senderId === useSignedInUser().id;
  const remove = useDeleteMessage(message);
  const [choosing, setChoosing] = useState(false);

  const time = formatTime(message.sentAt);
  const hasMedia = message.mediaKey !== null;
  const deletable = own && !message.deleted && (!message.state || message.state === 'failed');
  const options = { hint: t('message.options', { time }), onPress: () => setChoosing(true) };

  return (
    <Stack gap="none" style={opensRun && styles.run}>
      {!!day && (
        <Text variant="label" ink="secondary" center style={styles.day}>
          {day}
        </Text>
      )}
      <Row gap="none" style={own && styles.own}>
        {deletable && hasMedia && (
          <IconButton icon="ellipsis-horizontal" ink="secondary" label={options.hint} onPress={options.onPress} />
        )}
        <Bubble
          own={own}
          wide={hasMedia}
          sender={!own && opensRun ? joinFacts(senderName, fromGuardian && t('participants.guardian')) : undefined}
          status={message.state === 'sending' ? t('message.sending') : time}
          action={deletable && !hasMedia ? options : undefined}
        >
          <MessageContent message={message} senderName={senderName} selectable={!own} />
        </Bubble>
      </Row>
      {message.state === 'failed' && (
        <Row style={styles.own}>
          <Text role="alert" variant="small" ink="danger" style={styles.problem}>
            {joinFacts(t('message.notSent'), message.problem)}
          </Text>
          <Button
            variant="quiet"
            size="small"
            icon="refresh"
            label={t('message.retry')}
            onPress={() => onRetry(message)}
          />
        </Row>
      )}
      {choosing && (
        <MenuSheet
          title={describeMessage(message)}
          items={[{ label: t('message.delete'), icon: 'trash-outline', destructive: true, onPress: remove.run }]}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  run: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  own: { justifyContent: 'flex-end' },
  problem: { flexShrink: 1, textAlign: 'right' },
});
