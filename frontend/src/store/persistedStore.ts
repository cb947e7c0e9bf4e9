import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStorage } from '../types/storage';
import { decode, encode, type Format } from './format';

export interface StoreDefinition<State> extends Format<State> {
  key: string;
  initial: State;
}

export interface Saving {
  /** Runs a save, now or in a moment. */
  schedule: (save: () => void) => void;
  onSave: (error: Error | null) => void;
}

/**
 * A store that outlives the app. Its schema must accept every state it is ever given, after a trip through JSON.
 *
 * It exists only once its stored state has been read, so a failed read can never end in an empty state being saved.
 */
export async function openPersistedStore<State>(
  storage: DeviceStorage,
  definition: StoreDefinition<State>,
  { schedule, onSave }: Saving,
): Promise<StoreApi<State>> {
  const stored = await storage.getItem(definition.key);
  const store = createStore<State>(() => (stored === null ? definition.initial : decode(definition, stored)));

  function save(): void {
    storage.setItem(definition.key, encode(definition, store.getState())).then(() => onSave(null), onSave);
  }
  store.subscribe(() => schedule(save));
  return store;
}
