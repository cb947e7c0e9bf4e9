import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import type { AppForm } from '../types/form';
import { useAskToDiscard } from './useAskToDiscard';

/** Asks before a screen is left with changes in its form. Leaving from the form's own `onSubmit` asks nothing. */
export function useDiscardGuard<Values extends FieldValues>(form: AppForm<Values>): void {
  const askToDiscard = useAskToDiscard();
  const navigation = useNavigation();

  usePreventRemove(form.formState.isDirty, ({ data }) =>
    askToDiscard(!form.isSending(), () => navigation.dispatch(data.action)),
  );
}
