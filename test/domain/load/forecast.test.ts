import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayRange, forecast, forecastWithPlan, pushedUpFirst, workload } from '@fifthset/domain';
import { ago, summaryOf, TODAY } from './histories';

const inDays = (days: number) => ago(-days);

test('doing exactly what was planned gives exactly the forecast', () => {
  const loads = (max: number) => fc.array(fc.tuple(fc.nat(max), fc.integer({ min: 1, max: 1200 })), { maxLength: 30 });
  fc.assert(
    fc.property(loads(45), loads(27), (past, plan) => {
      const lived: Record<number, number> = {};
      const train = (daysAgo: number, load: number) => (lived[daysAgo] = (lived[daysAgo] ?? 0) + load);
      for (const [daysAgo, load] of past) train(daysAgo, load);
      const expected = forecast(
        summaryOf(lived),
        plan.map(([offset, load]) => ({ date: inDays(offset), load })),
        TODAY,
      );

      const actual = dayRange(TODAY, inDays(27)).map((day, index) => {
        for (const [offset, load] of plan) if (offset === index) train(-offset, load);
        return { day, ...workload(summaryOf(lived), day) };
      });
      expect(actual).toEqual(expected);
    }),
    { seed: 5 },
  );
});

/** The same load every Monday, done so far and planned from next week. */
function steady(name: string, load: number) {
  return {
    summary: summaryOf({ 28: load, 21: load, 14: load, 7: load, 0: load }, name),
    today: TODAY,
    planned: [7, 14, 21].map((days) => ({ id: `event${days}`, date: inDays(days), load })),
  };
}
const THURSDAY = [{ date: '2027-08-19', load: 1000 }];

test('a plan’s peak has its day, beside the peak without the plan', () => {
  expect(forecastWithPlan(steady('Ida', 1000), THURSDAY)).toMatchObject({
    withPlan: { ratio: 1.6, band: 'high', day: '2027-08-19' },
    without: { ratio: 1, band: 'optimal', day: TODAY },
    pushedUp: true,
  });
});

test('what is due before today or after four weeks changes nothing', () => {
  const outside = [-1, 28].map((days) => ({ date: inDays(days), load: 5000 }));
  expect(forecastWithPlan(steady('Ida', 1000), outside)).toMatchObject({ withPlan: { ratio: 1 }, addsLoad: false });
});

test('those pushed up come first, and too little history gives weekly totals and comes last', () => {
  const alreadyHigh = { summary: summaryOf({ 27: 3000, 14: 3000, 0: 9000 }, 'Bea'), today: TODAY, planned: [] };
  const newcomer = { summary: summaryOf({ 9: 300, 0: 200 }, 'Ada'), today: TODAY, planned: [] };
  const sorted = [newcomer, alreadyHigh, steady('Cleo', 4000), steady('Ida', 1000)]
    .map((outlook) => forecastWithPlan(outlook, THURSDAY))
    .sort(pushedUpFirst);

  expect(sorted.map(({ id }) => id)).toEqual(['Ida', 'Bea', 'Cleo', 'Ada']);
  expect(sorted[3]).toMatchObject({ withPlan: null, pushedUp: false, weeks: [200, 1000, 0, 0] });
});
