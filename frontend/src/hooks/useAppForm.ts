import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import type { AppForm } from '../types/form';
import { describeError, describeIssue } from '../utils/errors';
import { haptics } from '../utils/haptics';

/** A form over a domain schema. Each field shows its own error, and `SubmitButton` shows what `onSubmit` throws. */
export function useAppForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: NoInfer<Values>) => unknown,
): AppForm<Values> {
  const resolver = zodResolver(schema as z.ZodType<FieldValues, FieldValues>, { error: describeIssue });
  const form = useForm<Values>({ defaultValues, resolver: resolver as Resolver<Values> });
  const submitting = useRef(false);

  async function send(values: Values): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      haptics.error();
      form.setError('root', { message: describeError(error) });
    } finally {
      submitting.current = false;
    }
  }

  return { ...form, submit: () => void form.handleSubmit(send, haptics.error)(), isSending: () => submitting.current };
}
