import type { Area } from '../server/area';

export const load = {} satisfies Area;
