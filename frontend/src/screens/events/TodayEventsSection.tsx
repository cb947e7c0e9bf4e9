import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eventEnd, MINUTE_MS, takesPartIn, type Day, type TeamEvent } from '@fifthset/domain';
import { EventRow } from '../../components/events/EventRow';
import { Card, Row, RowGroup, Section, Stack, Text } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useCurrentEvents } from '../../hooks/events/useEvents';
import { useOwnPart } from '../../hooks/events/useOwnPart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow, useToday } from '../../hooks/useNow';
import { formatRelativeDay } from '../../utils/dates';
import { formatEventTime } from '../../utils/events';
import { joinFacts } from '../../utils/text';
import { RateEventButton } from './RateEventButton';

function RatingRequest({ event, today }: { event: TeamEvent; today: Day }): ReactNode {
  const { t } = useTranslation('events');
  const part = useOwnPart(event).data;
  if (!part?.canRate || part.participation?.rpe) return null;
  const { title, date } = event;

  return (
    <Card>
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant="strong">{t('rating.request', { title })}</Text>
          <Text variant="small" ink="secondary">
            {joinFacts(formatRelativeDay(date, today), formatEventTime(event))}
          </Text>
        </Stack>
        <RateEventButton
          event={event}
          variant="outline"
          label={t('rating.rate')}
          spokenLabel={t('rating.rateEvent', { title })}
        />
      </Row>
    </Card>
  );
}

/** Requests for RPE after the last days' events, then today's events, or else the next one. */
export function TodayEventsSection(): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const access = useAccess();
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const events = useCurrentEvents().data ?? [];

  const ended = events.filter((event) => eventEnd(event) <= now && takesPartIn(event, access));
  const todays = events.filter(({ date }) => date === today);
  const next = events.filter(({ date, cancelled }) => date > today && !cancelled).slice(0, 1);
  const shown = todays.length > 0 ? todays : next;

  return (
    <>
      {ended.map((event) => (
        <RatingRequest key={event.id} event={event} today={today} />
      ))}
      {shown.length > 0 && (
        <Section title={t(todays.length > 0 ? 'home.today' : 'home.next')}>
          <RowGroup>
            {shown.map((event) => (
              <EventRow
                key={event.id}
                event={event}
                day={event.date === today ? undefined : formatRelativeDay(event.date, today)}
                onPress={() => navigation.navigate('Event', { eventId: event.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
