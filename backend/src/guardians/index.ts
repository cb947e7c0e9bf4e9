import type { Area } from '../server/area';

export const guardians = {} satisfies Area;
