import { doc, runTransaction, serverTimestamp, type Firestore, type Transaction } from 'firebase/firestore';
import {
  documentPath,
  isRefusal,
  settledBy,
  storedDocuments,
  type OutboxEntry,
  type SyncStamp,
} from '@fifthset/domain';
import { fromFirebase, rethrow } from '../firebaseErrors';

interface Delivery {
  outcome: 'synced' | 'stale' | 'refused';
  /** The stamp of the server's copy before this write. */
  stored: SyncStamp | undefined;
}

/** The server's side of syncing. Both reject when it can't be reached. */
export interface Remote {
  send(userId: string, entry: OutboxEntry): Promise<Delivery>;
  time(): Promise<number>;
}

export function createSend(firestore: Firestore): Remote['send'] {
  /** Reads the server's copy, and runs `otherwise` if that does not settle the entry. */
  function compare(entry: OutboxEntry, otherwise: (tx: Transaction) => Delivery['outcome']): Promise<Delivery> {
    return runTransaction(
      firestore,
      async (tx) => {
        const snapshot = await tx.get(doc(firestore, documentPath(entry.collection, entry.id)));
        const stored = snapshot.data() as SyncStamp | undefined;
        return { outcome: settledBy(stored, entry) ?? otherwise(tx), stored };
      },
      { maxAttempts: 1 },
    );
  }

  return async (userId, entry) => {
    try {
      return await compare(entry, (tx) => {
        for (const { path, fields } of storedDocuments(entry, userId, serverTimestamp())) {
          tx.set(doc(firestore, path), fields);
        }
        return 'synced';
      });
    } catch (error) {
      if (!isRefusal(fromFirebase(error), 'notAllowed')) rethrow(error);
      // Rules deny a write that lost a race exactly as they deny an invalid one. A second look tells them apart.
      return compare(entry, () => 'refused').catch(rethrow);
    }
  };
}
