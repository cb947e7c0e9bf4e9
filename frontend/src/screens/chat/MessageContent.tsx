import type { ReactNode } from 'react';
import { VoiceNote } from '../../components/chat/VoiceNote';
import { Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useMediaUrl } from '../../hooks/chat/useMediaUrl';
import type { ThreadMessage } from '../../hooks/chat/useThread';
import { useVoicePlayback } from '../../hooks/chat/useVoicePlayback';
import { describeMessage } from '../../utils/chat';
import { StoredPhoto } from './StoredPhoto';

function StoredVoice(props: { mediaKey: string; localUri?: string; durationSec: number }): ReactNode {
  const { playing, seconds, toggle } = useVoicePlayback(useMediaUrl(props.mediaKey, props.localUri));
  return <VoiceNote durationSec={props.durationSec} playing={playing} seconds={seconds} onToggle={toggle} />;
}

interface Props {
  message: ThreadMessage;
  senderName: string;
  selectable: boolean;
}

export function MessageContent({ message, senderName, selectable }: Props): ReactNode {
  const { media } = useServices();
  const { text, mediaKey, durationSec, file } = message;

  if (!media || !mediaKey) {
    return (
      <Text ink={text ? 'main' : 'secondary'} selectable={selectable}>
        {describeMessage(message)}
      </Text>
    );
  }
  if (durationSec) return <StoredVoice mediaKey={mediaKey} localUri={file?.uri} durationSec={durationSec} />;
  return <StoredPhoto mediaKey={mediaKey} localUri={file?.uri} from={senderName} />;
}
