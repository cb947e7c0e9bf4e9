import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useSyncState } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LOOKS = {
  synced: { tone: 'good', icon: 'cloud-done-outline' },
  waiting: { tone: 'caution', icon: 'cloud-upload-outline' },
  refused: { tone: 'danger', icon: 'cloud-offline-outline' },
} as const;

export function SessionSyncNotice({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation(['workouts', 'sync']);
  const navigation = useAppNavigation();
  const state = useSyncState('sessions', sessionId);
  const review = { label: t('sync:review'), onPress: (): void => navigation.navigate('Sync') };

  return (
    <Notice {...LOOKS[state]} text={t(`summary.sync.${state}`)} action={state === 'refused' ? review : undefined} />
  );
}
