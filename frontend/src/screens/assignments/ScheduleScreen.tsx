import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy, standingOf, type Assignment, type Day } from '@fifthset/domain';
import { AssignmentCard } from '../../components/assignments/AssignmentCard';
import { PendingScreen, QueryList, Screen, Segmented } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useViewedAthlete } from '../../hooks/assignments/useAthletes';
import { SCHEDULE_WEEKS_BACK, useSchedule } from '../../hooks/assignments/useSchedule';
import { mapLoadable } from '../../hooks/loadables';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ViewedAthlete } from '../../types/assignments';
import type { ScreenProps } from '../../types/routes';
import { SyncNotice } from '../sync/SyncNotice';

const VIEWS = ['upcoming', 'missed', 'recent'] as const;
type View = (typeof VIEWS)[number];

/** A skipped workout stays among the upcoming until its day is over, since the skip can be undone. */
function viewOf(assignment: Assignment, today: Day): View {
  const standing = standingOf(assignment, today);
  if (standing === 'upcoming' || standing === 'missed') return standing;
  return standing === 'skipped' && (assignment.shownOn ?? today) >= today ? 'upcoming' : 'recent';
}

function AthleteSchedule({ athlete }: { athlete: ViewedAthlete }): ReactNode {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();
  const [view, setView] = useState<View>('upcoming');
  const { today, viewer } = athlete;

  const groups = mapLoadable(useSchedule(athlete), (all) => groupBy(all, (assignment) => viewOf(assignment, today)));
  const shown = mapLoadable(groups, (byView) => {
    const assignments = byView.get(view) ?? [];
    return view === 'upcoming' ? assignments : [...assignments].reverse();
  });
  const count = groups.data?.get('missed')?.length ?? 0;
  const toPlans = { label: t('toPlans'), onPress: () => navigation.popTo('Tabs', { screen: 'Training' }) };

  return (
    <Screen title={t('schedule.title')} subtitle={viewer !== 'self' && athlete.name} scroll={false}>
      <QueryList
        query={shown}
        header={
          <>
            <Segmented
              options={VIEWS.map((value) => ({ value, label: t(`schedule.${value}.tab`, { count }) }))}
              value={view}
              onChange={setView}
            />
            {viewer === 'self' && <SyncNotice />}
          </>
        }
        renderItem={(assignment) => (
          <AssignmentCard
            assignment={assignment}
            today={today}
            onPress={() => navigation.navigate('Assignment', { assignmentId: assignment.id })}
          />
        )}
        skeleton={[96, 96, 96]}
        empty={{
          icon: view === 'missed' ? 'checkmark-done-outline' : 'calendar-outline',
          title: t(`schedule.${view}.empty`),
          text: t(`schedule.${view}.help`, { weeks: SCHEDULE_WEEKS_BACK }),
          action: view === 'upcoming' && viewer !== 'guardian' ? toPlans : undefined,
        }}
      />
    </Screen>
  );
}

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation('assignments');
  const user = useSignedInUser();
  const athlete = useViewedAthlete(route.params?.athleteId ?? user.id);
  if (!athlete.data) return <PendingScreen title={t('schedule.title')} query={athlete} />;

  return <AthleteSchedule athlete={athlete.data} />;
}
