import { newOwnedId, toPlanDraft, type PlanContent } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import { numberedDay } from '../../utils/plans';
import { useAppNavigation } from '../useAppNavigation';
import { useKeptDrafts } from './useKeptDrafts';

/** Replaces the current screen with the builder, holding `content` as a new, unsaved plan. */
export function useOpenAsDraft(): (content: PlanContent) => void {
  const { userId } = useWorkspace();
  const navigation = useAppNavigation();
  const { keep } = useKeptDrafts();

  return (content) => {
    const planId = newOwnedId(userId);
    keep({ planId, isNew: true, draft: toPlanDraft(content, numberedDay) });
    navigation.replace('PlanBuilder', { planId });
  };
}
