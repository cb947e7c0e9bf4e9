import type { ReactNode } from 'react';
import { Refusal, runsEvent, type TeamEvent } from '@fifthset/domain';
import { PendingScreen } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useEvent } from '../../hooks/events/useEvents';

interface Props {
  eventId: string;
  /** Shown until the event is there. */
  title: string;
  /** Turns away everyone but the coaches who run the event. */
  forCoach?: boolean;
  children: (event: TeamEvent) => ReactNode;
}

/** Stands in for a screen about one event while that is loading, gone or out of reach. */
export function WithEvent({ eventId, title, forCoach, children }: Props): ReactNode {
  const access = useAccess();
  const event = useEvent(eventId);
  if (event.data && (!forCoach || runsEvent(event.data, access))) return children(event.data);

  return (
    <PendingScreen
      title={title}
      query={event.data ? { ...event, data: undefined, error: new Refusal('notAllowed') } : event}
    />
  );
}
