import { z } from 'zod';
import { field } from '../common';

/** What a coach's board shows of a check-in. */
export const checkInBriefSchema = z.object({
  date: field.day,
  recovery: field.rating,
  performance: field.rating,
  emotional: field.rating,
  sleep: field.rating,
});

const entryFields = { id: field.id, athleteId: field.id, note: field.note, ...field.syncStamp };

/** Stored as `{athleteId}_{date}`, which makes it one a day. */
export const checkInSchema = checkInBriefSchema.extend(entryFields);
export type CheckIn = z.infer<typeof checkInSchema>;

export const painBriefSchema = z.object({
  date: field.day,
  region: z.string().max(40),
  side: z.enum(['front', 'back']),
  intensity: field.rating,
  kind: z.enum(['sharp', 'dull', 'stiffness']),
});

export const painEntrySchema = painBriefSchema.extend(entryFields);
export type PainEntry = z.infer<typeof painEntrySchema>;
