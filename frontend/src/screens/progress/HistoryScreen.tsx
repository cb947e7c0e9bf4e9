import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, Notice, QueryList, Screen, Section } from '../../components/ui';
import { useSessionHistory } from '../../hooks/progress/useSessionHistory';
import { useWhoseTraining } from '../../hooks/progress/useWhoseTraining';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dates';
import { SyncNotice } from '../sync/SyncNotice';
import { HistoryEntry } from './HistoryEntry';

export function HistoryScreen({ navigation, route: { params } }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation('progress');
  const athlete = useWhoseTraining(params?.athleteId);
  const sessions = useSessionHistory(athlete.id);
  const online = useIsOnline();
  const today = useToday();
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title={t('history.title')}
      subtitle={athlete.name}
      scroll={false}
      actions={
        <>
          <IconButton icon="trending-up" label={t('title')} onPress={() => navigation.navigate('Progress', params)} />
          <IconButton
            icon="download-outline"
            label={t('export.title')}
            onPress={() => navigation.navigate('Export', params)}
          />
        </>
      }
      add={athlete.own && { label: t('history.add'), onPress: () => setAdding(true) }}
    >
      <QueryList
        query={sessions}
        header={athlete.own && <SyncNotice />}
        footer={!online && !!sessions.data?.length && <Notice text={t('history.offline')} />}
        skeleton={[136, 136, 136]}
        empty={{
          icon: 'time-outline',
          title: t('history.empty'),
          text: t(athlete.own ? 'history.emptyHelp' : 'emptyForCoach'),
        }}
        renderItem={(session, index) => {
          const entry = <HistoryEntry session={session} today={today} />;
          const month = formatDay(session.date, 'month');
          const above = sessions.data?.[index - 1];
          return above && formatDay(above.date, 'month') === month ? entry : <Section title={month}>{entry}</Section>;
        }}
      />
      {adding && (
        <MenuSheet
          title={t('history.add')}
          onClose={() => setAdding(false)}
          items={[
            {
              icon: 'barbell-outline',
              label: t('history.addWorkout'),
              onPress: () => navigation.navigate('EditSession'),
            },
            { icon: 'sunny-outline', label: t('history.addActivity'), onPress: () => navigation.navigate('Activity') },
          ]}
        />
      )}
    </Screen>
  );
}
