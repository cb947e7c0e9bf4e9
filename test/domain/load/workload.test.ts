import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  athleteToday,
  baselineCaveat,
  boardRows,
  daysUntilRatio,
  formatRatio,
  ratioTrend,
  searchBoard,
  workload,
} from '@fifthset/domain';
import { summaryOf, TODAY, withSums } from './histories';

test.each([
  [860, 4300, '0.8', 'optimal'],
  [2730, 8400, '1.3', 'optimal'],
  [3780, 10_080, '1.5', 'caution'],
  [859, 4300, '0.79', 'low'],
  [2731, 8400, '1.31', 'caution'],
  [3788, 10_080, '1.51', 'high'],
  [2400, 6000, '1.6', 'high'],
])('case 17: %i of %i shows %s, %s', (acute, total, shown, band) => {
  const result = workload(withSums(acute, total), TODAY);
  expect(result).toEqual({ acute, chronic: total / 4, ratio: (4 * acute) / total, band });
  expect(formatRatio(result.ratio!)).toBe(shown);
});

test('a shown ratio is in its true band, and within 0.01 of the truth', () => {
  const nearLimit = [
    fc.integer({ min: 100, max: 40_000 }),
    fc.constantFrom(0.8, 1.3, 1.5),
    fc.integer({ min: -3, max: 3 }),
  ] as const;
  fc.assert(
    fc.property(...nearLimit, (total, limit, nudge) => {
      const { ratio, band } = workload(withSums(Math.round((total * limit) / 4) + nudge, total), TODAY);
      const shown = Number(formatRatio(ratio!));
      expect(shown < 0.8 ? 'low' : shown <= 1.3 ? 'optimal' : shown <= 1.5 ? 'caution' : 'high').toBe(band);
      expect(Math.abs(shown - ratio!)).toBeLessThan(0.01);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('the windows are 7 and 28 days that end with today', () => {
  const history = summaryOf({ [-1]: 100_000, 0: 1, 6: 10, 7: 100, 27: 1000, 28: 10_000 });
  expect(workload(history, TODAY)).toMatchObject({ acute: 11, chronic: 1111 / 4 });
});

test.each([
  [{}, null, 'insufficient'],
  [{ 20: 300 }, 1, 'insufficient'],
  [{ 21: 300 }, 0, 'low'],
  [{ 28: 300 }, 0, 'insufficient'],
])('with loads %o, %s days are left and the band is %s', (loads, daysLeft, band) => {
  expect(daysUntilRatio(summaryOf(loads), TODAY)).toBe(daysLeft);
  expect(workload(summaryOf(loads), TODAY).band).toBe(band);
});

test.each([
  [{ 26: 1, 13: 1, 0: 1 }, 'short'],
  [{ 27: 1, 14: 1, 0: 1 }, null],
  [{ 27: 1, 15: 1, 0: 1 }, 'afterBreak'],
  [{ 90: 1, 26: 1, 13: 1, 0: 1 }, 'afterBreak'],
  [{ 90: 1, 27: 1, 13: 1, 0: 1 }, null],
  [{ 27: 1, 20: 1 }, null],
])('the baseline of %o has the caveat %s', (loads, caveat) => {
  expect(baselineCaveat(summaryOf(loads), TODAY)).toBe(caveat);
});

test('today is the athlete’s, however old her summary is', () => {
  const inLosAngeles = { ...summaryOf({}), asOf: TODAY, dayEndsAt: Date.parse('2027-08-10T07:00:00Z') };
  const at = (time: string) => athleteToday(inLosAngeles, Date.parse(time));
  expect(['2027-08-10T06:59Z', '2027-08-10T07:00Z', '2027-08-13T06:00Z'].map(at)).toEqual([
    TODAY,
    '2027-08-10',
    '2027-08-12',
  ]);
});

test('the board puts the highest ratio first and no ratio last, and finds a name without its accents', () => {
  const summaries = [summaryOf({ 0: 900 }, 'Ada'), withSums(0, 4000, 'Bea'), withSums(2400, 6000, 'Zoë Marín')];
  const rows = boardRows(
    summaries.map((summary) => ({ ...summary, asOf: TODAY, dayEndsAt: 1 })),
    0,
  );

  expect(rows.map(({ id }) => id)).toEqual(['Zoë Marín', 'Bea', 'Ada']);
  expect(searchBoard(rows, ' MARIN zoe')).toEqual([rows[0]]);
});

test.each([
  [2000, 'rising'],
  [1050, 'steady'],
  [500, 'falling'],
])('a week of %i after weeks of 1,000 is %s', (week, direction) => {
  const history = summaryOf({ 28: 1000, 21: 1000, 14: 1000, 7: 1000, 0: week });
  expect(ratioTrend(history, TODAY)).toEqual({ direction, from: 1 });
});
