import { randomId } from '../../common';
import { MAX_ITEMS_PER_WORKOUT } from '../prescription';
import { usualStep } from './itemEdits';
import { insertedAt, movedTo } from './ordering';
import { activeStep, stepTargets, type DayDraft, type ItemDraft, type PlanDraft } from './planDraft';
import { MAX_PLAN_DAYS } from './records';
import { supersetLabels, tidySupersets } from './supersets';

export function itemsOfDay({ days }: PlanDraft, dayId: string): ItemDraft[] {
  return days.find(({ id }) => id === dayId)?.items ?? [];
}

export interface ItemPlace {
  item: ItemDraft;
  index: number;
  isLast: boolean;
  /** Whether its day can take another row. */
  hasRoom: boolean;
  supersetLabel: string | null;
  joinedAbove: boolean;
  joinedBelow: boolean;
}

/** A row and where it stands among the others. Null once it has been removed. */
export function placeOfItem(draft: PlanDraft, dayId: string, itemId: string): ItemPlace | null {
  const items = itemsOfDay(draft, dayId);
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  if (!item) return null;

  return {
    item,
    index,
    isLast: index === items.length - 1,
    hasRoom: items.length < MAX_ITEMS_PER_WORKOUT,
    supersetLabel: supersetLabels(items)[index] ?? null,
    joinedAbove: item.superset !== null && item.superset === items[index - 1]?.superset,
    joinedBelow: item.superset !== null && item.superset === items[index + 1]?.superset,
  };
}

export function withDayChanged(
  draft: PlanDraft,
  dayId: string,
  change: (day: DayDraft) => Partial<DayDraft>,
): PlanDraft {
  return { ...draft, days: draft.days.map((day) => (day.id === dayId ? { ...day, ...change(day) } : day)) };
}

export function withDayInserted(draft: PlanDraft, index: number, day: DayDraft): PlanDraft {
  return draft.days.length < MAX_PLAN_DAYS ? { ...draft, days: insertedAt(draft.days, index, day) } : draft;
}

export function withDayMoved(draft: PlanDraft, from: number, to: number): PlanDraft {
  return { ...draft, days: movedTo(draft.days, from, to) };
}

export function withDayRemoved(draft: PlanDraft, dayId: string): PlanDraft {
  return draft.days.length > 1 ? { ...draft, days: draft.days.filter(({ id }) => id !== dayId) } : draft;
}

/** The copy has ids of its own and goes by its number. */
export function copyOfDay(day: DayDraft): DayDraft {
  const items = day.items.map((item) => ({ ...item, id: randomId(), follows: null }));
  return { ...day, id: randomId(), name: '', items: tidySupersets(items) };
}

const hasWeight = (item: ItemDraft): boolean => stepTargets(item).includes('weight');

/** How many rows have a weight, and how many of those rise in some way from week to week. */
export function countRising({ days }: PlanDraft): { weighted: number; rising: number } {
  const weighted = days.flatMap(({ items }) => items.filter(hasWeight));
  return { weighted: weighted.length, rising: weighted.filter(activeStep).length };
}

/** Gives every row with a weight its usual weekly step unless it has one, or takes their steps away. */
export function withWeightsRising(draft: PlanDraft, rising: boolean): PlanDraft {
  const change = (item: ItemDraft): ItemDraft =>
    hasWeight(item) ? { ...item, step: rising ? (activeStep(item) ?? usualStep(item, 'weight')) : null } : item;
  return { ...draft, days: draft.days.map((day) => ({ ...day, items: day.items.map(change) })) };
}
