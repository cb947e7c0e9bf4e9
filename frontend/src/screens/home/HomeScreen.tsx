import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@fifthset/domain';
import { IconButton, Screen } from '../../components/ui';
import { useAccess, useSignedInUser } from '../../context/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { firstName } from '../../utils/text';
import { UnreadChatsSection } from '../chat/UnreadChatsSection';
import { TodayEventsSection } from '../events/TodayEventsSection';
import { GuardianSection } from '../guardians/GuardianSection';
import { MinorSection } from '../guardians/MinorSection';
import { FlaggedAthletesSection } from '../load/FlaggedAthletesSection';
import { WeekLoadSection } from '../load/WeekLoadSection';
import { RecentWorkoutsSection } from '../progress/RecentWorkoutsSection';
import { SyncNotice } from '../sync/SyncNotice';
import { TabataSection } from '../tabata/TabataSection';
import { CheckInSection } from '../wellness/CheckInSection';
import { TodayWorkoutSection } from '../workouts/TodayWorkoutSection';
import { NextStepsSection } from './NextStepsSection';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const { coachesByTeam, coachTeamIds } = useAccess();
  // A coach may also play in someone else's team.
  const trains = Object.keys(coachesByTeam).length > 0 || user.role === 'athlete';
  const hour = new Date(useNow(10 * MINUTE_MS)).getHours();

  return (
    <Screen
      kicker={t(hour < 12 ? 'greeting.morning' : hour < 18 ? 'greeting.afternoon' : 'greeting.evening')}
      title={firstName(user.displayName)}
      actions={
        <>
          <IconButton
            variant="raised"
            icon="calendar-outline"
            label={t('calendar')}
            onPress={() => navigation.navigate('Calendar')}
          />
          <IconButton
            variant="raised"
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <SyncNotice />
      <MinorSection />
      <GuardianSection />
      <NextStepsSection />
      <TodayWorkoutSection />
      <TabataSection />
      {coachTeamIds.length > 0 && <FlaggedAthletesSection />}
      {trains && <CheckInSection />}
      <TodayEventsSection />
      <UnreadChatsSection />
      <WeekLoadSection />
      <RecentWorkoutsSection />
    </Screen>
  );
}
