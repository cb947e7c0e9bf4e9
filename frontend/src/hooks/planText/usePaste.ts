import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useAction, type Action } from '../useAction';

export function usePaste(onText: (text: string) => void): Action {
  const { t } = useTranslation('planText');
  const { toast } = useFeedback();

  return useAction(async () => {
    const text = await Clipboard.getStringAsync();
    if (text.trim()) onText(text);
    else toast(t('emptyClipboard'));
  });
}
