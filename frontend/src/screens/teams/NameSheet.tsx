import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { namedSchema } from '@fifthset/domain';
import { Field, Input } from '../../components/ui';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet } from '../FormSheet';

interface Props extends PropsWithChildren {
  of: 'team' | 'club';
  /** The present name. Without one, the sheet creates. */
  name?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ of, name = '', onSave, onClose, children }: Props): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const form = useAppForm(namedSchema, { name }, async (values) => {
    await onSave(values.name);
    onClose();
  });

  return (
    <FormSheet
      title={t(name ? `${of}.rename` : `${of}.new`)}
      onClose={onClose}
      form={form}
      submitLabel={t(name ? 'common:save' : `${of}.create`)}
    >
      <Field
        form={form}
        name="name"
        as={Input}
        label={t(`${of}.name`)}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      {children}
    </FormSheet>
  );
}
