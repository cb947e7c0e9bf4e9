import { useMemo } from 'react';
import { newOwnedId, type Plan, type PlanContent } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocument, useDocuments } from '../useDocuments';

/** The user's plans, last changed first. Those in use are kept on the device; the archive, which only grows, is not. */
export function usePlans({ archived = false } = {}): Loadable<Plan[]> {
  const { userId } = useWorkspace();
  const where = [['ownerId', '==', userId] as const, ['archived', '==', archived] as const];
  const plans = useDocuments('plans', { where }, { keep: !archived });

  return useMemo(() => mapLoadable(plans, (found) => [...found].sort((a, b) => b.updatedAt - a.updatedAt)), [plans]);
}

/** One of the user's plans. It comes from the kept list where it can, so that it opens with no signal. */
export function usePlan(planId: string | null): Loadable<Plan | null> {
  const kept = usePlans().data?.find(({ id }) => id === planId);
  const stored = useDocument('plans', planId);

  return useMemo(() => (kept ? { ...stored, data: kept, error: null } : stored), [kept, stored]);
}

/** Resolves with the plan's id once it is safe on the device. Without an id it makes a new plan. */
export function useSavePlan(): (plan: PlanContent & { id?: string; archived?: boolean }) => Promise<string> {
  const { userId, sync } = useWorkspace();

  return async ({ id = newOwnedId(userId), archived = false, ...content }) => {
    await sync.save({ collection: 'plans', record: { ...content, id, ownerId: userId, archived } });
    return id;
  };
}
