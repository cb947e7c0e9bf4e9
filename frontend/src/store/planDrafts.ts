import { z } from 'zod';
import { planDraftSchema } from '@fifthset/domain';
import type { StoreDefinition } from './persistedStore';

const keptDraftSchema = z.object({
  /** Chosen when the builder opens, so that saving twice can't make two plans. */
  planId: z.string(),
  /** False when the draft changes a plan that was saved before. */
  isNew: z.boolean(),
  draft: planDraftSchema,
});
export type KeptDraft = z.infer<typeof keptDraftSchema>;

const schema = z.object({ drafts: z.array(keptDraftSchema) });

export const planDrafts: StoreDefinition<z.infer<typeof schema>> = {
  key: 'planDrafts',
  schema,
  migrations: [],
  initial: { drafts: [] },
};
