import { z } from 'zod';
import { field } from '../common';
import { MAX_ATHLETES_PER_CALL } from '../training/assignments/calls';
import { loadSummarySchema } from './records';

/** An athlete's load so far and what is planned for her. Plans and events carry no title, as they may be another team's. */
const outlookSchema = z.object({
  summary: loadSummarySchema,
  today: field.day,
  /** Each under its assignment's or event's id. */
  planned: z.array(z.object({ id: field.id, date: field.day, load: field.count })),
});
export type Outlook = z.infer<typeof outlookSchema>;

export const loadCalls = {
  forecastLoad: {
    input: z.object({ athleteIds: z.array(field.id).max(MAX_ATHLETES_PER_CALL) }),
    output: z.array(outlookSchema),
  },
};
