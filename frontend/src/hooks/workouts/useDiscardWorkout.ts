import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import { liveWorkout } from '../../store/liveWorkout';
import { useAction, type Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';

export function useDiscardWorkout(): Action {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const store = useWorkspace().stores.liveWorkout;

  return useAction(async () => {
    const question = { ...t('live.discardQuestion', { returnObjects: true }), destructive: true };
    if (store.getState().log.items.length > 0 && !(await confirm(question))) return;

    navigation.goBack();
    store.setState(liveWorkout.initial);
  });
}
