import {
  builtInExercise,
  DEFAULT_PLANNED_RPE,
  DEFAULT_REST_SEC,
  newOwnedId,
  randomId,
  type PlanContent,
  type PlanDay,
  type PlanItem,
  type SetTarget,
  type TargetLoad,
} from '@fifthset/domain';
import type { Person } from './localServer';

const FIRST_DAY = 'day1';

export const kg = (weight: number): TargetLoad => ({ kind: 'kg', kg: weight });
export const percent = (share: number): TargetLoad => ({ kind: 'percent', percent: share });

/** `sets(3, 5, kg(60))`, or `sets(3, { seconds: 30 })`. */
export function sets(
  count: number,
  amount: number | Omit<SetTarget, 'load'>,
  load: TargetLoad = { kind: 'bodyweight' },
): SetTarget[] {
  return Array.from({ length: count }, () => ({ ...(typeof amount === 'number' ? { reps: amount } : amount), load }));
}

export function planDay(id = FIRST_DAY, details: Partial<PlanDay> = {}): PlanDay {
  return { id, name: 'Day 1', plannedMin: null, plannedRpe: DEFAULT_PLANNED_RPE, ...details };
}

/** A built-in exercise, 3 × 5 at 60 kg on the first day unless told otherwise. */
export function planItem(exerciseId = 'back-squat', details: Partial<PlanItem> = {}): PlanItem {
  return {
    id: randomId(),
    dayId: FIRST_DAY,
    exercise: builtInExercise(exerciseId),
    sets: sets(3, 5, kg(60)),
    restSec: DEFAULT_REST_SEC,
    cue: '',
    superset: null,
    weeklyStep: null,
    ...details,
  };
}

/** Without `items`, each day gets the default one. */
export function planContent({ days = [planDay()], ...content }: Partial<PlanContent> = {}): PlanContent {
  const items = days.map(({ id }) => planItem('back-squat', { dayId: id }));
  return { name: 'Strength block', weeks: 1, lighterWeeks: [], days, items, ...content };
}

/** Give an `id` to save over an earlier plan. */
export async function savePlan(
  owner: Person,
  {
    id = newOwnedId(owner.id),
    archived = false,
    ...content
  }: Partial<PlanContent & { id: string; archived: boolean }> = {},
): Promise<string> {
  await owner.save({ collection: 'plans', record: { ...planContent(content), id, ownerId: owner.id, archived } });
  return id;
}
