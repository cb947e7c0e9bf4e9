import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS, type OutboxEntry } from '@fifthset/domain';

/** Ample for a trigger's cold start, and short enough not to hide what another device does to the record. */
const HELD_MS = 2 * MINUTE_MS;

/** Writes that have left the outbox, but from which the server may not have derived its statistics yet. */
export interface JustSynced extends Omit<StoreApi<{ entries: readonly OutboxEntry[] }>, 'setState'> {
  add(entry: OutboxEntry): void;
}

export function createJustSynced(): JustSynced {
  const { setState, ...store } = createStore<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));

  return {
    ...store,
    add(entry) {
      setState(({ entries }) => ({ entries: [...entries, entry] }));
      setTimeout(() => setState(({ entries }) => ({ entries: entries.filter((held) => held !== entry) })), HELD_MS);
    },
  };
}
