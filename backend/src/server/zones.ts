import { TZDate, tzOffset } from '@date-fns/tz';
import { MINUTE_MS, type Day } from '@fifthset/domain';

/** Rules can't tell a real zone's name from a made-up one, so an unknown zone counts as UTC. */
function knownZone(timeZone: string): string {
  return Number.isNaN(tzOffset(timeZone, new Date(0))) ? 'UTC' : timeZone;
}

export function dayInZone(instant: number, timeZone: string): Day {
  const offsetMs = tzOffset(knownZone(timeZone), new Date(instant)) * MINUTE_MS;
  return new Date(instant + offsetMs).toISOString().slice(0, 10);
}

/** The instant at which clocks in the zone show `time` (`HH:mm`) on `day`. */
export function instantInZone(day: Day, time: string, timeZone: string): number {
  const wall = new Date(`${day}T${time}:00Z`);
  return new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    knownZone(timeZone),
  ).getTime();
}
