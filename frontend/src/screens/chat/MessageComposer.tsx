import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageDraftSchema } from '@fifthset/domain';
import { RecordButton } from '../../components/chat/RecordButton';
import { IconButton } from '../../components/ui';
import { useServices } from '../../context/services';
import type { MessageSender } from '../../hooks/chat/useMessageSender';
import { useVoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { RecordingStatus } from './RecordingStatus';
import { TextComposer } from './TextComposer';

/** Text always, and photos and voice where there is a MediaStore. */
export function MessageComposer({ onSend }: { onSend: MessageSender['send'] }): ReactNode {
  const { t } = useTranslation('chat');
  const { media } = useServices();
  const [picking, setPicking] = useState(false);
  const [cancel, setCancel] = useState(false);
  const { startedAt, hold, release } = useVoiceRecorder((recording) => onSend({ kind: 'voice', ...recording }));

  function beginRecording(): void {
    setCancel(false);
    hold();
  }

  return (
    <>
      <TextComposer
        label={t('message.label')}
        schema={messageDraftSchema}
        onSend={(text) => onSend({ kind: 'text', text })}
        leading={
          media && (
            <IconButton
              variant="raised"
              icon="camera-outline"
              label={t('photo.add')}
              onPress={() => setPicking(true)}
            />
          )
        }
        idleAction={
          media && (
            <RecordButton
              recording={startedAt !== null}
              onHold={beginRecording}
              onSlide={setCancel}
              onRelease={() => release({ cancel })}
            />
          )
        }
        cover={startedAt === null ? null : <RecordingStatus startedAt={startedAt} cancelling={cancel} />}
      />
      {picking && (
        <PhotoSourceSheet onPick={(file) => onSend({ kind: 'photo', file })} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
