import { useState } from 'react';
import { newOwnedId, newPlanDraft, toPlanDraft } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import type { KeptDraft } from '../../types/plans';
import { numberedDay } from '../../utils/plans';
import { useKeptDrafts } from './useKeptDrafts';
import { usePlan } from './usePlans';

/** What the builder starts from: a blank plan, the draft kept for this one, or else the saved plan. Read only once. */
export function useDraftToOpen(planId: string | undefined): Loadable<KeptDraft | null> {
  const { userId } = useWorkspace();
  const { find } = useKeptDrafts();
  const [start, setStart] = useState(() =>
    planId ? find(planId) : { planId: newOwnedId(userId), isNew: true, draft: newPlanDraft() },
  );
  const { data: plan, error, retry } = usePlan(start ? null : (planId ?? null));

  if (!start && plan) setStart({ planId: plan.id, isNew: false, draft: toPlanDraft(plan, numberedDay) });
  return { data: start ?? (plan === null ? null : undefined), error, retry };
}
