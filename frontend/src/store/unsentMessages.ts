import { z } from 'zod';
import type { StoreDefinition } from './persistedStore';

const schema = z.object({});

export const unsentMessages: StoreDefinition<z.infer<typeof schema>> = {
  key: 'unsentMessages',
  schema,
  migrations: [],
  initial: {},
};
