import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';

/** Leaves at once when nothing is unsaved, and otherwise only if the user agrees to lose it. */
export function useAskToDiscard(): (unsaved: boolean, leave: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();

  return async (unsaved, leave) => {
    const question = { ...t('discard', { returnObjects: true }), destructive: true };
    if (!unsaved || (await confirm(question))) leave();
  };
}
