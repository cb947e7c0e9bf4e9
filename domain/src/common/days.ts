/** A calendar day, `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A bare date parses as UTC midnight, where every day has 24 hours, so no clock change can skip one.
export function addDays(day: Day, amount: number): Day {
  return new Date(Date.parse(day) + amount * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `to` is the later day. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every day from `first` to `last`, both included. */
export function dayRange(first: Day, last: Day): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => addDays(first, offset));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

/** The day on this device's clock. The server has no local day: it uses `dayInZone`. */
export function localDay(instant: number): Day {
  const offsetMs = new Date(instant).getTimezoneOffset() * MINUTE_MS;
  return new Date(instant - offsetMs).toISOString().slice(0, 10);
}

/** The instant at which this device's clock shows `time` (`HH:mm`) on `day`. */
export function localInstant(day: Day, time = '12:00'): number {
  return new Date(`${day}T${time}:00`).getTime();
}
