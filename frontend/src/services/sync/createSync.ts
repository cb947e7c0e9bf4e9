import {
  isStampedInFuture,
  markRefused,
  newOutboxEntry,
  nextUpdatedAt,
  randomId,
  restamped,
  writtenId,
  type OutboxEntry,
  type SyncedName,
  type Write,
} from '@fifthset/domain';
import type { Outbox } from '../../types/outbox';
import type { Remote } from './remote';

/** The device's copy of what the server holds. */
export interface Mirror {
  updatedAtOf(collection: SyncedName, id: string): number | undefined;
  /** Takes an entry that the server now holds, just before the outbox lets go of it. */
  absorb(entry: OutboxEntry): void;
}

export interface Sync {
  /** Resolves once the write is safe on the device. It never waits for the network. */
  save(write: Write): Promise<void>;
  /** Sends what is waiting, oldest first. Rejects if the server can't be reached. */
  flush(): Promise<void>;
  /** Asks the server's time, and stamps later writes by it. */
  setClock(): Promise<number>;
}

interface Parts {
  userId: string;
  outbox: Outbox;
  remote: Remote;
  mirror: Mirror;
  clock: () => number;
}

export function createSync({ userId, outbox, remote, mirror, clock }: Parts): Sync {
  let clockOffset = 0;
  let flushing: Promise<void> = Promise.resolve();
  // Covers documents that no screen has read, and so the mirror does not hold.
  const sentStamps = new Map<string, number>();

  async function setClock(): Promise<number> {
    const serverNow = await remote.time();
    clockOffset = serverNow - clock();
    return serverNow;
  }

  /** Changes an entry unless a newer write has taken its place in the meantime. */
  function replace(sent: OutboxEntry, next: OutboxEntry | null): Promise<void> {
    return outbox.update(sent.collection, sent.id, (current) => (current?.writeId === sent.writeId ? next : current));
  }

  async function deliver(entry: OutboxEntry): Promise<void> {
    const { outcome, stored } = await remote.send(userId, entry);
    if (outcome === 'synced') {
      sentStamps.set(`${entry.collection}/${entry.id}`, entry.updatedAt);
      mirror.absorb(entry);
    }
    if (outcome !== 'refused') return replace(entry, null);

    const serverNow = await setClock();
    const updatedAt = nextUpdatedAt(serverNow, stored?.updatedAt);
    const clockWasAhead = isStampedInFuture(entry, serverNow) && updatedAt < entry.updatedAt;
    // The corrected stamp is stored before it is sent. Otherwise each retry would outrank edits made in between.
    return replace(entry, clockWasAhead ? restamped(entry, updatedAt) : markRefused(entry, serverNow));
  }

  async function deliverAll(): Promise<void> {
    const oldest = (): OutboxEntry | undefined => outbox.getState().entries.find(({ refused }) => !refused);
    for (let entry = oldest(); entry; entry = oldest()) await deliver(entry);
  }

  return {
    setClock,

    save(write) {
      const id = writtenId(write);
      return outbox.update(write.collection, id, (waiting) => {
        const sent = sentStamps.get(`${write.collection}/${id}`);
        const previous = Math.max(waiting?.updatedAt ?? 0, sent ?? 0, mirror.updatedAtOf(write.collection, id) ?? 0);
        return newOutboxEntry(write, {
          updatedAt: nextUpdatedAt(clock() + clockOffset, previous),
          writeId: randomId(),
        });
      });
    },

    flush() {
      flushing = flushing.then(deliverAll, deliverAll);
      return flushing;
    },
  };
}
