import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareNames, searchExercises, type ExerciseRecord } from '@fifthset/domain';
import { RecordRow } from '../../components/progress/RecordRow';
import { IconButton, QueryList, Screen, SearchInput } from '../../components/ui';
import { mapLoadable } from '../../hooks/loadables';
import { useExerciseRecords } from '../../hooks/progress/useExerciseRecords';
import type { WhoseTraining } from '../../hooks/progress/useWhoseTraining';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';

function lastTrainedFirst(a: ExerciseRecord, b: ExerciseRecord): number {
  return b.last.startedAt - a.last.startedAt || compareNames(a.exercise.name, b.exercise.name);
}

/** Every exercise that an athlete has logged, each leading to its charts. */
export function TrainedExercises({ athlete }: { athlete: WhoseTraining }): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const athleteId = athlete.id;

  const found = mapLoadable(useExerciseRecords(athleteId), (records) => {
    const all = Object.values(records).sort(lastTrainedFirst);
    return searchExercises(
      all.map((record) => ({ ...record.exercise, record })),
      search,
    );
  });

  return (
    <Screen
      title={t('title')}
      subtitle={athlete.name}
      scroll={false}
      actions={
        <IconButton
          icon="download-outline"
          label={t('export.title')}
          onPress={() => navigation.navigate('Export', { athleteId })}
        />
      }
    >
      <QueryList
        query={found}
        header={
          !!(search || found.data?.length) && <SearchInput label={t('search')} value={search} onChange={setSearch} />
        }
        empty={
          search
            ? { icon: 'search', title: t('noMatch'), text: t('noMatchHelp') }
            : { icon: 'trending-up', title: t('empty'), text: t(athlete.own ? 'emptyHelp' : 'emptyForCoach') }
        }
        renderItem={({ id: exerciseId, record }) => (
          <RecordRow
            record={record}
            today={today}
            onPress={() => navigation.push('Progress', { athleteId, exerciseId })}
          />
        )}
      />
    </Screen>
  );
}
