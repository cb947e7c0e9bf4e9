import { randomId } from '../../common';
import { exerciseInfo, type ExerciseInfo, type LibraryExercise } from '../exercises';
import { MAX_ITEMS_PER_WORKOUT } from '../prescription';
import { defaultItem, needsWeight } from './defaults';
import { insertedAt, movedTo } from './ordering';
import { stepUnit, toItemDraft, type ItemDraft, type StepTarget } from './planDraft';
import { tidySupersets } from './supersets';

type Items = readonly ItemDraft[];

/** A sprint and a plank are both timed, and a run and a carry both go a distance, yet their targets don't transfer. */
function measuredAlike(one: ExerciseInfo, other: ExerciseInfo): boolean {
  return (
    one.measure === other.measure &&
    one.lowerIsBetter === other.lowerIsBetter &&
    needsWeight(one) === needsWeight(other)
  );
}

function following(above: ItemDraft, { id, exercise, cue, superset }: ItemDraft): ItemDraft {
  return { ...above, id, exercise, cue, superset, follows: above.id };
}

function newItemDraft(exercise: LibraryExercise, id = randomId()): ItemDraft {
  return toItemDraft({ ...defaultItem(exercise, id), weeklyStep: null });
}

/** After rows have changed places: no superset of one, and no row following one that is no longer above it. */
function rearranged(items: Items): ItemDraft[] {
  return tidySupersets(items).map((item, index) =>
    item.follows === null || item.follows === items[index - 1]?.id ? item : { ...item, follows: null },
  );
}

export function withExercisesAdded(items: Items, exercises: readonly LibraryExercise[]): ItemDraft[] {
  const all = [...items];
  for (const exercise of exercises.slice(0, MAX_ITEMS_PER_WORKOUT - items.length)) {
    const above = all.at(-1);
    const item = newItemDraft(exercise);
    all.push(above && measuredAlike(above.exercise, exercise) ? following(above, item) : item);
  }
  return all;
}

/** Changes one row, and with it the rows that follow it. Every other row keeps its identity, and is not redrawn. */
export function withItemChanged(items: Items, itemId: string, changes: Partial<ItemDraft>): ItemDraft[] {
  const onlyCue = Object.keys(changes).every((name) => name === 'cue');
  let leader: ItemDraft | null = null;

  return items.map((item) => {
    if (item.id === itemId && onlyCue) return { ...item, ...changes };
    if (item.id === itemId) leader = { ...item, ...changes, follows: null };
    else leader = leader && item.follows === leader.id ? following(leader, item) : null;
    return leader ?? item;
  });
}

/** The row keeps its targets if they suit the new exercise. */
export function withExerciseSwapped(items: Items, itemId: string, exercise: LibraryExercise): ItemDraft[] {
  return items.map((item) => {
    if (item.id !== itemId) return item.follows === itemId ? { ...item, follows: null } : item;
    return measuredAlike(item.exercise, exercise)
      ? { ...item, exercise: exerciseInfo(exercise), cue: exercise.cue }
      : { ...newItemDraft(exercise, item.id), superset: item.superset };
  });
}

export function withItemMoved(items: Items, from: number, to: number): ItemDraft[] {
  return rearranged(movedTo(items, from, to));
}

export function withItemDuplicated(items: Items, index: number): ItemDraft[] {
  const item = items[index];
  if (!item || items.length >= MAX_ITEMS_PER_WORKOUT) return [...items];
  return rearranged(insertedAt(items, index + 1, { ...item, id: randomId(), follows: null }));
}

export function withItemRemoved(items: Items, itemId: string): ItemDraft[] {
  return rearranged(items.filter(({ id }) => id !== itemId));
}

/** Puts a removed row back where it was in `before`, and in its superset, keeping whatever was typed since. */
export function withItemRestored(items: Items, before: Items, index: number): ItemDraft[] {
  const removed = before[index];
  if (!removed || items.length >= MAX_ITEMS_PER_WORKOUT) return [...items];

  const { superset } = removed;
  const partnerIds = before.filter((item) => superset !== null && item.superset === superset).map(({ id }) => id);
  const regrouped = items.map((item) => (partnerIds.includes(item.id) ? { ...item, superset } : item));
  return rearranged(insertedAt(regrouped, index, { ...removed, follows: null }));
}

const USUAL_STEPS = { percent: 2.5, reps: 1, seconds: 5 };

export function usualStep(item: ItemDraft, on: StepTarget): ItemDraft['step'] {
  const unit = stepUnit(item, on);
  return { on, amount: unit === 'kg' ? item.exercise.stepKg : USUAL_STEPS[unit] };
}
