import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFeedback } from '../../context/feedback';
import { requestPermission, type Permission } from '../../services/permissions';

/** Asks for a permission at the moment that it is needed. A denial is explained, with the way to undo it. */
export function usePermission(): (permission: Permission) => Promise<boolean> {
  const { t } = useTranslation('chat');
  const { confirm, tell } = useFeedback();

  return async (permission) => {
    if (await requestPermission(permission)) return true;

    const { title, why } = t(`denied.${permission}`, { returnObjects: true });
    // A page can't open the browser's settings.
    if (Platform.OS === 'web') tell({ title, message: t('denied.inBrowser', { why }) });
    else if (await confirm({ title, message: t('denied.onPhone', { why }), confirm: t('denied.openSettings') })) {
      await openSettings();
    }
    return false;
  };
}
