import { isRefusal } from '@fifthset/domain';
import type { Database } from './database';
import type { Documents } from './documents';
import { retrying } from './sync/retrying';

/** Holds every read and write back until `open`, so that Home can be drawn from the cache before Firestore loads. */
export function deferDatabase(load: () => Promise<Database>): Database & { open: () => void } {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  let loading: Promise<Database> | undefined;

  function loaded(): Promise<Database> {
    loading ??= opened.then(load).catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  const watch: Documents['watch'] = (name, lookup, watcher) => {
    let wanted = true;
    let stopWatching: (() => void) | undefined;

    const starting = retrying(
      async () => {
        const { documents } = await loaded();
        if (wanted) stopWatching = documents.watch(name, lookup, watcher);
      },
      (error) => {
        if (isRefusal(error, 'noConnection')) watcher.onDisconnect?.();
        else if (error) watcher.onError(error);
      },
    );
    starting.trigger();

    return () => {
      wanted = false;
      starting.stop();
      stopWatching?.();
    };
  };

  return {
    open,
    send: async (...args) => (await loaded()).send(...args),
    documents: {
      watch,
      list: async (...args) => (await loaded()).documents.list(...args),
      put: async (...args) => (await loaded()).documents.put(...args),
      putOnce: async (...args) => (await loaded()).documents.putOnce(...args),
      patch: async (...args) => (await loaded()).documents.patch(...args),
      remove: async (...args) => (await loaded()).documents.remove(...args),
    },
  };
}
