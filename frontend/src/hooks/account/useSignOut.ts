import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import type { Stores } from '../../store';
import { useAction, type Action } from '../useAction';

function unfinishedWork({ liveWorkout, outbox }: Stores): 'running' | 'unsynced' | null {
  if (liveWorkout.getState().open) return 'running';
  return outbox.getState().entries.length > 0 ? 'unsynced' : null;
}

export function useSignOut(): Action {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { stores } = useWorkspace();
  const { confirm } = useFeedback();

  return useAction(async () => {
    const work = unfinishedWork(stores);
    const warning = work && { ...t(`signOut.${work}`, { returnObjects: true }), confirm: t('signOut.action') };
    if (!warning || (await confirm(warning))) await accounts.signOut();
  });
}
