import { useMemo } from 'react';
import { useWorkspace } from '../../context/workspace';
import type { KeptDraft } from '../../store/planDrafts';

interface KeptDrafts {
  find: (planId: string) => KeptDraft | undefined;
  keep: (kept: KeptDraft) => void;
  forget: (planId: string) => void;
}

/** The unsaved plans on this device: one for each plan, last changed first. */
export function useKeptDrafts(): KeptDrafts {
  const store = useWorkspace().stores.planDrafts;

  return useMemo(() => {
    const others = (planId: string): KeptDraft[] => store.getState().drafts.filter((kept) => kept.planId !== planId);
    return {
      find: (planId) => store.getState().drafts.find((kept) => kept.planId === planId),
      keep: (kept) => store.setState({ drafts: [kept, ...others(kept.planId)] }),
      forget: (planId) => store.setState({ drafts: others(planId) }),
    };
  }, [store]);
}
