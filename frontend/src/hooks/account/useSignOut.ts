import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import { useAction, type Action } from '../useAction';

export function useSignOut(): Action {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { stores } = useWorkspace();
  const { confirm } = useFeedback();

  return useAction(async () => {
    const unsynced = stores.outbox.getState().entries.length > 0;
    const warning = { title: t('signOut.title'), message: t('signOut.unsynced'), confirm: t('signOut.action') };
    if (!unsynced || (await confirm(warning))) await accounts.signOut();
  });
}
