import { z } from 'zod';
import { field } from '../../common';
import { exerciseInfoSchema } from '../exercises/records';

/** One athlete's year with one exercise: `{athleteId}_{exerciseId}_{year}`. */
export const exerciseStatsSchema = z.object({ id: field.id, athleteId: field.id, exerciseId: field.id, year: z.int() });

/** One athlete's last result and bests in one exercise: `{athleteId}_{exerciseId}`. */
export const exerciseRecordSchema = z.object({ id: field.id, athleteId: field.id, exercise: exerciseInfoSchema });
