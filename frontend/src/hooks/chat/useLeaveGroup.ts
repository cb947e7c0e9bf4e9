import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useConfirmedAction } from '../useConfirmedAction';

export function useLeaveGroup(conversationId: string): Action {
  const { t } = useTranslation('chat');
  const { call } = useServices();
  const navigation = useAppNavigation();

  return useConfirmedAction(
    () => ({
      title: t('participants.leaveTitle'),
      message: t('participants.leaveMessage'),
      confirm: t('participants.leave'),
    }),
    async () => {
      await call('leaveGroupChat', { conversationId });
      navigation.goBack();
    },
  );
}
