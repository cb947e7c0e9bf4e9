import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newProfileSchema } from '@fifthset/domain';
import { Chips, DateInput, Field, Input, Screen, SubmitButton } from '../../components/ui';
import { useServices } from '../../context/services';
import { useOpeningInvite } from '../../hooks/account/useOpeningInvite';
import { useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useNow';
import { deviceTimeZone } from '../../utils/dates';
import { GuardianEmailField } from './GuardianEmailField';
import { SignOutButton } from './SignOutButton';

const AS_GUARDIAN = { role: 'athlete', guardianFirst: true } as const;

export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { call } = useServices();
  const today = useToday();
  const roles = newProfileSchema.shape.role.options.map((value) => ({ value, label: t(`roles.${value}`) }));

  const defaults = {
    displayName: '',
    timeZone: deviceTimeZone(),
    ...(useOpeningInvite() === 'guardian' && AS_GUARDIAN),
  };
  const form = useAppForm(newProfileSchema, defaults, (profile) => call('completeProfile', profile));
  const asGuardian = form.formState.defaultValues?.guardianFirst;

  return (
    <Screen
      title={t('firstRun.title')}
      actions={<SignOutButton />}
      footer={<SubmitButton form={form} size="large" label={t('firstRun.continue')} />}
    >
      <Field
        form={form}
        name="displayName"
        as={Input}
        label={t('firstRun.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Field
        form={form}
        name="birthDate"
        as={DateInput}
        label={t('firstRun.birthDate')}
        hint={t(asGuardian ? 'firstRun.ownBirthDateHint' : 'firstRun.birthDateHint')}
        max={today}
      />
      {!asGuardian && (
        <>
          <Field form={form} name="role" as={Chips} label={t('firstRun.role')} options={roles} />
          <GuardianEmailField form={form} />
        </>
      )}
    </Screen>
  );
}
