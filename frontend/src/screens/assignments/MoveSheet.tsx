import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moveAssignmentSchema, type Assignment } from '@fifthset/domain';
import { DateInput, Field, SwitchRow } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useNow';
import { formatDay } from '../../utils/dates';
import { FormSheet } from '../FormSheet';

interface Props {
  assignment: Assignment;
  /** Offers to move it for all who have it. */
  shared: boolean;
  onClose: () => void;
}

export function MoveSheet({ assignment: { id, dueDate }, shared, onClose }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const { toast } = useFeedback();
  const { call } = useServices();
  const today = useToday();

  const proposal = { assignmentId: id, dueDate: dueDate && dueDate > today ? dueDate : today, everyone: false };
  const form = useAppForm(moveAssignmentSchema, proposal, async (move) => {
    await call('moveAssignment', move);
    onClose();
    toast(t('move.done', { day: formatDay(move.dueDate, 'long') }));
  });

  return (
    <FormSheet title={t('move.title')} onClose={onClose} form={form} submitLabel={t('move.confirm')}>
      <Field form={form} name="dueDate" as={DateInput} label={t('move.date')} min={today} />
      {shared && (
        <Field form={form} name="everyone" as={SwitchRow} title={t('move.everyone')} detail={t('move.everyoneHelp')} />
      )}
    </FormSheet>
  );
}
