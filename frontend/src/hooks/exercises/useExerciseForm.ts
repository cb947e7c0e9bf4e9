import { useTranslation } from 'react-i18next';
import {
  BUILT_IN_EXERCISES,
  exerciseDetailsSchema,
  findByName,
  plansWithExerciseUpdated,
  withoutStrayTraits,
  type ExerciseDetails,
  type LibraryExercise,
} from '@fifthset/domain';
import type { AppForm } from '../../types/form';
import { usePlans, useSavePlan } from '../plans/usePlans';
import { useAppForm } from '../useAppForm';
import { useOwnExercises, useSaveExercise } from './useExercises';

/** Makes an exercise, or changes one along with the plans that hold a copy of it. */
export function useExerciseForm(
  initial: ExerciseDetails | LibraryExercise,
  onSaved: (exercise: LibraryExercise) => void,
): AppForm<ExerciseDetails> {
  const { t } = useTranslation('exercises');
  const { data: own = [] } = useOwnExercises();
  const { data: plans = [] } = usePlans();
  const saveExercise = useSaveExercise();
  const savePlan = useSavePlan();
  const before = 'id' in initial ? initial : undefined;
  // Ready for the category to become Jump. Under any other it is dropped on saving.
  const values = initial.category === 'jump' ? initial : { ...initial, jumpsPerRep: 1 };

  // Two exercises with one name would split an athlete's history.
  const schema = exerciseDetailsSchema.superRefine(({ name }, context) => {
    const others = [...own.filter(({ id }) => id !== before?.id), ...BUILT_IN_EXERCISES];
    const namesake = findByName<{ name: string; archived?: boolean }>(others, name);
    if (!namesake) return;

    const message = t(namesake.archived ? 'form.nameArchived' : 'form.nameTaken', { name: namesake.name });
    context.addIssue({ code: 'custom', path: ['name'], message });
  });

  return useAppForm(schema, values, async (details) => {
    const saved = await saveExercise({ ...withoutStrayTraits(details), id: before?.id });
    const changed = before ? plansWithExerciseUpdated(plans, before, saved) : [];
    await Promise.all(changed.map(savePlan));
    onSaved(saved);
  });
}
