import type { z } from 'zod';
import { roundTo, unique } from '../../common';
import { percentSchema, type SetTarget, type Workout, type WorkoutItem } from '../prescription';
import { setValueSchemas } from '../sets';
import { estimateMinutes, scaleMinutes } from './duration';
import type { PlanContent, WeeklyStep } from './records';

function raised(value: number, by: number, limits: z.ZodNumber): number {
  return Math.min(roundTo(value + by, 2), limits.maxValue ?? Infinity);
}

function stepped(set: SetTarget, unit: WeeklyStep['unit'], by: number): SetTarget {
  const { load, reps, repsMax, seconds } = set;
  const moreReps = (count: number): number => raised(count, Math.floor(by), setValueSchemas.reps);

  if (unit === 'kg' && load.kind === 'kg') {
    return { ...set, load: { ...load, kg: raised(load.kg, by, setValueSchemas.weightKg) } };
  }
  if (unit === 'percent' && load.kind === 'percent') {
    return { ...set, load: { ...load, percent: raised(load.percent, by, percentSchema) } };
  }
  if (unit === 'reps' && reps) return { ...set, reps: moreReps(reps), ...(repsMax && { repsMax: moreReps(repsMax) }) };
  if (unit === 'seconds' && seconds) return { ...set, seconds: raised(seconds, by, setValueSchemas.seconds) };
  return set;
}

/** A lighter week holds the targets of the week before, so it takes no step. */
function stepsTaken({ lighterWeeks }: PlanContent, week: number): number {
  return week - 1 - unique(lighterWeeks).filter((lighter) => lighter > 1 && lighter <= week).length;
}

function heaviness({ load }: SetTarget): number {
  if (load.kind === 'percent') return load.percent;
  return load.kind === 'kg' ? load.kg : 0;
}

/** The heavier half stays. Cutting a ramp short would lower the load that a lighter week is meant to hold. */
function withHalfTheSets(item: WorkoutItem): WorkoutItem {
  const heaviestFirst = [...item.sets.entries()].sort(([, a], [, b]) => heaviness(b) - heaviness(a));
  const kept = heaviestFirst.slice(0, Math.ceil(item.sets.length / 2)).map(([index]) => index);
  return { ...item, sets: item.sets.filter((_, index) => kept.includes(index)) };
}

/** One day of a plan as it is trained in one week. */
export function workoutFor(plan: PlanContent, dayId: string, week: number): Workout {
  const day = plan.days.find(({ id }) => id === dayId);
  if (!day) throw new Error(`The plan has no day "${dayId}".`);

  const steps = stepsTaken(plan, week);
  const full = plan.items
    .filter((item) => item.dayId === dayId)
    .map(({ dayId: _, weeklyStep: step, ...item }) => ({
      ...item,
      sets: step ? item.sets.map((set) => stepped(set, step.unit, step.amount * steps)) : item.sets,
    }));
  const items = plan.lighterWeeks.includes(week) ? full.map(withHalfTheSets) : full;

  return {
    name: plan.days.length === 1 ? plan.name : day.name,
    plannedMin: day.plannedMin === null ? estimateMinutes(items) : scaleMinutes(day.plannedMin, full, items),
    plannedRpe: day.plannedRpe,
    items,
  };
}
