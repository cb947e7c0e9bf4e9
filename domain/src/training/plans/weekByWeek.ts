import type { WorkoutItem } from '../prescription';
import { fromItemDraft, lighterWeeksOf, type DayDraft, type PlanDraft } from './planDraft';
import type { PlanContent } from './records';
import { workoutFor } from './workoutFor';

/** Consecutive weeks in which an item's targets are the same. */
interface WeekSpan {
  firstWeek: number;
  lastWeek: number;
  lighter: boolean;
  item: WorkoutItem;
}

export function weekNumbers(weeks: number): number[] {
  return Array.from({ length: weeks }, (_, index) => index + 1);
}

/** For each item of a day, how its targets change over the plan. */
export function weekByWeek(plan: PlanContent, dayId: string): { item: WorkoutItem; spans: WeekSpan[] }[] {
  const rows: { item: WorkoutItem; spans: WeekSpan[] }[] = [];
  for (const week of weekNumbers(plan.weeks)) {
    const lighter = plan.lighterWeeks.includes(week);
    for (const [index, item] of workoutFor(plan, dayId, week).items.entries()) {
      const { spans } = (rows[index] ??= { item, spans: [] });
      const last = spans.at(-1);
      if (last?.lighter === lighter && JSON.stringify(last.item.sets) === JSON.stringify(item.sets))
        last.lastWeek = week;
      else spans.push({ firstWeek: week, lastWeek: week, lighter, item });
    }
  }
  return rows;
}

/** One day of a draft as a plan to look at, without the rows that hold a mistake. */
export function previewOfDay(draft: PlanDraft, { id, name, plannedRpe, items }: DayDraft): PlanContent {
  return {
    name: draft.name,
    weeks: draft.weeks,
    lighterWeeks: lighterWeeksOf(draft),
    days: [{ id, name, plannedRpe, plannedMin: null }],
    items: items.flatMap((item) => fromItemDraft(item, true) ?? []).map((item) => ({ ...item, dayId: id })),
  };
}
