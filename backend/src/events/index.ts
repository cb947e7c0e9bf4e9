import type { Area } from '../server/area';

export const events = {} satisfies Area;
