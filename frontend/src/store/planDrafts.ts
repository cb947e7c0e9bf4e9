import { z } from 'zod';
import type { StoreDefinition } from './persistedStore';

const schema = z.object({});

export const planDrafts: StoreDefinition<z.infer<typeof schema>> = {
  key: 'planDrafts',
  schema,
  migrations: [],
  initial: {},
};
