import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { useFeedback } from '../context/feedback';
import { useAction } from './useAction';

/** Hands text to the clipboard or to the phone's share sheet, and says how it went. A browser copies in both cases. */
export function useShare(): Record<'copy' | 'share', (text: string) => void> {
  const { t } = useTranslation('teams');
  const { toast } = useFeedback();

  const copy = useAction(async (text: string) => {
    toast(t((await Clipboard.setStringAsync(text)) ? 'clipboard.copied' : 'clipboard.failed'));
  });
  const share = useAction((message: string) => Share.share({ message }));

  return { copy: copy.run, share: Platform.OS === 'web' ? copy.run : share.run };
}
