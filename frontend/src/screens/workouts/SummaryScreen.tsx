import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewBests } from '../../components/progress/NewBests';
import { Button, Card, IconButton, Notice, PendingScreen, Row, Screen, Section, Text } from '../../components/ui';
import { SessionFigures } from '../../components/workouts/SessionFigures';
import { SetsTable } from '../../components/workouts/SetsTable';
import { useSignedInUser } from '../../context/user';
import { useNewBests } from '../../hooks/progress/useNewBests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocument } from '../../hooks/useDocuments';
import { useToday } from '../../hooks/useNow';
import { useDeleteSession } from '../../hooks/workouts/useDeleteSession';
import { useSession, type SessionDetail } from '../../hooks/workouts/useSession';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import type { ScreenProps } from '../../types/routes';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { WeekLoadEffect } from '../load/WeekLoadEffect';
import { SessionSyncNotice } from './SessionSyncNotice';

function OwnerFooter({ session, sets }: SessionDetail): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const start = useStartWorkout();

  return (
    <Row>
      {session.exerciseIds.length > 0 && (
        <Button
          flex={1}
          variant="secondary"
          icon="repeat"
          label={t('summary.repeat')}
          onPress={() => start.repeat(session, sets)}
        />
      )}
      <Button flex={1} label={t('common:done')} onPress={navigation.goBack} />
    </Row>
  );
}

function OwnerActions({ session }: Pick<SessionDetail, 'session'>): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const remove = useDeleteSession(session);
  const editor = session.kind === 'activity' ? 'Activity' : 'EditSession';

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('summary.correct')}
        onPress={() => navigation.navigate(editor, { sessionId: session.id })}
      />
      <IconButton icon="trash-outline" ink="danger" label={t('common:delete')} onPress={remove.run} />
    </>
  );
}

function Summary({ session, sets }: SessionDetail): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const today = useToday();
  const { athleteId } = session;
  const own = athleteId === useSignedInUser().id;
  const athlete = useDocument('loadSummaries', own ? null : athleteId).data;
  const bests = useNewBests(session, sets);
  const timeOrKind = session.kind === 'activity' ? t('summary.activity') : formatTime(session.startedAt);

  return (
    <Screen
      title={session.name}
      subtitle={joinFacts(athlete?.name, formatRelativeDay(session.date, today), timeOrKind)}
      actions={own && <OwnerActions session={session} />}
      footer={own && <OwnerFooter session={session} sets={sets} />}
    >
      {own && <SessionSyncNotice sessionId={session.id} />}
      <SessionFigures session={session} />
      <NewBests bests={bests} />
      <WeekLoadEffect session={session} />
      {!!session.eventId && <Notice icon="calendar-outline" text={t('summary.replacesEvent')} />}
      {!!session.note && (
        <Section title={t('summary.note')}>
          <Card>
            <Text>{session.note}</Text>
          </Card>
        </Section>
      )}
      {session.items.length > 0 && (
        <Section title={t('summary.exercises')}>
          <SetsTable
            items={session.items}
            sets={sets}
            onOpenExercise={(exerciseId) => navigation.push('Progress', { athleteId, exerciseId })}
          />
        </Section>
      )}
    </Screen>
  );
}

/** Any finished workout or outside activity: the athlete's own, or read-only for whoever may see her load. */
export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const { t } = useTranslation('workouts');
  const detail = useSession(route.params.sessionId);
  if (detail.data) return <Summary {...detail.data} />;

  return <PendingScreen title={t('defaultName')} query={detail} skeleton={[200, 96, 160]} />;
}
