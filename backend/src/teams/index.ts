import type { Area } from '../server/area';

export const teams = {} satisfies Area;
