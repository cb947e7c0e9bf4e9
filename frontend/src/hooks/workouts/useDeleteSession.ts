import { useTranslation } from 'react-i18next';
import type { Session } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { haptics } from '../../utils/haptics';
import type { Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useConfirmedAction } from '../useConfirmedAction';

/** Asks, deletes the session, and leaves its screen. */
export function useDeleteSession({ id, name }: Session): Action {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { sync } = useWorkspace();

  return useConfirmedAction(
    () => ({
      title: t('summary.deleteTitle', { name }),
      message: t('summary.deleteMessage'),
      confirm: t('common:delete'),
    }),
    async () => {
      await sync.save({ collection: 'sessions', deleteId: id });
      haptics.warning();
      navigation.goBack();
      toast(t('summary.deleted', { name }));
    },
  );
}
