import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guardianInviteSchema } from '@fifthset/domain';
import { EmailInput } from '../../components/account/EmailInput';
import { Button, Field, Sheet, SubmitButton, type ButtonProps } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAppForm } from '../../hooks/useAppForm';

function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const form = useAppForm(guardianInviteSchema, { email: '' }, (invite) =>
    call('inviteGuardian', invite).then(onClose),
  );

  return (
    <Sheet title={t('own.invite')} onClose={onClose} footer={<SubmitButton form={form} label={t('own.create')} />}>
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
    </Sheet>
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
