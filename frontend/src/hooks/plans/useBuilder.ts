import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { fromPlanDraft } from '@fifthset/domain';
import type { BuilderStore, KeptDraft } from '../../types/plans';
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
  const navigation = useAppNavigation();
  const drafts = useKeptDrafts();
  const savePlan = useSavePlan();
  const offerUpdate = useOfferPlanUpdate();
  const [store] = useState<BuilderStore>(() =>
    createStore(() => ({ draft, dayIndex: 0, unsaved: drafts.find(planId) !== undefined, refused: false })),
  );

  useEffect(
    () =>
      store.subscribe((state, before) => {
        if (state.draft === before.draft) return;
        drafts.keep({ planId, isNew, draft: state.draft });
        if (state.unsaved) return;

        store.setState({ unsaved: true });
        // With the id in its address, a reloaded page comes back to this draft.
        navigation.setParams({ planId });
      }),
    [store, drafts, navigation, planId, isNew],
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
