import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { painAnswersSchema, type PainEntry } from '@fifthset/domain';
import { Button, Chips, Field, Input } from '../../components/ui';
import { placeName } from '../../components/wellness/painWords';
import { RatingSlider } from '../../components/wellness/RatingSlider';
import { useAppForm } from '../../hooks/useAppForm';
import { usePainActions, type PainSubject } from '../../hooks/wellness/usePain';
import { FormSheet } from '../FormSheet';

export function PainSheet({ subject, onClose }: { subject: PainSubject; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['wellness', 'common']);
  const { save, remove } = usePainActions();
  const kinds = painAnswersSchema.shape.kind.options.map((value) => ({ value, label: t(`pain.kinds.${value}`) }));

  const form = useAppForm(painAnswersSchema, 'id' in subject ? subject : { note: '' }, async (answers) => {
    await save(subject, answers);
    onClose();
  });

  function removeAndClose(entry: PainEntry): void {
    remove(entry);
    onClose();
  }

  return (
    <FormSheet title={placeName(subject)} onClose={onClose} form={form} submitLabel={t('common:save')}>
      <Field
        form={form}
        name="intensity"
        as={RatingSlider}
        label={t('pain.intensity')}
        low={t('pain.mild')}
        high={t('pain.worst')}
      />
      <Field form={form} name="kind" as={Chips} label={t('pain.kind')} options={kinds} />
      <Field form={form} name="note" as={Input} multiline label={t('note')} />
      {'id' in subject && (
        <Button variant="quietDanger" label={t('common:remove')} onPress={() => removeAndClose(subject)} />
      )}
    </FormSheet>
  );
}
