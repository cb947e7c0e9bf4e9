import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { managesAssignment, standingOf, type Assignment } from '@fifthset/domain';
import { StandingBadge } from '../../components/assignments/StandingBadge';
import { Button, PendingScreen, Row, Screen, Stack, Text } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useAssignment } from '../../hooks/assignments/useAssignment';
import { useViewedAthlete } from '../../hooks/assignments/useAthletes';
import { useOpenWorkout } from '../../hooks/workouts/useOpenWorkout';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import type { AssignmentView } from '../../types/assignments';
import type { ScreenProps } from '../../types/routes';
import { formatDue, formatPlace } from '../../utils/assignments';
import { formatDay } from '../../utils/dates';
import { AssignedWorkout } from './AssignedWorkout';
import { AssignmentMenu } from './AssignmentMenu';
import { AssignmentResult } from './AssignmentResult';
import { SkipNotice } from './SkipNotice';
import { SkipSheet } from './SkipSheet';

function AthleteActions({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation('assignments');
  const start = useStartWorkout();
  const underWay = useOpenWorkout()?.assignmentId === assignment.id;
  const [skipping, setSkipping] = useState(false);

  return (
    <Row>
      {assignment.status === 'open' && !underWay && (
        <Button variant="secondary" size="large" flex={1} label={t('skip.open')} onPress={() => setSkipping(true)} />
      )}
      <Button
        size="large"
        flex={3}
        icon="play"
        label={t(underWay ? 'workout.resume' : 'workout.start')}
        busy={!start.ready}
        onPress={() => start.assignment(assignment)}
      />
      {skipping && <SkipSheet assignment={assignment} onClose={() => setSkipping(false)} />}
    </Row>
  );
}

function AssignmentDetail(view: AssignmentView): ReactNode {
  const { t } = useTranslation('assignments');
  const { assignment, athlete } = view;
  const { result, shownOn, status } = assignment;
  const isOwn = athlete.viewer === 'self';
  const changeable = managesAssignment(useAccess(), assignment) && !result;
  const place = formatPlace(assignment);

  return (
    <Screen
      title={assignment.workout.name}
      subtitle={isOwn ? undefined : athlete.name}
      actions={changeable && <AssignmentMenu {...view} />}
      footer={isOwn && !result && <AthleteActions assignment={assignment} />}
    >
      <Stack gap="none">
        <Row>
          <Text variant="heading" grow>
            {formatDue(shownOn, athlete.today)}
          </Text>
          <StandingBadge standing={standingOf(assignment, athlete.today)} />
        </Row>
        {!!place && <Text ink="secondary">{place}</Text>}
        {result && result.date !== shownOn && (
          <Text ink="secondary">{t('workout.trainedOn', { day: formatDay(result.date) })}</Text>
        )}
      </Stack>
      {status === 'skipped' && athlete.seesHealth && <SkipNotice {...view} />}
      {result && athlete.seesHealth ? (
        <AssignmentResult sessionId={result.sessionId} />
      ) : (
        <AssignedWorkout {...view} changeable={changeable} />
      )}
    </Screen>
  );
}

function OfAthlete({ assignment }: { assignment: Assignment }): ReactNode {
  const athlete = useViewedAthlete(assignment.athleteId);
  if (!athlete.data) return <PendingScreen title={assignment.workout.name} query={athlete} />;

  return <AssignmentDetail assignment={assignment} athlete={athlete.data} />;
}

export function AssignmentScreen({ route }: ScreenProps<'Assignment'>): ReactNode {
  const { t } = useTranslation('assignments');
  const assignment = useAssignment(route.params.assignmentId);
  if (!assignment.data) return <PendingScreen title={t('workout.title')} query={assignment} />;

  return <OfAthlete assignment={assignment.data} />;
}
