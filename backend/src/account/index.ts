import type { Area } from '../server/area';
import { completeProfile } from './completeProfile';
import { deleteAccount, eraseAccount, finishDeletions } from './deletion';
import { serverTime } from './serverTime';

const handlers = { completeProfile, deleteAccount, serverTime };

/** Takes the other areas because deleting an account runs each one's `erase`. */
export function account(features: readonly Area[]): Omit<Area, 'handlers'> & { handlers: typeof handlers } {
  return {
    handlers,
    reactions: {
      async deletions({ id, after }, context) {
        if (after) await eraseAccount(features, id, context);
      },
    },
    sweep: (context) => finishDeletions(features, context),
  };
}
