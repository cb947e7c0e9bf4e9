import type { Handler } from '../server/area';

/** Lets a phone with a wrong clock stamp its offline writes correctly. */
export const serverTime: Handler<'serverTime'> = async (_, { now }) => now;
