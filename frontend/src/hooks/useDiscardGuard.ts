import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import type { AppForm } from '../types/form';

/** Asks before a screen is left with changes in its form. Leaving from the form's own `onSubmit` asks nothing. */
export function useDiscardGuard<Values extends FieldValues>(form: AppForm<Values>): void {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const question = { ...t('discard', { returnObjects: true }), destructive: true };
    if (form.isSending() || (await confirm(question))) navigation.dispatch(data.action);
  });
}
