import type { Area } from '../server/area';

export const chat = {} satisfies Area;
