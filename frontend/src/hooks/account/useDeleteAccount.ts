import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { accountStorage } from '../../store/scopedStorage';

/** Checks the password, asks once more, and then removes the account from the server and from this device. */
export function useDeleteAccount(): (password: string) => Promise<void> {
  const { t } = useTranslation('account');
  const { accounts, call, storage } = useServices();
  const { confirm, toast } = useFeedback();
  const { id, email } = useSignedInUser();

  return async (password) => {
    await accounts.signInAgain({ email, password });
    if (!(await confirm({ ...t('deletion.question', { returnObjects: true }), destructive: true }))) return;

    await call('deleteAccount', {});
    await accounts.signOut();
    const own = accountStorage(storage, id);
    await Promise.all((await own.getAllKeys()).map(own.removeItem));
    toast(t('deletion.done'));
  };
}
