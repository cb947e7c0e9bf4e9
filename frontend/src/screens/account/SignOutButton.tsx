import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useSignOut } from '../../hooks/account/useSignOut';

/** The way out for an account that can't reach Settings. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return <Button variant="quiet" size="small" label={t('signOut.action')} onPress={signOut.run} />;
}
