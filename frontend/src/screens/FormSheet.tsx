import type { ComponentProps, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet, SubmitButton } from '../components/ui';
import { useAskToDiscard } from '../hooks/useAskToDiscard';
import type { AppForm } from '../types/form';

interface Props<Values extends FieldValues> extends ComponentProps<typeof Sheet> {
  form: AppForm<Values>;
  submitLabel: string;
}

/** A sheet with its form's button above any `footer`. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  footer,
  onClose,
  ...sheet
}: Props<Values>): ReactNode {
  const askToDiscard = useAskToDiscard();
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Sheet
      {...sheet}
      onClose={() => askToDiscard(isDirty, onClose)}
      footer={
        <>
          <SubmitButton form={form} label={submitLabel} />
          {footer}
        </>
      }
    />
  );
}
