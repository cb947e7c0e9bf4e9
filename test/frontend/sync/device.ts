import { MINUTE_MS, Refusal, settledBy, type OutboxEntry } from '@fifthset/domain';
import { createSync } from '@fifthset/frontend/src/services/sync/createSync';
import type { Remote } from '@fifthset/frontend/src/services/sync/remote';
import { openOutbox } from '@fifthset/frontend/src/store/outbox';
import type { DeviceStorage } from '@fifthset/frontend/src/types/storage';

/** The server as the rules make it behave, in memory. */
export function modelServer() {
  const documents = new Map<string, OutboxEntry>();
  const remote: Remote = {
    time: async () => Date.now(),
    async send(_, entry) {
      const stored = documents.get(entry.id);
      const outcome = settledBy(stored, entry) ?? (entry.updatedAt > Date.now() + 5 * MINUTE_MS ? 'refused' : null);
      if (!outcome) documents.set(entry.id, entry);
      return { outcome: outcome ?? 'synced', stored };
    },
  };
  return { documents, remote };
}

/** A connection that can be down, or lose the answer to a write that did arrive. */
export function unreliable(remote: Remote) {
  const lost = () => Promise.reject(new Refusal('noConnection'));
  const link = {
    down: false,
    losesNextAnswer: false,
    time: () => (link.down ? lost() : remote.time()),
    async send(userId: string, entry: OutboxEntry) {
      if (link.down) return lost();
      const delivery = await remote.send(userId, entry);
      if (!link.losesNextAnswer) return delivery;
      link.losesNextAnswer = false;
      return lost();
    },
  };
  return link;
}

export async function startSync(storage: DeviceStorage, remote: Remote, clock = Date.now) {
  const outbox = await openOutbox(storage);
  const mirror = { updatedAtOf: () => undefined, absorb: () => undefined };
  return { outbox, ...createSync({ userId: 'ida', outbox, remote, mirror, clock }) };
}
