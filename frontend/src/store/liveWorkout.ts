import { z } from 'zod';
import type { StoreDefinition } from './persistedStore';

const schema = z.object({});

export const liveWorkout: StoreDefinition<z.infer<typeof schema>> = {
  key: 'liveWorkout',
  schema,
  migrations: [],
  initial: {},
};
