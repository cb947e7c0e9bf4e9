import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isBuiltIn,
  newExerciseDetails,
  searchExercises,
  type ExerciseDetails,
  type LibraryExercise,
} from '@fifthset/domain';
import { ExerciseFilters } from '../../components/exercises/ExerciseFilters';
import { ExerciseList } from '../../components/exercises/ExerciseList';
import { Button, IconButton, ListRow, QueryView, Screen, Stack, useContentStyle } from '../../components/ui';
import { useArchiveExercise } from '../../hooks/exercises/useArchiveExercise';
import { useOwnExercises } from '../../hooks/exercises/useExercises';
import { useExerciseSearch } from '../../hooks/exercises/useExerciseSearch';
import type { ExerciseGroup } from '../../types/exercises';
import type { ScreenProps } from '../../types/routes';
import { ExerciseSheet } from './ExerciseSheet';

function FullScreenList(props: ComponentProps<typeof ExerciseList>): ReactNode {
  return <ExerciseList {...props} contentStyle={useContentStyle('none')} />;
}

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): ReactNode {
  const { t } = useTranslation('exercises');
  const { filter, setFilter, groups, newName } = useExerciseSearch();
  const own = useOwnExercises();
  const { archive, restore } = useArchiveExercise();
  const [editing, setEditing] = useState<ExerciseDetails | LibraryExercise | null>(null);

  const archived = own.data?.filter((it) => it.archived && it.category === (filter.category ?? it.category)) ?? [];
  const create = (): void => setEditing(newExerciseDetails(newName ?? '', undefined, filter.category ?? undefined));

  function renderExercise(exercise: LibraryExercise, group: ExerciseGroup['key']): ReactElement {
    const { id, name, cue, measure } = exercise;
    const control =
      group === 'archived' ? (
        <Button
          variant="quiet"
          size="small"
          label={t('restore')}
          spokenLabel={t('restoreNamed', { name })}
          onPress={() => restore(exercise)}
        />
      ) : (
        <IconButton
          icon="create-outline"
          ink="brand"
          label={t('editNamed', { name })}
          onPress={() => setEditing(exercise)}
        />
      );

    return (
      <ListRow
        title={name}
        detail={cue || t(`measures.${measure}`)}
        control={!isBuiltIn(id) && control}
        onPress={() => navigation.navigate('Progress', { exerciseId: id })}
      />
    );
  }

  function closeAndArchive(exercise: LibraryExercise): void {
    setEditing(null);
    archive(exercise);
  }

  return (
    <Screen title={t('title')} scroll={false} add={{ label: t('form.new'), onPress: create }}>
      <FullScreenList
        header={
          <Stack gap="sm">
            <ExerciseFilters value={filter} onChange={setFilter} />
            {own.error && (
              <QueryView query={own} compact>
                {() => null}
              </QueryView>
            )}
          </Stack>
        }
        groups={[...groups, { key: 'archived', data: searchExercises(archived, filter.text) }]}
        renderExercise={renderExercise}
        newName={newName}
        onCreate={create}
      />
      {editing && (
        <ExerciseSheet exercise={editing} onClose={() => setEditing(null)}>
          {'id' in editing && (
            <Button
              variant="quietDanger"
              icon="archive-outline"
              label={t('archive')}
              onPress={() => closeAndArchive(editing)}
            />
          )}
        </ExerciseSheet>
      )}
    </Screen>
  );
}
