import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calls, type TeamEvent } from '@fifthset/domain';
import { Button, EffortInput, Field, type ButtonProps } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet } from '../FormSheet';

interface Rating {
  event: TeamEvent;
  rpe?: number | null;
}

function RatingSheet({ event, rpe, onClose }: Rating & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('events');
  const { call } = useServices();
  const { toast } = useFeedback();

  const form = useAppForm(calls.rateEvent.input, { eventId: event.id, rpe: rpe ?? undefined }, async (rating) => {
    await call('rateEvent', rating);
    onClose();
    toast(t('rating.saved'));
  });

  return (
    <FormSheet title={event.title} onClose={onClose} form={form} submitLabel={t('rating.save')}>
      <Field form={form} name="rpe" as={EffortInput} label={t('rating.label')} hint={t('rating.hint')} />
    </FormSheet>
  );
}

/** Asks the athlete for her RPE. */
export function RateEventButton({ event, rpe, ...button }: Rating & Omit<ButtonProps, 'onPress'>): ReactNode {
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {open && <RatingSheet event={event} rpe={rpe} onClose={() => setOpen(false)} />}
    </>
  );
}
