import { z } from 'zod';
import type { StoreDefinition } from './persistedStore';

const schema = z.object({ exerciseIds: z.array(z.string()) });

export const recentExercises: StoreDefinition<z.infer<typeof schema>> = {
  key: 'recentExercises',
  schema,
  migrations: [],
  initial: { exerciseIds: [] },
};
