import { z } from 'zod';
import { field } from '../common';

export const tabataTimingSchema = z.object({
  prepSec: z.int().min(0).max(600),
  workSec: z.int().min(1).max(3600),
  restSec: z.int().min(0).max(3600),
  rounds: z.int().min(1).max(50),
  sets: z.int().min(1).max(20),
  setRestSec: z.int().min(0).max(3600),
});
export type TabataTiming = z.infer<typeof tabataTimingSchema>;

export const namedTabataSchema = tabataTimingSchema.extend({ name: field.name });
export type NamedTabata = z.infer<typeof namedTabataSchema>;

export const tabataTemplateSchema = namedTabataSchema.extend({
  id: field.id,
  ownerId: field.id,
  ...field.syncStamp,
});
export type TabataTemplate = z.infer<typeof tabataTemplateSchema>;
