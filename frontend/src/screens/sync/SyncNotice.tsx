import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeError } from '../../utils/errors';

/** Shown wherever unsaved work would be lost by closing the app. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const { storageError } = useSyncStatus();

  return storageError && <Notice tone="danger" text={t('notSaved')} detail={describeError(storageError)} />;
}

/** The most pressing of: a storage failure, refused writes, waiting writes, no connection. Nothing when all is well. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { entries, online, storageError, syncError } = useSyncStatus();
  const refused = entries.filter((entry) => entry.refused).length;
  const action = { label: t('review'), onPress: () => navigation.navigate('Sync') };

  if (storageError) return <StorageNotice />;
  if (refused > 0) return <Notice tone="danger" text={t('refused', { count: refused })} action={action} />;
  // A write that is simply on its way would make the screen jump for a moment.
  if (entries.length > 0 && (syncError || !online)) {
    const text = t('waiting', { count: entries.length });
    return (
      <Notice
        tone="caution"
        icon="cloud-upload-outline"
        text={text}
        detail={online ? undefined : t('offline')}
        action={action}
      />
    );
  }
  return !online && <Notice icon="cloud-offline-outline" text={t('offline')} detail={t('offlineTraining')} />;
}
