import { useTranslation } from 'react-i18next';
import {
  itemsOfDay,
  toggleSuperset,
  withDayChanged,
  withExercisesAdded,
  withExerciseSwapped,
  withItemChanged,
  withItemDuplicated,
  withItemMoved,
  withItemRemoved,
  withItemRestored,
  type ItemDraft,
  type LibraryExercise,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import type { BuilderStore } from '../../types/plans';
import { haptics } from '../../utils/haptics';

interface ItemEdits {
  add: (exercises: readonly LibraryExercise[]) => void;
  change: (itemId: string, changes: Partial<ItemDraft>) => void;
  swap: (itemId: string, exercise: LibraryExercise) => void;
  move: (from: number, to: number) => void;
  duplicate: (index: number) => void;
  toggleSuperset: (itemId: string) => void;
  remove: (item: ItemDraft, index: number) => void;
}

export function useItemEdits(store: BuilderStore, dayId: string): ItemEdits {
  const { t } = useTranslation('plans');
  const { toast } = useFeedback();

  const edit = (change: (items: ItemDraft[]) => ItemDraft[]): void =>
    store.setState(({ draft }) => ({ draft: withDayChanged(draft, dayId, ({ items }) => ({ items: change(items) })) }));

  return {
    add: (exercises) => edit((items) => withExercisesAdded(items, exercises)),
    change: (itemId, changes) => edit((items) => withItemChanged(items, itemId, changes)),
    swap: (itemId, exercise) => edit((items) => withExerciseSwapped(items, itemId, exercise)),
    move: (from, to) => edit((items) => withItemMoved(items, from, to)),
    duplicate: (index) => edit((items) => withItemDuplicated(items, index)),
    toggleSuperset: (itemId) => edit((items) => toggleSuperset(items, itemId)),
    remove({ id, exercise }, index) {
      const before = itemsOfDay(store.getState().draft, dayId);
      haptics.warning();
      edit((items) => withItemRemoved(items, id));
      toast(t('builder.removed', { name: exercise.name }), () =>
        edit((items) => withItemRestored(items, before, index)),
      );
    },
  };
}
