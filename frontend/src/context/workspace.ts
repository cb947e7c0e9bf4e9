import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Services } from '../services/createServices';
import { watchNetwork } from '../services/network';
import { mirrorOf, openReadCache } from '../services/readCache';
import { createSync, type Sync } from '../services/sync/createSync';
import { retrying } from '../services/sync/retrying';
import { openStores, type Stores } from '../store';
import { accountStorage } from '../store/scopedStorage';
import { afterPaint } from '../utils/afterPaint';
import { isAppInFront, watchAppState } from '../utils/appState';
import { useRequired } from './required';

/** One account's presence on this device: its stores, its read cache, and the sync between them and the server. */
export interface Workspace {
  userId: string;
  stores: Stores;
  queryClient: QueryClient;
  sync: Sync;
  /** Stops syncing. Signing out also wipes the read cache, while unsynced work stays and waits for its owner. */
  close(reason: { signedOut: boolean }): Promise<void>;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequired(WorkspaceContext);
}

/** Online means that the device has a network and that Firestore answers over it. */
function watchConnection({ documents }: Services, userId: string, onChange: (online: boolean) => void): (() => void)[] {
  const links = { network: true, server: true };
  const report = (change: Partial<typeof links>): void => {
    Object.assign(links, change);
    onChange(links.network && links.server);
  };
  const reached = (): void => report({ server: true });

  return [
    watchNetwork((network) => report({ network })),
    documents.watch(
      'access',
      { key: userId },
      { onData: reached, onError: reached, onDisconnect: () => report({ server: false }) },
    ),
  ];
}

export async function openWorkspace(services: Services, userId: string): Promise<Workspace> {
  const storage = accountStorage(services.storage, userId);
  const stores = await openStores(storage, afterPaint);
  const { outbox, status } = stores;
  const { queryClient, ...cache } = await openReadCache(storage, (storageError) => status.setState({ storageError }));

  const mirror = mirrorOf(queryClient, stores.justSynced.add);
  const sync = createSync({ userId, outbox, remote: services.remote, mirror, clock: Date.now });
  const report = (syncError: Error | null): void => status.setState({ syncError });
  const syncing = retrying(sync.flush, report);
  const settingClock = retrying(sync.setClock, report);
  settingClock.trigger();

  const stops = [
    cache.stop,
    syncing.stop,
    settingClock.stop,
    watchAppState(() => isAppInFront() && syncing.trigger()),
    outbox.subscribe(syncing.trigger),
    ...watchConnection(services, userId, (online) => {
      status.setState({ online });
      syncing.trigger();
    }),
  ];

  return {
    userId,
    stores,
    queryClient,
    sync,
    async close({ signedOut }) {
      stops.forEach((stop) => stop());
      if (signedOut) await cache.wipe();
    },
  };
}
