import type { Area } from '../server/area';
import { completeProfile } from './completeProfile';
import { serverTime } from './serverTime';

const handlers = { completeProfile, serverTime };

/** Takes the other areas because deleting an account runs each one's `erase`. */
export function account(_features: readonly Area[]): Omit<Area, 'handlers'> & { handlers: typeof handlers } {
  return { handlers };
}
