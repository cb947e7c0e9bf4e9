import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { MINUTE_MS, overlay, type CollectionName, type Doc, type Lookup, type SyncedName } from '@fifthset/domain';
import type { DeviceStorage } from '../types/storage';
import type { Mirror } from './sync/createSync';

const KEY = 'readCache';
/** Raise it when a record's shape changes. The cache only repeats the server, so an old one is dropped. */
const FORMAT_VERSION = '1';
/** Android can't read back a value of 2 MB, and allows the app 6 MB in all. */
const MAX_CHARACTERS = 600_000;

type DocumentsKey = readonly ['documents', CollectionName, Lookup[]];

/** The cache holds one list of records for each of the lookups. */
export function documentsKey(name: CollectionName, lookups: Lookup[]): DocumentsKey {
  return ['documents', name, lookups];
}

/** Keeps what is on screen first, then the newest, and leaves out whatever no longer fits. */
function serializeWithinLimit(queryClient: QueryClient, client: PersistedClient): string {
  const rank = ({ queryHash, state }: PersistedClient['clientState']['queries'][number]): number =>
    queryClient.getQueryCache().get(queryHash)?.getObserversCount() ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(b) - rank(a))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** What one account has read from the server. Reads marked `keep` are there again after a restart. */
export async function openReadCache(
  storage: DeviceStorage,
  onError: (error: Error) => void,
): Promise<{ queryClient: QueryClient; stop: () => void; wipe: () => Promise<void> }> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 5 * MINUTE_MS },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });

  let wiped = false;
  const [stop, restored] = persistQueryClient({
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    // A query takes the longest `gcTime` of its readers, so one reader that keeps it is enough.
    dehydrateOptions: { shouldDehydrateQuery: ({ gcTime, state }) => gcTime === Infinity && state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: KEY,
      throttleTime: 500,
      serialize: (client) => serializeWithinLimit(queryClient, client),
      // A throttled save can come due after sign-out.
      storage: {
        ...storage,
        setItem: (key, value) => (wiped ? undefined : storage.setItem(key, value).catch(onError)),
      },
    }),
  });
  await restored;

  return {
    queryClient,
    stop,
    wipe() {
      wiped = true;
      queryClient.clear();
      return storage.removeItem(KEY);
    },
  };
}

export function mirrorOf(queryClient: QueryClient, onAbsorb: Mirror['absorb']): Mirror {
  function cached<Name extends CollectionName>(name: Name): [DocumentsKey, Doc<Name>[][]][] {
    const found = queryClient.getQueriesData<Doc<Name>[][]>({ queryKey: ['documents', name] });
    return found.flatMap(([key, lists]) =>
      lists ? [[key as DocumentsKey, lists] as [DocumentsKey, Doc<Name>[][]]] : [],
    );
  }

  return {
    updatedAtOf(collection, id) {
      const copies = cached<SyncedName>(collection).flatMap(([, lists]) => lists.flat());
      return Math.max(0, ...copies.filter((copy) => copy.id === id).map((copy) => copy.updatedAt));
    },

    absorb(entry) {
      onAbsorb(entry);
      for (const name of [entry.collection, 'setLogs'] as const) {
        for (const [key, lists] of cached(name)) {
          const next = key[2].map((lookup, index) => overlay(name, lookup, lists[index] ?? [], [entry]));
          if (next.some((list, index) => list !== lists[index])) queryClient.setQueryData(key, next);
        }
      }
    },
  };
}
