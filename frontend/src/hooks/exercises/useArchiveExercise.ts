import { useTranslation } from 'react-i18next';
import type { LibraryExercise } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useAction } from '../useAction';
import { useSaveExercise } from './useExercises';

/** An archived exercise leaves the picker. Plans and histories keep their copies of it. */
export function useArchiveExercise(): Record<'archive' | 'restore', (exercise: LibraryExercise) => void> {
  const { t } = useTranslation('exercises');
  const { toast } = useFeedback();
  const save = useSaveExercise();

  const restore = useAction(async (exercise: LibraryExercise) => {
    await save({ ...exercise, archived: false });
    toast(t('restored', { name: exercise.name }));
  });
  const archive = useAction(async (exercise: LibraryExercise) => {
    await save({ ...exercise, archived: true });
    toast(t('archived', { name: exercise.name }), () => restore.run(exercise));
  });

  return { archive: archive.run, restore: restore.run };
}
