import { useTranslation } from 'react-i18next';
import { field, type Plan, type PlanContent } from '@fifthset/domain';
import { writePlanText } from '@fifthset/domain/text';
import { useFeedback } from '../../context/feedback';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useShare } from '../useShare';
import { useSavePlan } from './usePlans';

interface PlanActions extends Record<'duplicate' | 'copyAsText' | 'archive' | 'restore', (plan: Plan) => void> {
  /** Saves it as a new plan of the user's own, and opens that. */
  adopt: (content: PlanContent) => void;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { copy } = useShare();
  const save = useSavePlan();

  const adopt = useAction(async (content: PlanContent) => {
    navigation.push('Plan', { planId: await save({ ...content, id: undefined, archived: false }) });
    toast(t('actions.added'));
  });
  const restore = useAction(async (plan: Plan) => {
    await save({ ...plan, archived: false });
    toast(t('actions.restored', { name: plan.name }));
  });
  const archive = useAction(async (plan: Plan) => {
    await save({ ...plan, archived: true });
    toast(t('actions.archived', { name: plan.name }), () => restore.run(plan));
  });

  function duplicate(plan: Plan): void {
    const name = t('actions.copyName', { name: plan.name });
    adopt.run({ ...plan, name: name.length <= field.NAME_LENGTH ? name : plan.name });
  }

  return {
    adopt: adopt.run,
    duplicate,
    copyAsText: (plan) => copy(writePlanText(plan)),
    archive: archive.run,
    restore: restore.run,
  };
}
