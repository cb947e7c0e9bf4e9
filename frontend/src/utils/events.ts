import { eventEnd, type TeamEvent } from '@fifthset/domain';
import { formatTime } from './dates';

/** `18:00–19:30`, on this device's clock. */
export function formatEventTime(event: TeamEvent): string {
  return `${formatTime(event.start)}–${formatTime(eventEnd(event))}`;
}
