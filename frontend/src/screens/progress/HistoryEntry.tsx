import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, Session } from '@fifthset/domain';
import { SessionCard } from '../../components/progress/SessionCard';
import { Badge } from '../../components/ui';
import { useSyncState } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export const HistoryEntry = memo(function HistoryEntry({
  session,
  today,
}: {
  session: Session;
  today: Day;
}): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const state = useSyncState('sessions', session.id);

  return (
    <SessionCard
      session={session}
      today={today}
      badge={
        state !== 'synced' && <Badge label={t(`history.${state}`)} tone={state === 'refused' ? 'danger' : 'caution'} />
      }
      onPress={() => navigation.navigate('Summary', { sessionId: session.id })}
    />
  );
});
