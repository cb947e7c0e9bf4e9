import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  adultOn,
  dayRange,
  daysBetween,
  estimateOneRepMax,
  mondayOf,
  parseWeightKg,
  runQuery,
} from '@fifthset/domain';

test.each([
  ['62,5', 62.5],
  ['62.5', 62.5],
  [' 60 KG ', 60],
  ['62,', 62],
  ['.5', 0.5],
  ['0', 0],
  ['500', 500],
  ['500.5', null],
  ['6,2,5', null],
  ['1,250', null],
  ['-5', null],
  ['1e2', null],
  ['6 0', null],
  ['', null],
])('the typed weight %j is %j', (typed, weightKg) => {
  expect(parseWeightKg(typed)).toBe(weightKg);
});

test.each([
  [100, 5, 116.7],
  [60, 5, 70],
  [100, 1, 103.3],
  [62.5, 3, 68.8],
])('%d kg × %d estimates a 1RM of %d', (weightKg, reps, oneRepMax) => {
  expect(estimateOneRepMax(weightKg, reps)).toBe(oneRepMax);
});

test('days step over clock changes, leap days and the new year', () => {
  expect(dayRange('2027-03-27', '2027-03-29')).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  fc.assert(
    fc.property(
      fc.integer({ min: -4000, max: 4000 }),
      (days) => daysBetween('2027-01-01', addDays('2027-01-01', days)) === days,
    ),
    { seed: 5 },
  );
});

test('someone born on 29 February comes of age on 1 March', () => {
  expect(adultOn('2012-02-29')).toBe('2030-03-01');
});

test('a query on the device filters, sorts and limits as Firestore does', () => {
  const records = [{ due: '2027-01-03' }, { due: null }, { due: '2027-01-01' }, { due: '2027-01-02' }];

  expect(runQuery(records, { where: [['due', '<=', '2027-01-02']], orderBy: ['due', 'desc'] })).toEqual([
    records[3],
    records[2],
  ]);
  expect(runQuery(records, { where: [['due', '==', null]] })).toEqual([{ due: null }]);
  expect(runQuery(records, { orderBy: ['due', 'asc'], limit: 2 })).toEqual([records[1], records[2]]);
});
