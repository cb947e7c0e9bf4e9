import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addLogItems,
  addLogRow,
  addWarmUp,
  carryWeight,
  countTicks,
  currentRow,
  firstFaultyRow,
  fitsInSession,
  logFromSession,
  moveLogItem,
  newOutboxEntry,
  placedRows,
  removeLogRow,
  restoreArrangement,
  setSkipped,
  settleTimer,
  startHold,
  swapLogItem,
  tickRemaining,
  tickSet,
  toggleWarmUp,
  typeSetValue,
  untickedSets,
  untickSet,
  workoutLogSchema,
  type RowKey,
  type WorkoutLog,
} from '@fifthset/domain';
import {
  exerciseIds,
  finish,
  fromLibrary,
  hold,
  kg,
  MONDAY_18,
  nth,
  squats,
  start,
  tickCurrent,
  ticks,
  times,
  weights,
} from './logs';

const circuit = () =>
  start([
    ['back-squat', times(2, kg(5, 60))],
    ['barbell-row', times(2, kg(8, 40)), { superset: 'a' }],
    ['plank', times(2, hold(45)), { superset: 'a' }],
  ]);

test('an added set copies the last, and a warm-up goes first and counts toward nothing', () => {
  let log = addWarmUp(addLogRow(squats(), 'item-0'), 'item-0');
  expect(weights(log)).toEqual(['', '60', '60', '60', '60']);

  log = tickRemaining(typeSetValue(log, nth(log, 0), 'weightKg', '20'));
  expect(finish(log).sets.map(({ setIndex }) => setIndex)).toEqual([3, 0, 1, 2, 4]);
  expect(finish(log).record.totals).toMatchObject({ setsDone: 4, setsPlanned: 3, volumeKg: 1200 });
});

test('an added exercise starts from last time, and is saved only if a set of it was ticked', () => {
  const log = addLogItems(squats(), [fromLibrary('barbell-row')], { 'barbell-row': [{ weightKg: 42.5, reps: 8 }] });

  expect(weights(log)).toEqual(['60', '60', '60', '42.5']);
  expect(finish(log).record.items).toHaveLength(1);
  expect(finish(tickRemaining(log)).record.exerciseIds).toEqual(['back-squat', 'barbell-row']);
});

test('a swap keeps the ticked sets under their own exercise, and hands over the reps but not the weight', () => {
  const lastSets = { 'split-squat': [{ weightKg: 20, reps: 10 }] };
  const log = swapLogItem(tickCurrent(squats()), 'item-0', fromLibrary('split-squat'), lastSets);

  expect(untickedSets(log)).toEqual([{ name: 'Split squat', count: 2 }]);
  expect(finish(tickRemaining(log)).sets.filter(({ done }) => done)).toMatchObject([
    { exerciseId: 'back-squat', weightKg: 60, reps: 5 },
    { exerciseId: 'split-squat', weightKg: 20, reps: 5 },
    { exerciseId: 'split-squat', weightKg: 20, reps: 5 },
  ]);
});

test('a skipped exercise is passed over, and stays in the record as planned and not done', () => {
  const log = setSkipped(circuit(), 'item-0', true);

  expect(currentRow(log)?.item.id).toBe('item-1');
  expect(countTicks(log)).toEqual({ done: 0, total: 4 });
  expect(finish(tickRemaining(log)).record.totals).toMatchObject({ setsDone: 4, setsPlanned: 6 });
});

test('a superset moves, and is passed, as a whole', () => {
  const log = circuit();
  expect(exerciseIds(moveLogItem(log, 'item-0', 1))).toEqual(['barbell-row', 'plank', 'back-squat']);
  expect(exerciseIds(moveLogItem(log, 'item-2', -1))).toEqual(['barbell-row', 'plank', 'back-squat']);
  expect(moveLogItem(log, 'item-1', 1)).toBe(log);
});

test('undo puts a set back in its place and keeps a tick made in the meantime', () => {
  const before = start([['back-squat', [kg(5, 50), kg(5, 60), kg(5, 70)]]]);
  const undone = restoreArrangement(tickCurrent(removeLogRow(before, nth(before, 1))), before);

  expect(weights(undone)).toEqual(['50', '60', '70']);
  expect(ticks(undone)).toEqual([true, false, false]);
});

test('undo takes a swap back, but never a set that was ticked', () => {
  const before = squats();
  const swapped = swapLogItem(before, 'item-0', fromLibrary('push-up'), {});

  expect(restoreArrangement(swapped, before)).toEqual(before);
  expect(exerciseIds(restoreArrangement(tickCurrent(swapped), before))).toEqual(['back-squat', 'push-up']);
});

test('a session holds 40 exercises and 200 sets', () => {
  const withSets = (count: number) => start(Array.from({ length: 40 }, () => ['back-squat', times(count, kg(5, 60))]));

  expect(fitsInSession(withSets(5))).toBe(true);
  expect(fitsInSession(addLogRow(withSets(5), 'item-0'))).toBe(false);
  expect(fitsInSession(addLogItems(withSets(1), [fromLibrary('plank')], {}))).toBe(false);
});

test('after any changes the log survives a restart, saves, and reopens as the same workout', () => {
  const changes: ((log: WorkoutLog, key: RowKey, text: string) => WorkoutLog)[] = [
    (log, key) => tickSet(log, key, MONDAY_18),
    untickSet,
    toggleWarmUp,
    removeLogRow,
    (log, key, text) => carryWeight(typeSetValue(log, key, 'weightKg', text), key),
    (log, key, text) => typeSetValue(log, key, 'seconds', text),
    (log, key) => startHold(log, key, MONDAY_18),
    (log) => settleTimer(log, MONDAY_18 + 60_000),
    (log, { itemId }) => addLogRow(log, itemId),
    (log, { itemId }) => addWarmUp(log, itemId),
    (log, { itemId }) => setSkipped(log, itemId, true),
    (log, { itemId }) => moveLogItem(log, itemId, 1),
    (log, { itemId }) => swapLogItem(log, itemId, fromLibrary('side-plank'), {}),
    (log) => addLogItems(log, [fromLibrary('box-jump')], {}),
  ];
  const text = fc.oneof(fc.constantFrom('62,5', '3.21', '0', '', '600'), fc.string({ maxLength: 4 }));

  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...changes), fc.nat(), text), { maxLength: 30, size: 'max' }),
      (steps) => {
        let log = circuit();
        for (const [change, pick, typed] of steps) {
          const count = placedRows(log.items).length;
          if (count > 0) log = change(log, nth(log, pick % count), typed);
        }
        expect(workoutLogSchema.parse(JSON.parse(JSON.stringify(log)))).toEqual(log);
        fc.pre(!firstFaultyRow(log));

        const write = finish(log);
        const { sets } = newOutboxEntry(write, { updatedAt: 1, writeId: 'first' });
        expect(sets.filter(({ done }) => done)).toHaveLength(countTicks(log).done);
        expect(finish(logFromSession(write.record.items, sets))).toEqual(write);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
