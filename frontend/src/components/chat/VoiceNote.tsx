import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../utils/numbers';
import { IconButton, ProgressBar, Row, Stack, Text } from '../ui';

interface Props {
  durationSec: number;
  /** How much of it has been played. */
  seconds: number;
  playing: boolean;
  onToggle: () => void;
}

export function VoiceNote({ durationSec, seconds, playing, onToggle }: Props): ReactNode {
  const { t } = useTranslation('chat');

  return (
    <Row>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'voice.pause' : 'voice.play')}
        onPress={onToggle}
      />
      <Stack grow>
        <ProgressBar label={t('message.voice')} share={seconds / durationSec} />
      </Stack>
      <Text variant="smallStrong">{formatClock(Math.ceil(durationSec - seconds))}</Text>
    </Row>
  );
}
