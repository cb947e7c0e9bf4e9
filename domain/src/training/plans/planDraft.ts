import { z } from 'zod';
import { field, randomId, sum } from '../../common';
import { MAX_SETS_PER_WORKOUT } from '../workouts/records';
import { DEFAULT_PLANNED_RPE } from './defaults';
import { estimateMinutes } from './duration';
import { weeklyStepSchema, weekSchema, type PlanContent, type PlanItem, type WeeklyStep } from './records';
import { tidySupersets } from './supersets';
import { draftNumberSchema, fromTargetsDraft, targetsDraftSchema, toTargetsDraft } from './targetsDraft';

const STEP_TARGETS = ['weight', 'reps', 'seconds'] as const;
export type StepTarget = (typeof STEP_TARGETS)[number];

const itemDraftSchema = targetsDraftSchema.extend({
  step: z.object({ on: z.enum(STEP_TARGETS), amount: draftNumberSchema }).nullable(),
  /** The row whose targets this one copies, for as long as that row is directly above and this one is unedited. */
  follows: field.id.nullable(),
});
export type ItemDraft = z.infer<typeof itemDraftSchema>;

const dayDraftSchema = z.object({
  id: field.id,
  /** Empty while the day goes by its number. */
  name: z.string(),
  plannedMin: draftNumberSchema,
  plannedRpe: field.rating,
  items: z.array(itemDraftSchema),
});
export type DayDraft = z.infer<typeof dayDraftSchema>;

/** A plan while it is being built. It may lack a name or hold mistakes, and can still be kept on the device. */
export const planDraftSchema = z.object({
  name: z.string(),
  weeks: weekSchema,
  lighterWeeks: z.array(weekSchema),
  days: z.array(dayDraftSchema),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

/** What a day is called until it is given a name, by its index. */
type DayNamer = (index: number) => string;

export function newDayDraft(): DayDraft {
  return { id: randomId(), name: '', plannedRpe: DEFAULT_PLANNED_RPE, items: [] };
}

export function newPlanDraft(): PlanDraft {
  return { name: '', weeks: 1, lighterWeeks: [], days: [newDayDraft()] };
}

export function toItemDraft({ weeklyStep: step, ...item }: Omit<PlanItem, 'dayId'>): ItemDraft {
  return {
    ...toTargetsDraft(item),
    step: step && { on: step.unit === 'kg' || step.unit === 'percent' ? 'weight' : step.unit, amount: step.amount },
    follows: null,
  };
}

export function toPlanDraft({ name, weeks, lighterWeeks, days, items }: PlanContent, nameDay: DayNamer): PlanDraft {
  return {
    name,
    weeks,
    lighterWeeks,
    days: days.map((day, index) => ({
      ...day,
      name: day.name === nameDay(index) ? '' : day.name,
      plannedMin: day.plannedMin ?? undefined,
      items: tidySupersets(items.filter(({ dayId }) => dayId === day.id).map(toItemDraft)),
    })),
  };
}

/** Only a target that has a number can rise. */
export function stepTargets({ rows, amounts }: ItemDraft): StepTarget[] {
  return STEP_TARGETS.filter(
    (on) => (on === 'weight' || amounts.includes(on)) && rows.some((row) => row[on] !== undefined),
  );
}

export function stepUnit({ rows }: ItemDraft, on: StepTarget): WeeklyStep['unit'] {
  if (on !== 'weight') return on;
  return rows.some(({ weightMode }) => weightMode === 'percent') ? 'percent' : 'kg';
}

export function stepAmountSchema(on: StepTarget): z.ZodNumber {
  return on === 'reps' ? weeklyStepSchema.shape.amount.int() : weeklyStepSchema.shape.amount;
}

/** The item's step, unless the target that it raised has since been emptied. */
export function activeStep(item: ItemDraft): ItemDraft['step'] {
  return item.step && stepTargets(item).includes(item.step.on) ? item.step : null;
}

/** Null while any field is wrong. In a plan of one week there is nothing to step to. */
export function fromItemDraft(draft: ItemDraft, severalWeeks: boolean): Omit<PlanItem, 'dayId'> | null {
  const item = fromTargetsDraft(draft);
  const step = severalWeeks && activeStep(draft);
  if (!item || !step) return item && { ...item, weeklyStep: null };

  const { data: amount } = stepAmountSchema(step.on).safeParse(step.amount);
  return amount ? { ...item, weeklyStep: { unit: stepUnit(draft, step.on), amount } } : null;
}

/** Leaves out the rows that hold a mistake. */
export function estimateDraftMinutes({ items }: DayDraft): number {
  return estimateMinutes(items.flatMap((item) => fromTargetsDraft(item) ?? []));
}

type PlanDraftProblem =
  { reason: 'noName' } | { reason: 'emptyDay' | 'minutes' | 'tooManySets' | 'targets'; dayIndex: number; name: string };

/** The plan that a draft stands for, or the first thing that keeps it from being one. */
export function fromPlanDraft(draft: PlanDraft, nameDay: DayNamer): PlanContent | PlanDraftProblem {
  const { data: planName } = field.name.safeParse(draft.name);
  if (!planName) return { reason: 'noName' };

  const plan: PlanContent = {
    name: planName,
    weeks: draft.weeks,
    lighterWeeks: lighterWeeksOf(draft),
    days: [],
    items: [],
  };
  for (const [dayIndex, day] of draft.days.entries()) {
    const { id: dayId, plannedMin = null, plannedRpe } = day;
    const name = day.name.trim() || nameDay(dayIndex);
    if (day.items.length === 0) return { reason: 'emptyDay', dayIndex, name };
    if (!field.minutes.nullable().safeParse(plannedMin).success) return { reason: 'minutes', dayIndex, name };

    const items: PlanItem[] = [];
    for (const itemDraft of day.items) {
      const item = fromItemDraft(itemDraft, draft.weeks > 1);
      if (!item) return { reason: 'targets', dayIndex, name: itemDraft.exercise.name };
      items.push({ ...item, dayId });
    }
    // More could be planned but never logged.
    if (sum(items.map(({ sets }) => sets.length)) > MAX_SETS_PER_WORKOUT)
      return { reason: 'tooManySets', dayIndex, name };

    plan.days.push({ id: dayId, name, plannedMin, plannedRpe });
    plan.items.push(...items);
  }
  return plan;
}

/** A draft remembers lighter weeks past its end, in case it is lengthened again. A lone week is never lighter. */
export function lighterWeeksOf({ weeks, lighterWeeks }: Pick<PlanDraft, 'weeks' | 'lighterWeeks'>): number[] {
  return lighterWeeks.filter((week) => weeks > 1 && week <= weeks).sort((a, b) => a - b);
}
