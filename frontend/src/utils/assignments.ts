import {
  addDays,
  batchSlots,
  unique,
  weekdayOf,
  type Assignment,
  type AssignmentBatch,
  type Day,
} from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatDay, formatRelativeDay } from './dates';
import { joinFacts } from './text';

const t = i18n.getFixedT(null, 'assignments');
const A_SUNDAY: Day = '2023-12-31';

/** `Mon` for 1 to `Sun` for 7. */
export function formatWeekday(weekday: number): string {
  return formatDay(addDays(A_SUNDAY, weekday), 'weekday');
}

/** `9 Aug – 2 Sep`. */
export function formatDaySpan(first: Day, last: Day): string {
  return t('span', { first: formatDay(first, 'dayMonth'), last: formatDay(last, 'dayMonth') });
}

export function formatDue(day: Day | null, today: Day): string {
  return day === null ? t('anyDay') : formatRelativeDay(day, today);
}

/** `Pre-season · Week 2 of 4`, without what the workout's own name already says. */
export function formatPlace({ planName, workout, week, weeks }: Assignment): string {
  return joinFacts(planName !== workout.name && planName, weeks > 1 && t('weekOf', { week, weeks }));
}

/** `Mon, Thu · 9 Aug – 2 Sep`, or the one day. */
export function formatBatchDates(batch: AssignmentBatch): string {
  const days = unique(batchSlots(batch).flatMap(({ dueDate }) => dueDate ?? [])).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return t('anyDay');
  if (first === last) return formatDay(first);

  return joinFacts(unique(days.map(weekdayOf)).sort().map(formatWeekday).join(', '), formatDaySpan(first, last));
}
