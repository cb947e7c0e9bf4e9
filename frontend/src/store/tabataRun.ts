import { z } from 'zod';
import { tabataRunSchema } from '@fifthset/domain';
import type { StoreDefinition } from './persistedStore';

const schema = z.object({ run: tabataRunSchema.nullable() });

export const tabataRun: StoreDefinition<z.infer<typeof schema>> = {
  key: 'tabataRun',
  schema,
  migrations: [],
  initial: { run: null },
};
