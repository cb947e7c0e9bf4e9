import type { LibraryExercise } from '../exercises';
import { defaultItem, workoutFor, type PlanContent } from '../plans';
import { scaleMinutes } from '../plans/duration';
import type { Workout, WorkoutItem } from '../prescription';
import type { WorkoutChange } from './calls';
import type { Adjustment, Assignment } from './records';

/** An adjusted item in a later week, as if the plan had begun with it. A weekly step belongs to its exercise. */
function carriedForward(plan: PlanContent, item: WorkoutItem, fromWeek: number, week: number): WorkoutItem[] {
  const planned = plan.items.find(({ id }) => id === item.id);
  if (!planned || week <= fromWeek) return [item];

  const weeklyStep = planned.exercise.id === item.exercise.id ? planned.weeklyStep : null;
  const rest: PlanContent = {
    ...plan,
    lighterWeeks: plan.lighterWeeks.filter((lighter) => lighter > fromWeek).map((lighter) => lighter - fromWeek + 1),
    items: [{ ...item, dayId: planned.dayId, weeklyStep }],
  };
  return workoutFor(rest, planned.dayId, week - fromWeek + 1).items;
}

/** The plan's workout for that day and week, as it stands for one athlete. */
export function adjustedWorkout(
  plan: PlanContent,
  { dayId, week, adjustments }: Pick<Assignment, 'dayId' | 'week' | 'adjustments'>,
): Workout {
  const workout = workoutFor(plan, dayId, week);
  if (adjustments.length === 0) return workout;

  const items = workout.items.flatMap((planned) => {
    const adjustment = adjustments.find(({ itemId }) => itemId === planned.id) ?? { item: planned, week };
    const adjusted = adjustment.item ? carriedForward(plan, adjustment.item, adjustment.week, week) : [];
    // A coach's words to one athlete go through chat, where a guardian sees them, so only the plan's cue is shown.
    const cue = adjustment.item?.exercise.id === planned.exercise.id ? planned.cue : '';
    return adjusted.map((item) => ({ ...item, cue, superset: planned.superset }));
  });
  return { ...workout, items, plannedMin: scaleMinutes(workout.plannedMin, workout.items, items) };
}

/** An item with another exercise. Sets and reps stay where they mean the same; a load never suits another lift. */
export function swappedItem(item: WorkoutItem, exercise: LibraryExercise): WorkoutItem {
  if (exercise.id === item.exercise.id) return item;

  const fresh = defaultItem(exercise, item.id);
  const load = fresh.sets[0]?.load;
  const alike = exercise.measure === item.exercise.measure && exercise.lowerIsBetter === item.exercise.lowerIsBetter;
  return alike && load ? { ...fresh, restSec: item.restSec, sets: item.sets.map((set) => ({ ...set, load })) } : fresh;
}

/** The item that a change was made on. */
export function changedItem({ workout }: Assignment, change: WorkoutChange): WorkoutItem | undefined {
  if (change.kind === 'reset') return undefined;
  return workout.items.find(({ id }) => id === (change.kind === 'drop' ? change.itemId : change.item.id));
}

/**
 * An assignment's adjustments once a change made on `origin` is applied to it.
 *
 * A swap or a drop for all upcoming workouts follows the exercise wherever it appears, since its reason is usually an
 * injury. New targets follow only their own row: the same lift on another day has targets of its own.
 */
export function adjustmentsAfter(
  assignment: Assignment,
  { origin, change, allUpcoming }: { origin: Assignment; change: WorkoutChange; allUpcoming: boolean },
): Adjustment[] {
  if (change.kind === 'reset') return [];

  const source = changedItem(origin, change);
  const replacement = change.kind === 'replace' ? change.item : null;
  const sameBatch = assignment.batchId === origin.batchId;
  const followsExercise = allUpcoming && replacement?.exercise.id !== source?.exercise.id;
  const itemIds = assignment.workout.items
    .filter(({ exercise }) => exercise.id === source?.exercise.id)
    .filter(({ id }) => followsExercise || (sameBatch && id === source?.id))
    .map(({ id }) => id);

  return [
    ...assignment.adjustments.filter(({ itemId }) => !itemIds.includes(itemId)),
    ...itemIds.map((itemId) => ({
      itemId,
      item: replacement && { ...replacement, id: itemId, cue: '' },
      week: sameBatch ? origin.week : assignment.week,
    })),
  ];
}
