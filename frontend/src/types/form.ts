import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** True from the moment that valid values are handed over, before any render could know. */
  isSending: () => boolean;
}
