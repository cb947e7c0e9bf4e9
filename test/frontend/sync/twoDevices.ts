import fc from 'fast-check';
import { expect } from 'vitest';
import {
  countTicks,
  currentRow,
  DAY_MS,
  logFromTargets,
  MINUTE_MS,
  openWorkout,
  overlay,
  tickSet,
  workoutWrite,
  type Session,
  type SessionWrite,
} from '@fifthset/domain';
import { createSync, type Mirror } from '@fifthset/frontend/src/services/sync/createSync';
import type { Remote } from '@fifthset/frontend/src/services/sync/remote';
import { openStores } from '@fifthset/frontend/src/store';
import { liveWorkout } from '@fifthset/frontend/src/store/liveWorkout';
import { memoryStorage } from '../../emulator/memoryStorage';
import { planItem } from '../../emulator/plans';
import { unreliable } from './device';

const ACTIONS = [
  'tick',
  'tick',
  'finish',
  'finish',
  'edit',
  'edit',
  'delete',
  'sync',
  'sync',
  'sync',
  'restart',
  'outage',
  'loseAnswer',
  'setClock',
] as const;
const CLOCK_ERRORS = [0, 3 * MINUTE_MS, -3 * MINUTE_MS, DAY_MS, -DAY_MS];

export const stories = fc.array(
  fc.record({ device: fc.nat(1), action: fc.constantFrom(...ACTIONS), choice: fc.nat(20) }),
  { minLength: 25, maxLength: 60 },
);
type Story = typeof stories extends fc.Arbitrary<infer Steps> ? Steps : never;

export interface Account {
  userId: string;
  remote: Remote;
  sessions(): Promise<Session[]>;
  tickedSets(session: Session): Promise<number>;
}

/** A phone running the app's stores and sync, with a copy of the sessions that it last heard of. */
async function openDevice({ userId, remote, sessions }: Account) {
  const storage = memoryStorage();
  const state = { link: unreliable(remote), clockError: 0, ticks: 0, heard: [] as Session[] };
  const mirror: Mirror = {
    updatedAtOf: (_, id) => state.heard.find((session) => session.id === id)?.updatedAt,
    absorb: (entry) => void (state.heard = overlay('sessions', { query: {} }, state.heard, [entry])),
  };

  async function start() {
    const stores = await openStores(storage);
    const clock = () => Date.now() + state.clockError;
    return { stores, sync: createSync({ userId, outbox: stores.outbox, remote: state.link, mirror, clock }) };
  }

  const device = Object.assign(state, await start(), {
    restart: async () => void Object.assign(device, await start()),
    shown: (): Session[] => overlay('sessions', { query: {} }, state.heard, device.stores.outbox.getState().entries),
    async exchange() {
      await device.sync.flush().catch((error) => expect(error.code).toBe('noConnection'));
      if (!state.link.down) state.heard = await sessions();
    },
  });
  return device;
}

/**
 * Plays a story on two phones, then lets both sync.
 *
 * Each version of a workout has its own note. A version is outdated once someone who saw it changed it again, and
 * an outdated version must never be the one that lasts. Of two changes made unaware of each other, either may.
 */
export async function playStory(account: Account, story: Story) {
  const devices = [await openDevice(account), await openDevice(account)];
  const workouts = new Map<string, { write: SessionWrite; ticks: number; mayLast: Set<string> }>();

  for (const [step, { action, choice, device: index }] of story.entries()) {
    const device = devices[index];
    const live = device.stores.liveWorkout;
    const chosen = device.shown().at(choice % device.shown().length);
    const note = `version ${step}`;

    if (action === 'tick' || action === 'finish') {
      if (!live.getState().open) {
        const open = openWorkout(account.userId, { name: 'Lift', assignmentId: null, planId: null }, Date.now());
        live.setState({ open, log: logFromTargets([planItem(), planItem()], { maxesKg: {}, lastSets: {} }) });
      }
      const row = currentRow(live.getState().log);
      if (row)
        live.setState(({ log }) => ({ log: tickSet(log, { itemId: row.item.id, rowId: row.row.id }, Date.now()) }));
      if (row) device.ticks++;
      expect(countTicks(live.getState().log).done).toBe(device.ticks);
    }
    if (action === 'finish') {
      const { open, log } = live.getState();
      const write = workoutWrite(log, { ...open!, athleteId: account.userId, rpe: 7, durationMin: 40, note });
      await device.sync.save(write);
      workouts.set(write.record.id, { write, ticks: device.ticks, mayLast: new Set([note]) });
      live.setState(liveWorkout.initial);
      device.ticks = 0;
    }
    if (chosen && (action === 'edit' || action === 'delete')) {
      const { write, mayLast } = workouts.get(chosen.id)!;
      const edited = { ...write, record: { ...write.record, note } };
      await device.sync.save(action === 'edit' ? edited : { collection: 'sessions', deleteId: chosen.id });
      mayLast.delete(chosen.note);
      mayLast.add(action === 'edit' ? note : 'deleted');
    }
    if (action === 'sync') await device.exchange();
    if (action === 'restart') await device.restart();
    if (action === 'outage') device.link.down = !device.link.down;
    if (action === 'loseAnswer') device.link.losesNextAnswer = true;
    if (action === 'setClock') device.clockError = CLOCK_ERRORS[choice % CLOCK_ERRORS.length];
  }

  for (const device of [...devices, ...devices]) {
    Object.assign(device.link, { down: false, losesNextAnswer: false });
    await device.exchange();
  }

  const stored = await account.sessions();
  for (const device of devices) {
    expect(device.stores.outbox.getState().entries).toEqual([]);
    expect(device.shown()).toEqual(stored);
  }
  expect(stored.filter(({ id }) => !workouts.has(id))).toEqual([]);
  for (const [id, { ticks, mayLast }] of workouts) {
    const session = stored.find((candidate) => candidate.id === id);
    expect(mayLast).toContain(session?.note ?? 'deleted');
    if (session) expect(await account.tickedSets(session)).toBe(ticks);
  }
}
