import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { field, isMinorOn, type NewProfile } from '@fifthset/domain';
import { EmailInput } from '../../components/account/EmailInput';
import { Field, type InputProps } from '../../components/ui';
import { useToday } from '../../hooks/useNow';
import type { AppForm } from '../../types/form';

type OptionalProps = Omit<InputProps, 'onChange'> & { onChange: (email: string | undefined) => void };

function OptionalEmailInput({ value = '', onChange, ...props }: OptionalProps): ReactNode {
  return (
    <EmailInput {...props} autoComplete="off" value={value} onChange={(text) => onChange(text.trim() || undefined)} />
  );
}

/** Appears once the birth date shows a minor. She may leave it for later, and train alone until then. */
export function GuardianEmailField({ form }: { form: AppForm<NewProfile> }): ReactNode {
  const { t } = useTranslation(['account', 'guardians']);
  const { control, unregister } = form;
  const today = useToday();
  const birthDate = field.day.safeParse(useWatch({ control, name: 'birthDate' })).data;
  const minor = birthDate !== undefined && isMinorOn(birthDate, today);

  useEffect(() => {
    if (!minor) unregister('guardianEmail');
  }, [minor, unregister]);

  if (!minor) return null;
  return (
    <Field
      form={form}
      name="guardianEmail"
      as={OptionalEmailInput}
      label={t('guardians:own.email')}
      hint={t('firstRun.guardianHint')}
    />
  );
}
