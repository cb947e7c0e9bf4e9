import type { z } from 'zod';
import { field, localDay, localInstant, MINUTE_MS, type Day } from '../../common';
import { sessionSchema } from '../workouts/records';

const detailsSchema = sessionSchema
  .pick({ name: true, date: true, durationMin: true, note: true })
  .extend({ rpe: field.rating });
export type ActivityDetails = z.infer<typeof detailsSchema>;

/** What an athlete enters for sport outside the app. */
export function activitySchema(today: Day): z.ZodType<ActivityDetails, ActivityDetails> {
  return detailsSchema.extend({ date: field.pastDay(today) });
}

/** Nobody is asked for the time. Today's activity is taken to have just ended, which sorts it right in the history. */
export function activityStart({ date, durationMin }: ActivityDetails, now: number): number {
  if (date !== localDay(now)) return localInstant(date);
  return Math.max(localInstant(date, '00:00'), now - durationMin * MINUTE_MS);
}
