import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Outbox } from '../types/outbox';
import type { DeviceStorage } from '../types/storage';
import { createJustSynced, type JustSynced } from './justSynced';
import { liveWorkout } from './liveWorkout';
import { openOutbox } from './outbox';
import { openPersistedStore, type Saving, type StoreDefinition } from './persistedStore';
import { planDrafts } from './planDrafts';
import { recentExercises } from './recentExercises';
import { tabataRun } from './tabataRun';
import { unsentMessages } from './unsentMessages';

const definitions = { liveWorkout, planDrafts, recentExercises, tabataRun, unsentMessages };

type PersistedStores = { [Name in keyof typeof definitions]: StoreApi<(typeof definitions)[Name]['initial']> };

export interface DeviceStatus {
  online: boolean;
  /** Why the last save to the device failed, until one succeeds. */
  storageError: Error | null;
  /** Why the last attempt to sync failed, until one succeeds. */
  syncError: Error | null;
}

export interface Stores extends PersistedStores {
  outbox: Outbox;
  justSynced: JustSynced;
  status: StoreApi<DeviceStatus>;
}

/** Everything that one account keeps on this device. */
export async function openStores(
  storage: DeviceStorage,
  schedule: Saving['schedule'] = (save) => save(),
): Promise<Stores> {
  const status = createStore<DeviceStatus>(() => ({ online: true, storageError: null, syncError: null }));
  const onSave = (storageError: Error | null): void => status.setState({ storageError });

  const [outbox, ...persisted] = await Promise.all([
    openOutbox(storage),
    ...Object.entries<StoreDefinition<unknown>>(definitions).map(
      async ([name, definition]) =>
        [name, await openPersistedStore(storage, definition, { schedule, onSave })] as const,
    ),
  ]);
  return { ...(Object.fromEntries(persisted) as PersistedStores), outbox, justSynced: createJustSynced(), status };
}
