import { z } from 'zod';
import { planDraftSchema } from '@fifthset/domain';
import type { KeptDraft } from '../types/plans';
import type { StoreDefinition } from './persistedStore';

export const planDrafts: StoreDefinition<{ drafts: KeptDraft[] }> = {
  key: 'planDrafts',
  schema: z.object({ drafts: z.array(z.object({ planId: z.string(), isNew: z.boolean(), draft: planDraftSchema })) }),
  migrations: [],
  initial: { drafts: [] },
};
