import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@fifthset/domain';
import { Brand } from '../../components/account/Brand';
import { EmailInput } from '../../components/account/EmailInput';
import { PasswordInput } from '../../components/account/PasswordInput';
import { Button, Field, Notice, Screen, Segmented, SubmitButton } from '../../components/ui';
import { useServices } from '../../context/services';
import { useOpeningInvite } from '../../hooks/account/useOpeningInvite';
import { useAppForm } from '../../hooks/useAppForm';
import { PasswordResetSheet } from './PasswordResetSheet';

const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const invite = useOpeningInvite();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const [resetting, setResetting] = useState(false);
  const isNew = mode === 'signUp';
  const form = useAppForm(isNew ? signUpSchema : signInSchema, { email: '', password: '' }, accounts[mode]);

  function switchTo(next: typeof mode): void {
    form.clearErrors();
    setMode(next);
  }

  return (
    <Screen>
      <Brand />
      {invite && <Notice tone="accent" icon="mail-open-outline" text={t(`welcome.invited.${invite}`)} />}
      <Segmented
        options={MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
        value={mode}
        onChange={switchTo}
      />
      <Field form={form} name="email" as={EmailInput} label={t('welcome.email')} />
      <Field
        form={form}
        name="password"
        as={PasswordInput}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? t('welcome.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} size="large" label={t(`welcome.${mode}`)} />
      {!isNew && <Button variant="quiet" size="small" label={t('welcome.forgot')} onPress={() => setResetting(true)} />}
      {resetting && <PasswordResetSheet email={form.getValues('email')} onClose={() => setResetting(false)} />}
    </Screen>
  );
}
