import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Refusal } from '@fifthset/domain';
import { deferDatabase } from '@fifthset/frontend/src/services/deferredDatabase';

function scene() {
  const stop = vi.fn();
  const documents = { watch: vi.fn(() => stop), list: async () => [{ id: 'plan' }] };
  const load = vi.fn().mockResolvedValue({ documents });
  const watcher = { onData: vi.fn(), onError: vi.fn(), onDisconnect: vi.fn() };
  const database = deferDatabase(load);
  const watch = (key: string) => database.documents.watch('users', { key }, watcher);
  return { stop, documents, load, watcher, database, watch };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('nothing loads before it is opened, and then what waited goes ahead unless it was stopped', async () => {
  const { stop, documents, load, watcher, database, watch } = scene();
  const listed = database.documents.list('plans', {});
  watch('gone')();
  const stopAna = watch('ana');
  await vi.runAllTimersAsync();
  expect(load).not.toHaveBeenCalled();

  database.open();
  expect(await listed).toEqual([{ id: 'plan' }]);
  expect(load).toHaveBeenCalledOnce();
  expect(documents.watch.mock.calls).toEqual([['users', { key: 'ana' }, watcher]]);
  stopAna();
  expect(stop).toHaveBeenCalledOnce();
});

test('a load that finds no connection counts as offline, and is tried again', async () => {
  const { documents, load, watcher, database, watch } = scene();
  load.mockRejectedValueOnce(new Refusal('noConnection'));
  database.open();
  watch('ana');

  await expect(database.documents.list('plans', {})).rejects.toMatchObject({ code: 'noConnection' });
  await vi.runAllTimersAsync();
  expect(watcher.onDisconnect).toHaveBeenCalledOnce();
  expect(watcher.onError).not.toHaveBeenCalled();
  expect(documents.watch).toHaveBeenCalledOnce();
});
