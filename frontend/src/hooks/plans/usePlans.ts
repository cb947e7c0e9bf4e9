import { useMemo } from 'react';
import type { Plan } from '@fifthset/domain';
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
