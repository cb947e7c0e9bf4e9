import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guardianInviteSchema } from '@fifthset/domain';
import { EmailInput } from '../../components/account/EmailInput';
import { Button, Field, type ButtonProps } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet } from '../FormSheet';

function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const form = useAppForm(guardianInviteSchema, { email: '' }, (invite) =>
    call('inviteGuardian', invite).then(onClose),
  );

  return (
    <FormSheet title={t('own.invite')} onClose={onClose} form={form} submitLabel={t('own.create')}>
      <Field
        form={form}
        name="email"
        as={EmailInput}
        label={t('own.email')}
        hint={t('own.emailHint')}
        autoFocus
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function InviteGuardianButton(look: Pick<ButtonProps, 'size' | 'variant'>): ReactNode {
  const { t } = useTranslation('guardians');
  const [inviting, setInviting] = useState(false);

  return (
    <>
      <Button {...look} label={t('own.invite')} onPress={() => setInviting(true)} />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </>
  );
}
