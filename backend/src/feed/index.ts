import type { Area } from '../server/area';

export const feed = {} satisfies Area;
