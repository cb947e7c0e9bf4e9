import { MINUTE_MS } from '../common';
import { sessionLoad } from '../load/sessionLoad';
import type { Attendance, Participation, Rsvp, TeamEvent } from './records';

export function eventEnd({ start, durationMin }: TeamEvent): number {
  return start + durationMin * MINUTE_MS;
}

export function attended(attendance: Attendance): boolean {
  return attendance === 'present' || attendance === 'late';
}

/** An athlete's part in an event, with its load worked out from what she and her coach have entered. */
export function participationIn(
  event: TeamEvent,
  userId: string,
  { attendance = 'unset', rpe = null, minutes = null }: Partial<Pick<Participation, 'attendance' | 'rpe' | 'minutes'>>,
): Participation {
  const { id: eventId, type, title, date, plannedIntensity, durationMin } = event;
  const counted = attended(attendance) && !event.cancelled;
  // The event may have been shortened since the minutes were entered.
  const played = minutes !== null && attended(attendance) ? Math.min(minutes, durationMin) : null;
  const load = counted ? sessionLoad(rpe ?? plannedIntensity, played ?? durationMin) : 0;

  return {
    id: userId,
    eventId,
    userId,
    type,
    title,
    date,
    attendance,
    rpe,
    plannedIntensity,
    minutes: played,
    durationMin,
    counted,
    load,
  };
}

/** Whether an athlete is taken to have been there: by the coach's mark, and until there is one, unless she declined. */
export function wasThere(attendance: Attendance = 'unset', answer?: Rsvp['answer']): boolean {
  return attendance === 'unset' ? answer !== 'no' : attended(attendance);
}
