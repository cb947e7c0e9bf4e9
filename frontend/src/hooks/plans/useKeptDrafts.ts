import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import type { KeptDraft } from '../../types/plans';

interface KeptDrafts {
  find: (planId: string) => KeptDraft | undefined;
  keep: (kept: KeptDraft) => void;
  forget: (planId: string) => void;
  /** Forgets it, and offers to undo that. */
  discard: (planId: string) => void;
}

/** The unsaved plans on this device: one for each plan, last changed first. */
export function useKeptDrafts(): KeptDrafts {
  const { t } = useTranslation('plans');
  const { toast } = useFeedback();
  const store = useWorkspace().stores.planDrafts;

  return useMemo(() => {
    const others = (planId: string): KeptDraft[] => store.getState().drafts.filter((kept) => kept.planId !== planId);
    const find: KeptDrafts['find'] = (planId) => store.getState().drafts.find((kept) => kept.planId === planId);
    const keep: KeptDrafts['keep'] = (kept) => store.setState({ drafts: [kept, ...others(kept.planId)] });
    const forget: KeptDrafts['forget'] = (planId) => store.setState({ drafts: others(planId) });

    function discard(planId: string): void {
      const kept = find(planId);
      forget(planId);
      if (kept) toast(t('drafts.discarded'), () => keep(kept));
    }

    return { find, keep, forget, discard };
  }, [store, t, toast]);
}
