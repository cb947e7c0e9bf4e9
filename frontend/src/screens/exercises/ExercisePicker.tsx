import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newExerciseDetails, type LibraryExercise } from '@fifthset/domain';
import { ExerciseFilters } from '../../components/exercises/ExerciseFilters';
import { ExerciseList } from '../../components/exercises/ExerciseList';
import { Button, CheckRow, ListRow, Notice, Sheet } from '../../components/ui';
import { useExerciseSearch, useRememberExercises } from '../../hooks/exercises/useExerciseSearch';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';
import { joinFacts } from '../../utils/text';
import { ExerciseSheet } from './ExerciseSheet';

interface Props {
  multiple?: boolean;
  /** How many more the workout has room for. */
  room?: number;
  /** Gets the exercises in the order in which they were ticked. `onClose` follows. */
  onPick: (exercises: LibraryExercise[]) => void;
  onClose: () => void;
}

export function ExercisePicker({ multiple, room = Infinity, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation('exercises');
  const { filter, setFilter, groups, newName } = useExerciseSearch();
  const remember = useRememberExercises();
  const askToDiscard = useAskToDiscard();
  const [ticked, setTicked] = useState<LibraryExercise[]>([]);
  const [creating, setCreating] = useState(false);
  const count = ticked.length;

  function pick(exercises: LibraryExercise[]): void {
    remember(exercises);
    onPick(exercises);
    onClose();
  }

  const choose = (exercise: LibraryExercise): void => (multiple ? setTicked([...ticked, exercise]) : pick([exercise]));

  function renderExercise(exercise: LibraryExercise): ReactElement {
    const detail = joinFacts(t(`measures.${exercise.measure}`), exercise.perSide && t('eachSide'));
    if (!multiple) return <ListRow title={exercise.name} detail={detail} onPress={() => choose(exercise)} />;

    const others = ticked.filter(({ id }) => id !== exercise.id);
    return (
      <CheckRow
        title={exercise.name}
        detail={detail}
        value={others.length < count}
        onChange={(on) => (on ? choose(exercise) : setTicked(others))}
      />
    );
  }

  // In the picker's place and not over it: saving may close both, and iOS dismisses only one sheet at a time.
  if (creating) {
    return (
      <ExerciseSheet
        exercise={newExerciseDetails(filter.text.trim(), undefined, filter.category ?? undefined)}
        onSaved={choose}
        onClose={() => setCreating(false)}
      />
    );
  }

  const footer = multiple && (
    <>
      {count > room && <Notice tone="caution" text={t('picker.room', { count: room })} />}
      <Button
        size="large"
        label={count > 0 ? t('picker.add', { count }) : t('picker.tickSome')}
        disabled={count === 0 || count > room}
        onPress={() => pick(ticked)}
      />
    </>
  );

  return (
    <Sheet
      tall
      title={t(multiple ? 'picker.several' : 'picker.one')}
      onClose={() => askToDiscard(count > 0, onClose)}
      footer={footer}
    >
      <ExerciseFilters value={filter} onChange={setFilter} />
      <ExerciseList
        groups={groups}
        renderExercise={renderExercise}
        newName={newName}
        onCreate={() => setCreating(true)}
      />
    </Sheet>
  );
}
