import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordResetSchema } from '@fifthset/domain';
import { EmailInput } from '../../components/account/EmailInput';
import { Field } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet } from '../FormSheet';

export function PasswordResetSheet({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { tell } = useFeedback();

  const form = useAppForm(passwordResetSchema, { email }, async (values) => {
    await accounts.resetPassword(values.email);
    onClose();
    tell({ title: t('reset.title'), message: t('reset.sent', values) });
  });

  return (
    <FormSheet title={t('reset.title')} onClose={onClose} form={form} submitLabel={t('reset.send')}>
      <Field form={form} name="email" as={EmailInput} label={t('welcome.email')} hint={t('reset.help')} />
    </FormSheet>
  );
}
