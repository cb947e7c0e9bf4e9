import { format } from 'date-fns/format';
import { daysBetween, localInstant, type Day } from '@fifthset/domain';
import { i18n } from '../i18n';

const DAY_PATTERNS = {
  /** Thu 19 Aug */
  short: 'EEE d MMM',
  /** Thursday 19 August */
  long: 'EEEE d MMMM',
  /** 19 Aug 2027 */
  withYear: 'd MMM yyyy',
  dayMonth: 'd MMM',
  month: 'MMMM yyyy',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
} as const;

export function formatDay(day: Day, pattern: keyof typeof DAY_PATTERNS = 'short'): string {
  return format(localInstant(day), DAY_PATTERNS[pattern]);
}

/** Yesterday, today and tomorrow by name, other days by date, with the year when it is not this one. */
export function formatRelativeDay(day: Day, today: Day): string {
  const name = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, day) + 1];
  if (name) return i18n.t(`days.${name}`);
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

/** `18:00`, on this device's clock. */
export function formatTime(instant: number): string {
  return format(instant, 'HH:mm');
}

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
