import { z } from 'zod';
import { EMPTY_LOG, openWorkoutSchema, workoutLogSchema } from '@fifthset/domain';
import type { StoreDefinition } from './persistedStore';

// `open` never changes during a workout, so whatever shows only its name or clock is not redrawn by a tick.
const schema = z.object({ open: openWorkoutSchema.nullable(), log: workoutLogSchema, note: z.string() });

export const liveWorkout: StoreDefinition<z.infer<typeof schema>> = {
  key: 'liveWorkout',
  schema,
  migrations: [],
  initial: { open: null, log: EMPTY_LOG, note: '' },
};
