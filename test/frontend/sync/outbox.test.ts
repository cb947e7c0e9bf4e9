import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { DAY_MS, type Write } from '@fifthset/domain';
import { retrying } from '@fifthset/frontend/src/services/sync/retrying';
import { openPersistedStore } from '@fifthset/frontend/src/store/persistedStore';
import { memoryStorage } from '../../emulator/memoryStorage';
import { modelServer, startSync, unreliable } from './device';

const checkIn = (sleep: number, date = '2026-08-10'): Write => ({
  collection: 'wellness',
  record: { id: `ida_${date}`, athleteId: 'ida', date, recovery: 5, performance: 5, emotional: 5, sleep, note: '' },
});

function setUp() {
  const { documents, remote } = modelServer();
  const sleepOnServer = () => [...documents.values()].map(({ record }) => record?.sleep);
  return { storage: memoryStorage(), link: unreliable(remote), remote, sleepOnServer };
}

test('case 15: a write queued during a sync is not removed by the earlier write’s acknowledgement', async () => {
  const { storage, link, remote, sleepOnServer } = setUp();
  const device = await startSync(storage, link);
  vi.spyOn(link, 'send').mockImplementationOnce(async (...request) => {
    await device.save(checkIn(4));
    return remote.send(...request);
  });

  await device.save(checkIn(8));
  await device.flush();
  expect(sleepOnServer()).toEqual([4]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('case 15: a failed storage read is reported, and the next start finds everything', async () => {
  const { storage, link, sleepOnServer } = setUp();
  await (await startSync(storage, link)).save(checkIn(8));

  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('busy'));
  await expect(startSync(storage, link)).rejects.toThrow('busy');
  await (await startSync(storage, link)).flush();
  expect(sleepOnServer()).toEqual([8]);
});

test('case 15: after a lost acknowledgement, a retry from a fast clock does not undo a later edit', async () => {
  const { storage, link, remote, sleepOnServer } = setUp();
  const phone = await startSync(storage, link, () => Date.now() + DAY_MS);
  await phone.save(checkIn(8));
  vi.spyOn(link, 'time').mockImplementationOnce(() => ((link.losesNextAnswer = true), remote.time()));
  await expect(phone.flush()).rejects.toThrow('noConnection');
  expect(sleepOnServer()).toEqual([8]);

  const tablet = await startSync(memoryStorage(), remote, () => Date.now() + 1000);
  await tablet.save(checkIn(4));
  await tablet.flush();
  await (await startSync(storage, link)).flush();
  expect(sleepOnServer()).toEqual([4]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a save that the device could not store fails, and the next one works', async () => {
  const { storage, link } = setUp();
  const device = await startSync(storage, link);
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));

  await expect(device.save(checkIn(8))).rejects.toThrow('full');
  expect(device.outbox.getState().entries).toEqual([]);
  await device.save(checkIn(8));
  expect(device.outbox.getState().entries).toHaveLength(1);
});

test('a refused write keeps its copy and its reason, and holds up nothing behind it', async () => {
  const { storage, link, sleepOnServer } = setUp();
  const device = await startSync(storage, link);
  await device.save(checkIn(8, '2999-01-01'));
  await device.save(checkIn(4));
  vi.spyOn(link, 'send').mockResolvedValueOnce({ outcome: 'refused', stored: undefined });

  await device.flush();
  expect(sleepOnServer()).toEqual([4]);
  expect((await startSync(storage, link)).outbox.getState().entries).toMatchObject([
    { refused: 'futureDate', record: { sleep: 8 } },
  ]);
});

test('a failing sync is retried after 2, 4 and 8 seconds, and no more once it works', async ({ onTestFinished }) => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const tries: number[] = [];

  retrying(
    () => (tries.push(Date.now()) < 4 ? Promise.reject(new Error('down')) : Promise.resolve()),
    vi.fn(),
  ).trigger();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(tries).toEqual([0, 2000, 6000, 14_000]);
});

test('a store migrates an older format, and refuses a newer one without touching it', async () => {
  const storage = memoryStorage();
  const first = { key: 'rest', schema: z.object({ minutes: z.number() }), migrations: [], initial: { minutes: 1 } };
  const second = {
    key: 'rest',
    schema: z.object({ seconds: z.number() }),
    migrations: [({ minutes }: { minutes: number }) => ({ seconds: minutes * 60 })],
    initial: { seconds: 60 },
  };
  const saving = { schedule: (save: () => void) => save(), onSave: vi.fn() };
  (await openPersistedStore(storage, first, saving)).setState({ minutes: 2 });

  const upgraded = await openPersistedStore(storage, second, saving);
  expect(upgraded.getState()).toEqual({ seconds: 120 });

  upgraded.setState({ seconds: 90 });
  await expect(openPersistedStore(storage, first, saving)).rejects.toThrow('newer release');
  expect((await openPersistedStore(storage, second, saving)).getState()).toEqual({ seconds: 90 });
});
