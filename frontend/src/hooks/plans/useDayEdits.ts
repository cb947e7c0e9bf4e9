import { useTranslation } from 'react-i18next';
import {
  copyOfDay,
  newDayDraft,
  withDayChanged,
  withDayInserted,
  withDayMoved,
  withDayRemoved,
  type DayDraft,
  type PlanDraft,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import type { BuilderStore } from '../../types/plans';
import { haptics } from '../../utils/haptics';
import { dayTitle } from '../../utils/plans';

interface DayEdits {
  change: (day: DayDraft, changes: Partial<DayDraft>) => void;
  add: () => void;
  duplicate: (day: DayDraft, index: number) => void;
  move: (from: number, to: number) => void;
  remove: (day: DayDraft, index: number) => void;
}

export function useDayEdits(store: BuilderStore): DayEdits {
  const { t } = useTranslation('plans');
  const { toast } = useFeedback();

  function editAndShow(index: number, edit: (draft: PlanDraft) => PlanDraft): void {
    const draft = edit(store.getState().draft);
    store.setState({ draft, dayIndex: Math.min(index, draft.days.length - 1) });
  }

  const insert = (day: DayDraft, index: number): void =>
    editAndShow(index, (draft) => withDayInserted(draft, index, day));

  return {
    change: ({ id }, changes) => store.setState(({ draft }) => ({ draft: withDayChanged(draft, id, () => changes) })),
    add: () => insert(newDayDraft(), store.getState().draft.days.length),
    duplicate: (day, index) => insert(copyOfDay(day), index + 1),
    move: (from, to) => editAndShow(to, (draft) => withDayMoved(draft, from, to)),
    remove(day, index) {
      haptics.warning();
      editAndShow(index, (draft) => withDayRemoved(draft, day.id));
      toast(t('builder.removed', { name: dayTitle(day, index) }), () => insert(day, index));
    },
  };
}
