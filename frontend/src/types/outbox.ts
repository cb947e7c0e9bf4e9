import type { StoreApi } from 'zustand';
import type { OutboxEntry, SyncedName } from '@fifthset/domain';

/** The writes that have not reached the server: one per document, oldest first. */
export interface Outbox extends Omit<StoreApi<{ entries: readonly OutboxEntry[] }>, 'setState'> {
  /** Sets or, with null, removes a document's entry. Resolves once that is stored; a failure changes nothing. */
  update(collection: SyncedName, id: string, change: (entry: OutboxEntry | null) => OutboxEntry | null): Promise<void>;
}
