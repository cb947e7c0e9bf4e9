import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rsvpSchema, type Rsvp, type TeamEvent } from '@fifthset/domain';
import { Card, Chips, QueryView, Stack, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useOwnPart, type OwnPart } from '../../hooks/events/useOwnPart';
import { useAction } from '../../hooks/useAction';
import { formatNumber } from '../../utils/numbers';
import { RateEventButton } from './RateEventButton';

interface Props {
  event: TeamEvent;
  part: OwnPart;
}

function Answer({ event: { id: eventId }, part }: Props): ReactNode {
  const { t } = useTranslation('events');
  const { documents } = useServices();
  const { id } = useSignedInUser();
  const reply = useAction((answer: Rsvp['answer']) =>
    documents.put('rsvps', [eventId, id], { id, eventId, userId: id, answer }),
  );
  const options = rsvpSchema.shape.answer.options.map((value) => ({ value, label: t(`own.replies.${value}`) }));

  return <Chips label={t('own.question')} options={options} value={part.answer} onChange={reply.run} />;
}

function Outcome({ event, part: { participation, replaced, canRate } }: Props): ReactNode {
  const { t } = useTranslation('events');
  const { attendance = 'unset', rpe, minutes, load = 0, counted } = participation ?? {};
  const sum = { load: formatNumber(load), rpe: rpe ?? event.plannedIntensity, minutes: minutes ?? event.durationMin };

  function effect(): string {
    if (replaced) return t('own.replaced');
    if (counted) return t(rpe ? 'own.rated' : 'own.estimated', sum);
    return t(attendance === 'unset' ? 'own.awaitingMark' : 'own.noLoad');
  }

  return (
    <>
      <Stack gap="xxs">
        <Text variant="heading">{t(`own.marks.${attendance}`)}</Text>
        <Text ink="secondary">{effect()}</Text>
      </Stack>
      {canRate && (
        <RateEventButton
          event={event}
          rpe={rpe}
          variant={rpe ? 'secondary' : 'primary'}
          label={rpe ? t('rating.change', { rpe }) : t('rating.give')}
        />
      )}
    </>
  );
}

/** An athlete's answer until the event ends, and from then on what it did to her load. */
export function OwnPartCard({ event }: { event: TeamEvent }): ReactNode {
  return (
    <QueryView query={useOwnPart(event)} skeleton={[100]} compact>
      {(part) => (
        <Card>{part.ended ? <Outcome event={event} part={part} /> : <Answer event={event} part={part} />}</Card>
      )}
    </QueryView>
  );
}
