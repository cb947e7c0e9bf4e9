import type { Area } from '../../server/area';

export const assignments = {} satisfies Area;
