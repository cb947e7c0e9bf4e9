import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import { fromPlanDraft } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import type { BuilderState, BuilderStore, KeptDraft } from '../../types/plans';
import { haptics } from '../../utils/haptics';
import { numberedDay } from '../../utils/plans';
import { useOfferPlanUpdate } from '../assignments/useOfferPlanUpdate';
import { useAction, type Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useKeptDrafts } from './useKeptDrafts';
import { useSavePlan } from './usePlans';

/** Opens a draft for editing. Every change is kept on the device until the plan is saved or the draft discarded. */
export function useBuilder({ planId, isNew, draft }: KeptDraft): {
  store: BuilderStore;
  save: Action;
  discard: () => void;
} {
  const { t } = useTranslation('plans');
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const drafts = useKeptDrafts();
  const savePlan = useSavePlan();
  const offerUpdate = useOfferPlanUpdate();
  const [store] = useState(() => {
    const unsaved = drafts.find(planId) !== undefined;
    const opened = createStore<BuilderState>(() => ({ draft, dayIndex: 0, unsaved, refused: false }));
    // It outlasts the screen, so that Undo still reaches the kept draft just after going back.
    opened.subscribe((state, before) => {
      if (state.draft === before.draft) return;
      drafts.keep({ planId, isNew, draft: state.draft });
      if (!state.unsaved) opened.setState({ unsaved: true });
    });
    return opened;
  });

  // With the id in its address, a reloaded page comes back to this draft.
  useEffect(
    () => store.subscribe((state, before) => state.unsaved !== before.unsaved && navigation.setParams({ planId })),
    [store, navigation, planId],
  );

  const save = useAction(async () => {
    const result = fromPlanDraft(store.getState().draft, numberedDay);
    if ('reason' in result) {
      haptics.error();
      return store.setState({ refused: true, ...('dayIndex' in result && { dayIndex: result.dayIndex }) });
    }

    await savePlan({ ...result, id: planId });
    drafts.forget(planId);
    haptics.success();
    toast(t('builder.saved'));
    if (isNew) return navigation.replace('Plan', { planId });

    navigation.popTo('Plan', { planId });
    if (store.getState().unsaved) offerUpdate(planId);
  });

  function discard(): void {
    drafts.discard(planId);
    navigation.goBack();
  }

  return { store, save, discard };
}
