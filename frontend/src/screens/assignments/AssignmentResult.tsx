import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Figures, Notice, RecordView } from '../../components/ui';
import { SetsTable } from '../../components/workouts/SetsTable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/workouts/useSession';
import { formatNumber } from '../../utils/numbers';

/** How an assignment went: effort, note, and each set against its target. */
export function AssignmentResult({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();

  return (
    <RecordView query={useSession(sessionId)} skeleton={[68, 160, 160]}>
      {({ session, sets }) => (
        <>
          <Figures
            figures={[
              { value: formatNumber(session.durationMin), caption: t('result.minutes') },
              { value: session.rpe === null ? t('unknown') : formatNumber(session.rpe), caption: t('result.rpe') },
              { value: formatNumber(session.load), caption: t('result.load') },
            ]}
          />
          {!!session.note && <Notice icon="chatbox-ellipses-outline" text={t('result.note')} detail={session.note} />}
          <SetsTable
            items={session.items}
            sets={sets}
            onOpenExercise={(exerciseId) =>
              navigation.navigate('Progress', { athleteId: session.athleteId, exerciseId })
            }
          />
          <Button
            variant="secondary"
            label={t('result.summary')}
            onPress={() => navigation.navigate('Summary', { sessionId })}
          />
        </>
      )}
    </RecordView>
  );
}
