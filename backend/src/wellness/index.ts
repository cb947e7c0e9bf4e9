import type { Area } from '../server/area';

export const wellness = {} satisfies Area;
