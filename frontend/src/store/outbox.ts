import { createStore } from 'zustand/vanilla';
import { outboxEntrySchema, type OutboxEntry } from '@fifthset/domain';
import type { Outbox } from '../types/outbox';
import type { DeviceStorage } from '../types/storage';
import { decode, encode, type Format } from './format';
import { scopedStorage } from './scopedStorage';

const format: Format<OutboxEntry> = { schema: outboxEntrySchema, migrations: [] };

const oldestFirst = (a: OutboxEntry, b: OutboxEntry): number => a.updatedAt - b.updatedAt;

/** Each entry has its own key, so a month without signal never makes one value too large for Android. */
export async function openOutbox(accountStorage: DeviceStorage): Promise<Outbox> {
  const storage = scopedStorage(accountStorage, 'outbox');
  const texts = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
  const stored = texts.flatMap((text) => (text === null ? [] : [decode(format, text)]));
  const { setState, ...store } = createStore<{ entries: readonly OutboxEntry[] }>(() => ({
    entries: stored.sort(oldestFirst),
  }));

  const apply: Outbox['update'] = async (collection, id, change) => {
    const { entries } = store.getState();
    const current = entries.find((entry) => entry.collection === collection && entry.id === id) ?? null;
    const next = change(current);
    if (next === current) return;

    const key = `${collection}/${id}`;
    await (next ? storage.setItem(key, encode(format, next)) : storage.removeItem(key));
    const others = entries.filter((entry) => entry !== current);
    setState({ entries: next ? [...others, next].sort(oldestFirst) : others });
  };

  // One change at a time, so that an acknowledgement can't remove a write that was queued while it travelled.
  let latest = Promise.resolve();
  return {
    ...store,
    update(...change) {
      const run = (): Promise<void> => apply(...change);
      latest = latest.then(run, run);
      return latest;
    },
  };
}
