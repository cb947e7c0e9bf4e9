import type { Area } from '../../server/area';

export const progress = {} satisfies Area;
