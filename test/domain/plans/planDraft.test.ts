import { expect, test } from 'vitest';
import {
  copyOfDay,
  fromPlanDraft,
  newDayDraft,
  parseTargetCell,
  planContentSchema,
  planDraftSchema,
  toPlanDraft,
  unique,
  withAmounts,
  withPerSet,
  withWeightMode,
  withWeightsRising,
  type ItemDraft,
  type PlanContent,
  type PlanDraft,
} from '@fifthset/domain';
import { kg, percent, planContent, planDay, planItem, sets } from '../../emulator/plans';

const nameDay = (index: number) => `Day ${index + 1}`;
const draftOf = (content?: Partial<PlanContent>) => toPlanDraft(planContent(content), nameDay);
const saved = (draft: PlanDraft) => planContentSchema.parse(fromPlanDraft(draft, nameDay));
const afterRestart = (draft: PlanDraft) => planDraftSchema.parse(JSON.parse(JSON.stringify(draft)));

function withItems(draft: PlanDraft, change: (item: ItemDraft) => Partial<ItemDraft>): PlanDraft {
  const days = draft.days.map((day) => ({ ...day, items: day.items.map((item) => ({ ...item, ...change(item) })) }));
  return { ...draft, days };
}

test('opening a plan, restarting and saving changes nothing', () => {
  const plan = planContent({
    weeks: 4,
    lighterWeeks: [4],
    days: [planDay('day1', { plannedMin: 50 }), planDay('day2', { name: 'Upper', plannedRpe: 7 })],
    items: [
      planItem('back-squat', {
        sets: [...sets(1, 10, kg(40)), ...sets(2, 5, percent(75))],
        weeklyStep: { unit: 'percent', amount: 2.5 },
      }),
      planItem('box-jump', { id: 'jump', superset: 'jump', sets: sets(4, { reps: 3, centimetres: 60 }, kg(5)) }),
      planItem('plank', { superset: 'jump', sets: sets(3, { seconds: 45 }, kg(10)), restSec: 0, cue: 'Breathe' }),
      planItem('pull-up', { dayId: 'day2', sets: sets(3, { reps: 6, repsMax: 8 }) }),
      planItem('farmers-carry', { dayId: 'day2', sets: sets(3, { seconds: 30 }, { kind: 'choice' }) }),
      planItem('split-squat', { dayId: 'day2', sets: sets(2, {}) }),
    ],
  });
  expect(saved(afterRestart(toPlanDraft(plan, nameDay)))).toEqual(plan);
});

test.each([
  ['weight', '62,5', 62.5],
  ['weight', '62.5', 62.5],
  ['weight', '6,2,5', null],
  ['weight', ' 60 KG', 60],
  ['weight', '135 lb', null],
  ['weight', '75%', null],
  ['percent', '75 %', 75],
  ['seconds', '1:30', 90],
  ['seconds', '1:3', null],
  ['seconds', '2 min', null],
  ['metres', '2km', null],
  ['reps', '6-8', null],
] as const)('case 1: in the %s field "%s" is %s', (kind, typed, value) => {
  expect(parseTargetCell(kind, typed)).toBe(value);
});

test.each<Partial<ItemDraft>>([
  { rows: [{ reps: 5, weightMode: 'kg', weight: NaN }] },
  { rows: [{ reps: 5, weightMode: 'kg', weight: 501 }] },
  { rows: [{ reps: 5, weightMode: 'percent' }] },
  { rows: [{ reps: 5.5, weightMode: 'kg' }] },
  { rows: [{ reps: 8, repsMax: 6, weightMode: 'kg' }], amounts: ['reps', 'repsMax'] },
  { rows: [{ repsMax: 6, weightMode: 'kg' }], amounts: ['reps', 'repsMax'] },
  { setCount: undefined },
  { setCount: 999_999_999_999 },
  { restSec: NaN },
  { cue: 'x'.repeat(201) },
  { step: { on: 'reps', amount: 0.5 } },
])('a draft with %o survives a restart and still cannot be saved', (mistake) => {
  const draft = afterRestart(withItems(draftOf({ weeks: 2 }), () => mistake));
  expect(fromPlanDraft(draft, nameDay)).toEqual({ reason: 'targets', dayIndex: 0, name: 'Back squat' });
});

test('a missing name, an empty day and a day too long to log are each named', () => {
  const draft = draftOf();
  const long = draftOf({ items: Array.from({ length: 7 }, () => planItem('push-up', { sets: sets(29, 5) })) });

  expect(fromPlanDraft({ ...draft, name: ' ' }, nameDay)).toEqual({ reason: 'noName' });
  expect(fromPlanDraft({ ...draft, days: [...draft.days, newDayDraft()] }, nameDay)).toMatchObject({
    reason: 'emptyDay',
    name: 'Day 2',
  });
  expect(fromPlanDraft(long, nameDay)).toMatchObject({ reason: 'tooManySets' });
});

test('a field that was switched off is neither saved nor checked', () => {
  const ranged = withItems(draftOf(), () => ({
    rows: [{ repsMax: NaN, weightMode: 'kg' }],
    amounts: ['reps', 'repsMax'],
  }));
  expect(saved(withItems(ranged, (item) => withAmounts(item, ['reps']))).items[0]?.sets).toEqual(
    sets(3, {}, { kind: 'choice' }),
  );
});

test('per-set targets start as copies of the shared ones', () => {
  const draft = withItems(draftOf(), (item) => withPerSet(item, true));
  expect(draft.days[0]?.items[0]?.rows).toHaveLength(3);
  expect(saved(draft).items[0]?.sets).toEqual(sets(3, 5, kg(60)));
});

test('one switch raises every weight by its own step, and the step follows a change to percentages', () => {
  const items = [planItem(), planItem('goblet-squat'), planItem('push-up', { sets: sets(3, 10) })];
  const rising = withWeightsRising(draftOf({ weeks: 4, items }), true);

  expect(saved(rising).items.map(({ weeklyStep }) => weeklyStep)).toEqual([
    { unit: 'kg', amount: 2.5 },
    { unit: 'kg', amount: 2 },
    null,
  ]);
  expect(saved(withItems(rising, (item) => withWeightMode(item, 'percent'))).items[0]).toMatchObject({
    sets: sets(3, 5, percent(70)),
    weeklyStep: { unit: 'percent', amount: 2.5 },
  });
});

test('shortening a plan drops the lighter weeks past its end', () => {
  expect(saved({ ...draftOf({ weeks: 8, lighterWeeks: [4, 8] }), weeks: 6 }).lighterWeeks).toEqual([4]);
});

test('a copied day shares no id with its original, and unnamed days are numbered by place', () => {
  const draft = draftOf();
  const plan = saved({ ...draft, days: [...draft.days.map(copyOfDay), ...draft.days] });

  expect(plan.days.map(({ name }) => name)).toEqual(['Day 1', 'Day 2']);
  expect(unique([...plan.days, ...plan.items].map(({ id }) => id))).toHaveLength(4);
});
