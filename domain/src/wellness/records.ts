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
export type CheckInBrief = z.infer<typeof checkInBriefSchema>;

const entryFields = { id: field.id, athleteId: field.id, note: field.note, ...field.syncStamp };

/** Stored as `{athleteId}_{date}`, which makes it one a day. */
export const checkInSchema = checkInBriefSchema.extend(entryFields);
export type CheckIn = z.infer<typeof checkInSchema>;

/** What the athlete fills in. */
export const checkInAnswersSchema = checkInBriefSchema.omit({ date: true }).extend({ note: field.note });
export type CheckInAnswers = z.infer<typeof checkInAnswersSchema>;

export const painBriefSchema = z.object({
  date: field.day,
  region: z.string().max(40),
  side: z.enum(['front', 'back']),
  intensity: field.rating,
  kind: z.enum(['sharp', 'dull', 'stiffness']),
});
export type PainBrief = z.infer<typeof painBriefSchema>;
export type BodySide = PainBrief['side'];

export const painEntrySchema = painBriefSchema.extend(entryFields);
export type PainEntry = z.infer<typeof painEntrySchema>;

/** What the athlete fills in for one place. */
export const painAnswersSchema = painEntrySchema.pick({ intensity: true, kind: true, note: true });
export type PainAnswers = z.infer<typeof painAnswersSchema>;
