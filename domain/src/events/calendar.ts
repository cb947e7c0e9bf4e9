import { addDays, dayRange, mondayOf, type Day } from '../common';

export const CALENDAR_VIEWS = ['month', 'week'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

const LONGEST_MONTH = 31;

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** The first day of the month or the week before or after that of `day`. */
export function turnPage(view: CalendarView, day: Day, direction: -1 | 1): Day {
  if (view === 'week') return addDays(mondayOf(day), 7 * direction);
  return firstOfMonth(addDays(firstOfMonth(day), direction > 0 ? LONGEST_MONTH : -1));
}

/** The whole weeks, Monday to Sunday, that show the month or the week of `day`. */
export function calendarPage(view: CalendarView, day: Day): { from: Day; to: Day; days: Day[] } {
  const from = mondayOf(view === 'month' ? firstOfMonth(day) : day);
  const to = addDays(mondayOf(addDays(turnPage(view, day, 1), -1)), 6);
  return { from, to, days: dayRange(from, to) };
}
