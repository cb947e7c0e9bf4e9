import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { periodStart, personalBests, type Day, type ExerciseResult, type Period } from '@fifthset/domain';
import { PeriodPicker } from '../../components/progress/PeriodPicker';
import { PersonalBests } from '../../components/progress/PersonalBests';
import { ProgressCharts } from '../../components/progress/ProgressCharts';
import { ListRow, Notice, QueryList, RowGroup, Screen, Section } from '../../components/ui';
import { mapLoadable } from '../../hooks/loadables';
import { useExerciseHistory } from '../../hooks/progress/useExerciseHistory';
import type { WhoseTraining } from '../../hooks/progress/useWhoseTraining';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { formatRelativeDay } from '../../utils/dates';
import { formatSetRuns } from '../../utils/metrics';

function within(results: readonly ExerciseResult[], period: Period, today: Day): ExerciseResult[] {
  const from = periodStart(period, today);
  return results.filter(({ date }) => date >= from);
}

/** One exercise: its bests of all time, then charts and workouts for a chosen period. */
export function ExerciseProgress({ athlete, exerciseId }: { athlete: WhoseTraining; exerciseId: string }): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const today = useToday();
  const history = useExerciseHistory(athlete.id, exerciseId);
  const [chosen, setChosen] = useState<Period>();

  const all = history.data?.results ?? [];
  const period = chosen ?? (within(all, 'quarter', today).length > 1 ? 'quarter' : 'all');
  const results = within(all, period, today);
  const open = (sessionId: string): void => navigation.push('Summary', { sessionId });

  return (
    <Screen title={history.data?.exercise.name ?? t('title')} subtitle={athlete.name} scroll={false}>
      <QueryList
        query={mapLoadable(history, () => results.map((result) => ({ ...result, id: result.sessionId })).reverse())}
        skeleton={[176, 50, 380]}
        header={
          history.data && (
            <>
              {history.partial && <Notice icon="cloud-offline-outline" text={t('partial')} />}
              <PersonalBests bests={personalBests(history.data)} today={today} onOpen={open} />
              <PeriodPicker value={period} onChange={setChosen} />
              <ProgressCharts history={{ ...history.data, results }} />
              {results.length > 0 && <Section title={t('workouts', { count: results.length })} />}
            </>
          )
        }
        empty={
          history.data
            ? { icon: 'calendar-outline', title: t('emptyPeriod'), text: t('emptyPeriodHelp') }
            : { icon: 'trending-up', title: t('empty'), text: t('emptyExercise') }
        }
        renderItem={({ id, date, sets }) => (
          <RowGroup>
            <ListRow title={formatRelativeDay(date, today)} detail={formatSetRuns(sets)} onPress={() => open(id)} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
