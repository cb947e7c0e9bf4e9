import { addDays, takesPartIn, type Day, type TeamEvent } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import { useCurrentEvents, useEvents } from '../events/useEvents';

/** The events that a workout begun on `day` could overlap. With no signal, those kept on the device stand in. */
export function useEventsAround(day: Day): readonly TeamEvent[] {
  const access = useAccess();
  const around = useEvents(addDays(day, -1), addDays(day, 1));
  const kept = useCurrentEvents();
  return (around.data ?? kept.data ?? []).filter((event) => takesPartIn(event, access));
}
