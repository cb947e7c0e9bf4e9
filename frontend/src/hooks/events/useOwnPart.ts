import { eventEnd, MINUTE_MS, wasThere, type Participation, type Rsvp, type TeamEvent } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocument, useDocuments } from '../useDocuments';
import { useNow } from '../useNow';

export interface OwnPart {
  answer: Rsvp['answer'] | undefined;
  participation: Participation | null;
  ended: boolean;
  /** She logged this event as a workout, whose load counts instead. */
  replaced: boolean;
  canRate: boolean;
}

/** Where the signed-in athlete stands with an event. */
export function useOwnPart(event: TeamEvent): Loadable<OwnPart> {
  const { id } = useSignedInUser();
  const ended = useNow(MINUTE_MS) >= eventEnd(event);
  const parts = allLoaded({
    rsvp: useDocument('rsvps', [event.id, id]),
    participation: useDocument('participations', [event.id, id]),
    workouts: useDocuments('sessions', {
      where: [
        ['athleteId', '==', id],
        ['eventId', '==', event.id],
      ],
    }),
  });

  return mapLoadable(parts, ({ rsvp, participation, workouts }) => {
    const replaced = workouts.length > 0;
    const canRate = ended && !event.cancelled && !replaced && wasThere(participation?.attendance, rsvp?.answer);
    return { answer: rsvp?.answer, participation, ended, replaced, canRate };
  });
}
