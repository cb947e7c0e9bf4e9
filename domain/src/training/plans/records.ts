import { z } from 'zod';
import { field } from '../../common';
import { MAX_ITEMS_PER_WORKOUT, workoutItemSchema } from '../prescription';

export const MAX_PLAN_WEEKS = 16;
export const MAX_PLAN_DAYS = 7;

/** Weeks count from 1. */
export const weekSchema = z.int().min(1).max(MAX_PLAN_WEEKS);

const planDaySchema = z.object({
  id: field.id,
  name: field.name,
  /** Null while the estimate from sets and rests stands. */
  plannedMin: field.minutes.nullable(),
  plannedRpe: field.rating,
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const weeklyStepSchema = z.object({
  unit: z.enum(['kg', 'percent', 'reps', 'seconds']),
  amount: z.number().min(0.25).max(100),
});
export type WeeklyStep = z.infer<typeof weeklyStepSchema>;

export const planItemSchema = workoutItemSchema.extend({ dayId: field.id, weeklyStep: weeklyStepSchema.nullable() });
export type PlanItem = z.infer<typeof planItemSchema>;

export const planSchema = z.object({
  id: field.id,
  ownerId: field.id,
  name: field.name,
  weeks: weekSchema,
  lighterWeeks: z.array(weekSchema).max(MAX_PLAN_WEEKS),
  days: z.array(planDaySchema).min(1).max(MAX_PLAN_DAYS),
  /** In the order in which they are trained. */
  items: z.array(planItemSchema).max(MAX_PLAN_DAYS * MAX_ITEMS_PER_WORKOUT),
  archived: z.boolean(),
  ...field.syncStamp,
});
export type Plan = z.infer<typeof planSchema>;

/** A plan without its identity: what the builder edits, a paste yields and an assignment batch keeps. */
export const planContentSchema = planSchema.pick({
  name: true,
  weeks: true,
  lighterWeeks: true,
  days: true,
  items: true,
});
export type PlanContent = z.infer<typeof planContentSchema>;
