import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useStoredRecords } from '../../hooks/progress/useExerciseRecords';
import { useSessionHistory } from '../../hooks/progress/useSessionHistory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { HistoryEntry } from './HistoryEntry';

const SHOWN = 3;

export function RecentWorkoutsSection(): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useAppNavigation();
  const { id } = useSignedInUser();
  const today = useToday();
  const sessions = useSessionHistory(id).data;
  // Home may be the only screen opened before the signal goes, and a workout needs last time's sets.
  useStoredRecords(id);
  if (!sessions?.length) return null;

  return (
    <Section
      title={t('history.recent')}
      action={{
        label: t('common:seeAll'),
        spokenLabel: t('history.seeAll'),
        onPress: () => navigation.navigate('History'),
      }}
    >
      {sessions.slice(0, SHOWN).map((session) => (
        <HistoryEntry key={session.id} session={session} today={today} />
      ))}
    </Section>
  );
}
