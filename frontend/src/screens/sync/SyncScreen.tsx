import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxEntryCard } from '../../components/sync/OutboxEntryCard';
import { Button, EmptyState, Notice, Screen } from '../../components/ui';
import { useOutboxActions } from '../../hooks/sync/useOutboxActions';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { describeError } from '../../utils/errors';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { entries, syncError } = useSyncStatus();
  const { syncNow, discard } = useOutboxActions();

  if (entries.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="cloud-done-outline" title={t('allSynced')} text={t('allSyncedHelp')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} footer={<Button label={t('syncNow')} busy={syncNow.busy} onPress={syncNow.run} />}>
      {syncError && <Notice tone="caution" text={describeError(syncError)} />}
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.writeId} entry={entry} onDiscard={() => discard.run(entry)} />
      ))}
    </Screen>
  );
}
