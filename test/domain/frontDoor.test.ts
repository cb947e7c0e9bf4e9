import { expect, test } from 'vitest';
import { estimateOneRepMax, parseWeightKg, readPlanText, tabataPhases, workload } from '../../domain/src';

test('the domain’s index offers its five calculations', () => {
  const timing = { prepSec: 10, workSec: 20, restSec: 10, rounds: 2, sets: 1, setRestSec: 60 };

  expect(estimateOneRepMax(100, 5)).toBe(116.7);
  expect(parseWeightKg('62,5')).toBe(62.5);
  expect(tabataPhases(timing).map(({ kind }) => kind)).toEqual(['prep', 'work', 'rest', 'work']);
  expect(readPlanText('Squat 1x5 @ 60kg').items).toMatchObject([{ line: 1, sets: [{ reps: 5, weightKg: 60 }] }]);
  expect(
    workload({ firstLoadOn: '2027-08-01', days: { '2027-08-01': 3600, '2027-08-28': 2400 } }, '2027-08-28'),
  ).toMatchObject({ acute: 2400, chronic: 1500, ratio: 1.6, band: 'high' });
});
