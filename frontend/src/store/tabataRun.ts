import { z } from 'zod';
import type { StoreDefinition } from './persistedStore';

const schema = z.object({});

export const tabataRun: StoreDefinition<z.infer<typeof schema>> = {
  key: 'tabataRun',
  schema,
  migrations: [],
  initial: {},
};
