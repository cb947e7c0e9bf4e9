import { useTranslation } from 'react-i18next';
import type { Session } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { haptics } from '../../utils/haptics';
import { useAction, type Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';

/** Asks, deletes the session, and leaves its screen. */
export function useDeleteSession({ id, name }: Session): Action {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const { confirm, toast } = useFeedback();
  const { sync } = useWorkspace();

  return useAction(async () => {
    const question = { title: t('summary.deleteTitle', { name }), message: t('summary.deleteMessage') };
    if (!(await confirm({ ...question, confirm: t('common:delete'), destructive: true }))) return;

    await sync.save({ collection: 'sessions', deleteId: id });
    haptics.warning();
    navigation.goBack();
    toast(t('summary.deleted', { name }));
  });
}
