import { describe, expect, test } from 'vitest';
import {
  adjustRest,
  currentRow,
  leadInSecondsLeft,
  placedRows,
  rowNumber,
  SECOND_MS,
  settleTimer,
  startHold,
  stopHold,
  tickSet,
  timerSecondsLeft,
  typeSetValue,
  untickSet,
  workoutPhase,
} from '@fifthset/domain';
import { finish, hold, kg, MONDAY_18, nth, squats, start, tickCurrent, ticks, times } from './logs';

const second = (count: number) => MONDAY_18 + count * SECOND_MS;

describe('rest', () => {
  const resting = tickCurrent(squats());

  test('case 6: of 90 s, 20 are left at second 70 and none at second 120, with no clock running in between', () => {
    expect(settleTimer(resting, second(70))).toBe(resting);
    expect(timerSecondsLeft(resting.timer!, second(70))).toBe(20);
    expect(settleTimer(resting, second(120)).timer).toBeNull();
  });

  test('gets 15 s longer or shorter, and ends when shortened past now', () => {
    expect(adjustRest(resting, 1, second(10)).timer?.endsAt).toBe(second(105));
    expect(adjustRest(resting, -1, second(10)).timer?.endsAt).toBe(second(75));
    expect(adjustRest(resting, -1, second(80)).timer).toBeNull();
  });

  test('starts again with each tick, and goes only with the tick that started it', () => {
    const log = tickCurrent(resting, second(60));
    expect(untickSet(log, nth(log, 0)).timer?.endsAt).toBe(second(150));
    expect(untickSet(log, nth(log, 1)).timer).toBeNull();
  });
});

describe('the current set', () => {
  test('alternates in a superset, which rests only after each round', () => {
    let log = start([
      ['back-squat', times(3, kg(5, 60)), { superset: 'a' }],
      ['barbell-row', times(2, kg(8, 40)), { superset: 'a' }],
      ['split-squat', [kg(8, 20)]],
    ]);
    const steps = [];
    for (let current = currentRow(log); current; current = currentRow(log)) {
      log = tickCurrent(log);
      steps.push(`${current.item.exercise.id} ${rowNumber(current)}${log.timer ? ', rest' : ''}`);
    }

    expect(steps).toEqual([
      'back-squat 1',
      'barbell-row 1, rest',
      'back-squat 2',
      'barbell-row 2, rest',
      'back-squat 3, rest',
      'split-squat 1, rest',
    ]);
  });

  test('follows an athlete who jumps ahead, and returns to what she passed over', () => {
    let log = start([
      ['back-squat', [kg(5, 60)]],
      ['barbell-row', times(2, kg(8, 40))],
    ]);
    log = tickSet(log, nth(log, 1), MONDAY_18);

    expect(currentRow(log)?.row.id).toBe(nth(log, 2).rowId);
    expect(currentRow(tickCurrent(log))?.row.id).toBe(nth(log, 0).rowId);
  });
});

describe('a hold', () => {
  const planks = start([['plank', times(2, hold(45))]]);
  const holding = startHold(planks, nth(planks, 0), MONDAY_18);

  test('counts down after a lead-in, logs itself and starts the rest, also in the background', () => {
    expect(leadInSecondsLeft(holding.timer!, second(2))).toBe(3);
    expect(timerSecondsLeft(holding.timer!, second(2))).toBe(45);

    const later = settleTimer(holding, second(60));
    expect(finish(later).sets[0]).toMatchObject({ seconds: 45, done: true, doneAt: second(50) });
    expect(timerSecondsLeft(later.timer!, second(60))).toBe(80);
    expect(workoutPhase(settleTimer(holding, second(600)))).toBe('holdNext');
  });

  test('that is stopped early logs the time held, or nothing if it had not begun', () => {
    expect(finish(stopHold(holding, second(37.8))).sets).toMatchObject([{ seconds: 32, done: true }, { seconds: 45 }]);
    expect(stopHold(holding, second(3))).toMatchObject({ items: planks.items, timer: null });
  });

  test('on each side counts down twice for one set', () => {
    const log = start([['side-plank', [hold(30)]]]);
    const afterOneSide = settleTimer(startHold(log, nth(log, 0), MONDAY_18), second(36));

    expect(ticks(afterOneSide)).toEqual([false]);
    expect(finish(settleTimer(afterOneSide, second(70))).sets).toMatchObject([{ seconds: 30, done: true }]);
  });

  test('is not offered for a sprint', () => {
    expect(workoutPhase(start([['sprint-20m', [hold(3.2)]]]))).toBe('setNext');
  });
});

test('among 200 sets, a tick or a keystroke makes one new row in one new exercise', () => {
  const log = start(Array.from({ length: 40 }, () => ['back-squat', times(5, kg(5, 60))]));
  const known = new Set(placedRows(log.items).flatMap(({ item, row }) => [item, row]));

  for (const changed of [tickSet(log, nth(log, 101), MONDAY_18), typeSetValue(log, nth(log, 101), 'weightKg', '6')]) {
    expect(changed.items.filter((item) => !known.has(item))).toHaveLength(1);
    expect(placedRows(changed.items).filter(({ row }) => !known.has(row))).toHaveLength(1);
  }
});
