import type { ComponentType, ReactNode } from 'react';
import { useController, useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../types/form';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Stack } from './Stack';

type Wired = 'value' | 'onChange' | 'error';

interface Binding<Values extends FieldValues, Props> {
  form: AppForm<Values>;
  name: FieldPath<Values>;
  /** Any control that takes `value`, `onChange` and `error`. */
  as: ComponentType<Props>;
}

/** Binds a control to one value of a form: `<Field form={form} name="email" as={Input} label="E-mail" />`. */
export function Field<Values extends FieldValues, Props>({
  form,
  name,
  as: Control,
  ...props
}: Binding<Values, Props> & NoInfer<Omit<Props, Wired>>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const wired: object = { ...props, value: field.value, onChange: field.onChange, error: fieldState.error?.message };

  return <Control {...(wired as Props & object)} />;
}

type SubmitProps<Values extends FieldValues> = Omit<ButtonProps, 'onPress' | 'busy'> & { form: AppForm<Values> };

/** A form's button, under the reason why its last submission failed. */
export function SubmitButton<Values extends FieldValues>({ form, ...button }: SubmitProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  // The field at fault may have scrolled out of sight.
  const problem = errors.root?.message ?? (Object.keys(errors).length > 0 && t('invalid.form'));

  return (
    <Stack gap="sm">
      {!!problem && <Notice tone="danger" text={problem} />}
      <Button {...button} busy={isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
