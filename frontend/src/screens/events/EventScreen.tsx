import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { runsEvent, takesPartIn } from '@fifthset/domain';
import { Button, Notice, Screen } from '../../components/ui';
import { useAccess } from '../../context/user';
import type { ScreenProps } from '../../types/routes';
import { EventFacts } from './EventFacts';
import { EventMenu } from './EventMenu';
import { EventAnswers, EventTally } from './EventPeople';
import { OwnPartCard } from './OwnPartCard';
import { WithEvent } from './WithEvent';

export function EventScreen({ navigation, route: { params } }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation('events');
  const access = useAccess();

  return (
    <WithEvent eventId={params.eventId} title={t('event.title')}>
      {(event) => {
        const coach = runsEvent(event, access);
        const on = !event.cancelled;

        return (
          <Screen
            title={event.title}
            subtitle={t(`kinds.${event.type}`)}
            actions={coach && <EventMenu event={event} />}
            footer={
              coach &&
              on && (
                <Button
                  size="large"
                  label={t('attendance.take')}
                  onPress={() => navigation.navigate('Attendance', params)}
                />
              )
            }
          >
            {!on && <Notice tone="danger" text={t('event.cancelled')} detail={t('event.cancelledDetail')} />}
            <EventFacts event={event} />
            {on && takesPartIn(event, access) && <OwnPartCard event={event} />}
            {on && coach && <EventTally event={event} />}
            {on && <EventAnswers event={event} />}
          </Screen>
        );
      }}
    </WithEvent>
  );
}
