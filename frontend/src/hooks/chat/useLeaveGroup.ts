import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAction, type Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';

export function useLeaveGroup(conversationId: string): Action {
  const { t } = useTranslation('chat');
  const { call } = useServices();
  const { confirm } = useFeedback();
  const navigation = useAppNavigation();

  return useAction(async () => {
    const confirmed = await confirm({
      title: t('participants.leaveTitle'),
      message: t('participants.leaveMessage'),
      confirm: t('participants.leave'),
      destructive: true,
    });
    if (!confirmed) return;
    await call('leaveGroupChat', { conversationId });
    navigation.goBack();
  });
}
