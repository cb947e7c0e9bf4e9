import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { skipAssignmentSchema, type Assignment } from '@fifthset/domain';
import { Chips, Field, Input } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet } from '../FormSheet';

export function SkipSheet({ assignment, onClose }: { assignment: Assignment; onClose: () => void }): ReactNode {
  const { t } = useTranslation('assignments');
  const { call } = useServices();

  const form = useAppForm(skipAssignmentSchema, { assignmentId: assignment.id, reason: '' }, async (skip) => {
    await call('skipAssignment', skip);
    onClose();
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const common = t('skip.reasons', { returnObjects: true });

  /** Her own words stay, after the chosen reason. */
  function choose(chosen: string): void {
    const own = reason.split(': ').filter((part) => part.trim() !== '' && !common.includes(part));
    form.setValue('reason', [chosen, ...own].join(': '), { shouldValidate: true, shouldDirty: true });
  }

  return (
    <FormSheet title={t('skip.title')} onClose={onClose} form={form} submitLabel={t('skip.confirm')}>
      <Chips
        label={t('skip.common')}
        hideLabel
        options={common.map((label) => ({ value: label, label }))}
        value={common.find((label) => reason.startsWith(label))}
        onChange={choose}
      />
      <Field form={form} name="reason" as={Input} label={t('skip.reason')} hint={t('skip.whoSees')} multiline />
    </FormSheet>
  );
}
