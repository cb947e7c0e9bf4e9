import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_VOICE_SECONDS, SECOND_MS } from '@fifthset/domain';
import { Icon, Row, Stack, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/numbers';

export function RecordingStatus({ startedAt, cancelling }: { startedAt: number; cancelling: boolean }): ReactNode {
  const { t } = useTranslation('chat');
  const elapsed = formatClock((useNow(SECOND_MS / 4) - startedAt) / SECOND_MS);

  // Selecting text under a sliding pointer would end the press in a browser.
  return (
    <Row gap="md" grow>
      <Icon name={cancelling ? 'trash-outline' : 'radio-button-on'} ink="danger" />
      <Stack gap="none" grow>
        <Text variant="strong" selectable={false}>
          {t('voice.progress', { elapsed, total: formatClock(MAX_VOICE_SECONDS) })}
        </Text>
        <Text role="status" variant="small" ink={cancelling ? 'danger' : 'secondary'} selectable={false}>
          {t(cancelling ? 'voice.releaseToCancel' : 'voice.release')}
        </Text>
      </Stack>
    </Row>
  );
}
