import { addDays, type Day, type TeamEvent } from '@fifthset/domain';
import { useCurrentEvents, useEvents } from '../events/useEvents';

/** The events that a workout begun on `day` could overlap. With no signal, those kept on the device stand in. */
export function useEventsAround(day: Day): readonly TeamEvent[] {
  const around = useEvents(addDays(day, -1), addDays(day, 1));
  const kept = useCurrentEvents();
  return around.data ?? kept.data ?? [];
}
