import { describe, expect, test } from 'vitest';
import {
  carryWeight,
  fillRow,
  findRow,
  readRow,
  stepSetValue,
  tickSet,
  toggleWarmUp,
  typeSetValue,
  type SetTarget,
  type SetValueName,
  type WorkoutLog,
} from '@fifthset/domain';
import { finish, hold, kg, MONDAY_18, nth, squats, start, tickCurrent, times, weights } from './logs';

function typeInto(log: WorkoutLog, position: number, text: string, name: SetValueName = 'weightKg') {
  const key = nth(log, position);
  return carryWeight(typeSetValue(log, key, name, text), key);
}

function readFirst(log: WorkoutLog) {
  const { item, row } = findRow(log, nth(log, 0))!;
  return readRow(item.exercise, row);
}

describe('typed values', () => {
  test.each(['62,5', '62.5', ' 62.50 ', '62,5 kg'])('case 1: "%s" is 62.5 kg', (text) => {
    expect(readFirst(typeInto(squats(), 0, text)).values).toEqual({ weightKg: 62.5, reps: 5 });
  });

  test.each([
    ['weightKg', '6,2,5'],
    ['weightKg', '501'],
    ['weightKg', '-5'],
    ['reps', '0'],
    ['reps', '101'],
    ['reps', '5.5'],
  ] as const)('%s of "%s" is at fault, and its set can not be ticked', (name, text) => {
    const log = typeInto(squats(), 0, text, name);
    expect(readFirst(log).invalid).toEqual([name]);
    expect(tickCurrent(log)).toBe(log);
  });

  test('a hold can be given in minutes and seconds', () => {
    expect(readFirst(typeInto(start([['plank', [hold(45)]]]), 0, '1:30', 'seconds')).values).toEqual({ seconds: 90 });
  });

  test('a ticked set that was then spoiled stops the save', () => {
    expect(() => finish(typeInto(tickCurrent(squats()), 0, ''))).toThrow('invalidInput');
  });

  test('steppers move by the exercise’s step and stop at the ends of the range', () => {
    const log = start([['back-squat', times(2, kg(1, 497.5))]]);
    const heaviest = stepSetValue(log, nth(log, 0), 'weightKg', 1);

    expect(weights(heaviest)).toEqual(['500', '500']);
    expect(stepSetValue(heaviest, nth(log, 0), 'weightKg', 1)).toBe(heaviest);
    expect(stepSetValue(heaviest, nth(log, 0), 'reps', -1)).toBe(heaviest);
  });

  test('last time’s set can be copied in', () => {
    const log = squats();
    expect(readFirst(fillRow(log, nth(log, 0), { weightKg: 57.5, reps: 6 })).values).toEqual({
      weightKg: 57.5,
      reps: 6,
    });
  });
});

describe('a changed weight', () => {
  test('carries to the remaining sets that had the same target, and to no other exercise', () => {
    const log = start([
      ['back-squat', [kg(5, 60), kg(5, 60), kg(3, 80), kg(5, 60)]],
      ['back-squat', [kg(5, 60)]],
    ]);
    expect(weights(typeInto(log, 1, '62,5'))).toEqual(['60', '62,5', '80', '62,5', '60']);
  });

  test('leaves ticked sets, warm-ups and whatever follows a weight of its own', () => {
    let log = start([['back-squat', times(6, kg(5, 60))]]);
    log = toggleWarmUp(tickSet(typeInto(log, 4, '70'), nth(log, 1), MONDAY_18), nth(log, 2));
    expect(weights(typeInto(log, 0, '65'))).toEqual(['65', '60', '60', '65', '70', '70']);
  });

  test.each(['600', ''])('of "%s" carries nowhere', (text) => {
    expect(weights(typeInto(squats(), 0, text))).toEqual([text, '60', '60']);
  });

  test('carries when its set is ticked with the keyboard still open', () => {
    const log = squats();
    expect(weights(tickCurrent(typeSetValue(log, nth(log, 0), 'weightKg', '65')))).toEqual(['65', '65', '65']);
  });
});

describe('at the start', () => {
  const percent: SetTarget = { reps: 5, load: { kind: 'percent', percent: 75 } };
  const lastSets = { 'back-squat': [{ weightKg: 55, reps: 8 }] };

  test.each([
    [62.5, 47.5],
    [90, 67.5],
  ])('75% of a max of %d is frozen as %d kg', (max, weightKg) => {
    const log = start([['back-squat', [percent]]], { maxesKg: { 'back-squat': max } });
    expect(weights(log)).toEqual([String(weightKg)]);
    expect(finish(log).record.items[0]?.sets).toEqual([kg(5, weightKg)]);
  });

  test.each([percent, kg(5, 0)])('a target of %j asks for a weight and never offers 0 kg', (target) => {
    expect(readFirst(start([['back-squat', [target]]], { lastSets })).missing).toEqual(['weightKg']);
  });

  test('a weight left to the athlete is last time’s', () => {
    const log = start([['back-squat', times(2, { reps: 8, load: { kind: 'choice' } })]], { lastSets });
    expect(weights(log)).toEqual(['55', '55']);
  });
});
