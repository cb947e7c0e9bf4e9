import { expect, test } from 'vitest';
import {
  estimateMinutes,
  planContentSchema,
  starterPlan,
  STARTERS,
  weekByWeek,
  weekNumbers,
  workoutFor,
  workoutSchema,
  type PlanContent,
  type PlanItem,
} from '@fifthset/domain';
import { kg, percent, planContent, planDay, planItem, sets } from '../../emulator/plans';

function setsByWeek(item: Partial<PlanItem>, content: Partial<PlanContent>) {
  const plan = planContent({ ...content, items: [planItem('back-squat', item)] });
  return weekNumbers(plan.weeks).map((week) => workoutSchema.parse(workoutFor(plan, 'day1', week)).items[0]?.sets);
}

test('a lighter week halves the sets and holds the load, and the climb resumes after it', () => {
  expect(setsByWeek({ weeklyStep: { unit: 'kg', amount: 2.5 } }, { weeks: 4, lighterWeeks: [3] })).toEqual([
    sets(3, 5, kg(60)),
    sets(3, 5, kg(62.5)),
    sets(2, 5, kg(62.5)),
    sets(3, 5, kg(65)),
  ]);
});

test('a lighter week keeps the top of a ramp', () => {
  const ramp = [40, 60, 80, 100].flatMap((weight) => sets(1, 5, kg(weight)));
  expect(setsByWeek({ sets: ramp }, { weeks: 2, lighterWeeks: [2] })[1]).toEqual(ramp.slice(2));
});

test.each([
  ['percent', 2.5, sets(1, 5, percent(70)), sets(1, 5, percent(75))],
  ['reps', 1, sets(1, { reps: 6, repsMax: 8 }), sets(1, { reps: 8, repsMax: 10 })],
  ['seconds', 5, sets(1, { seconds: 30 }), sets(1, { seconds: 40 })],
  ['kg', 1.1, sets(1, 5, kg(0.1)), sets(1, 5, kg(2.3))],
  ['kg', 100, sets(1, 5, kg(450)), sets(1, 5, kg(500))],
  ['kg', 5, sets(1, 5, percent(70)), sets(1, 5, percent(70))],
] as const)('two steps in %s of %d', (unit, amount, first, third) => {
  expect(setsByWeek({ sets: first, weeklyStep: { unit, amount } }, { weeks: 3 })[2]).toEqual(third);
});

test('minutes come from sets and rests, and a superset rests once a round', () => {
  const six = Array.from({ length: 6 }, () => planItem());
  expect(estimateMinutes(six)).toBe(45);
  expect(estimateMinutes(six.map((item, index) => ({ ...item, superset: `pair${Math.floor(index / 2)}` })))).toBe(30);
});

test("the coach's own minutes stand, and shrink with a lighter week", () => {
  const items = Array.from({ length: 6 }, () => planItem());
  const plan = planContent({ weeks: 2, lighterWeeks: [2], days: [planDay('day1', { plannedMin: 90 })], items });
  expect([1, 2].map((week) => workoutFor(plan, 'day1', week).plannedMin)).toEqual([90, 70]);
});

test('the preview joins weeks with the same targets', () => {
  expect(weekByWeek(planContent({ weeks: 6, lighterWeeks: [4] }), 'day1')[0]?.spans).toMatchObject([
    { firstWeek: 1, lastWeek: 3, lighter: false },
    { firstWeek: 4, lastWeek: 4, lighter: true },
    { firstWeek: 5, lastWeek: 6, lighter: false },
  ]);
});

test.each(STARTERS)('every workout of the %s starter is valid and takes at most 75 minutes', (starter) => {
  const plan = planContentSchema.parse(starterPlan(starter));
  for (const week of weekNumbers(plan.weeks)) {
    for (const { id } of plan.days)
      expect(workoutSchema.parse(workoutFor(plan, id, week)).plannedMin).toBeLessThanOrEqual(75);
  }
});
