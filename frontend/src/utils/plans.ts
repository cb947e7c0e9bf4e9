import type { PlanContent, WeeklyStep } from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatNumber } from './numbers';
import { joinFacts } from './text';

const t = i18n.getFixedT(null, 'plans');

/** `Day 1`, for the day at index 0. */
export function numberedDay(index: number): string {
  return t('day.numbered', { number: index + 1 });
}

export function dayTitle({ name }: { name: string }, index: number): string {
  return name.trim() || numberedDay(index);
}

/** `4 weeks · 2 days a week`, or for a single workout `6 exercises`. */
export function formatPlanSize({ weeks, days, items }: PlanContent): string {
  return joinFacts(
    weeks > 1 && t('count.weeks', { count: weeks }),
    days.length > 1 ? t('count.daysAWeek', { count: days.length }) : t('count.exercises', { count: items.length }),
  );
}

/** `+2.5 kg a week`. */
export function formatWeeklyStep({ unit, amount }: WeeklyStep): string {
  return t(`step.each.${unit}`, { amount: formatNumber(amount), count: amount });
}
