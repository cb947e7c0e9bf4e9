import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  proposedSchedule,
  refitPattern,
  scheduleProblem,
  scheduleSlots,
  weekdayOf,
  type Schedule,
} from '@fifthset/domain';
import { planDay } from '../../emulator/plans';

const planOf = (weeks: number, ...dayIds: string[]) => ({ weeks, days: dayIds.map((id) => planDay(id)) });
const weekly = (startDate: string, ...weekdays: number[]): Schedule => ({ kind: 'weekly', startDate, weekdays });

test('a start in midweek gives the first training day the first workout', () => {
  const slots = scheduleSlots(planOf(2, 'a', 'b'), weekly('2027-08-11', 1, 4));
  expect(slots.map(({ dayId, week, dueDate }) => `${dayId}${week} ${dueDate}`)).toEqual([
    'a1 2027-08-12',
    'b1 2027-08-16',
    'a2 2027-08-19',
    'b2 2027-08-23',
  ]);
});

test('a schedule takes every chosen weekday from its start, in order, across any clock change', () => {
  const weekdays = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 16 }), weekdays, (offset, weeks, chosen) => {
      const start = addDays('2027-01-01', offset);
      const days = Array.from({ length: weeks * 7 }, (_, index) => addDays(start, index));
      const slots = scheduleSlots(planOf(weeks, 'a'), weekly(start, ...chosen));
      const ids = slots.map(({ id }) => id);

      expect(slots.map(({ dueDate }) => dueDate)).toEqual(days.filter((day) => chosen.includes(weekdayOf(day))));
      expect(ids).toEqual([...new Set(ids)].sort());
    }),
    { seed: 5, numRuns: 60 },
  );
});

test.each([
  [weekly('2027-08-09', 1), 'tooFewWeekdays'],
  [weekly('2027-08-09', 1, 1), 'tooFewWeekdays'],
  [weekly('0027-08-09', 1, 4), 'dateTooFar'],
  [weekly('', 1, 4), 'dateTooFar'],
  [{ kind: 'due', dueDate: '2072-08-09' }, 'dateTooFar'],
  [{ kind: 'due', dueDate: null }, null],
] as [Schedule, string | null][])('for a two-day plan, %j has the problem %s', (schedule, problem) => {
  expect(scheduleProblem(planOf(1, 'a', 'b'), schedule, '2027-08-09')).toBe(problem);
});

test('one workout is proposed for today, and a block for the coming Monday', () => {
  expect(proposedSchedule(planOf(1, 'a'), '2027-08-08')).toEqual({ kind: 'due', dueDate: '2027-08-08' });
  expect(proposedSchedule(planOf(4, 'a', 'b'), '2027-08-03')).toEqual(weekly('2027-08-09', 1, 4));
  expect(proposedSchedule(planOf(4, 'a', 'b'), '2027-08-09')).toEqual(weekly('2027-08-09', 1, 4));
});

test.each([
  ['reordered days keep their weekdays', ['a', 'b'], ['b', 'a'], ['a', 'b']],
  ['a removed day frees its weekday', ['a', 'b'], ['b'], [null, 'b']],
  ['a new day takes a free weekday', ['a', 'b'], ['b', 'c'], ['c', 'b']],
  ['a new day takes a repeat', ['a', 'a'], ['a', 'b'], ['a', 'b']],
  ['a new day with no weekday does not fit', ['a', 'b'], ['a', 'b', 'c'], null],
])('%s', (_, pattern, dayIds, fitted) => {
  expect(refitPattern(pattern, planOf(1, ...dayIds), weekly('2027-08-09', 1, 4))).toEqual(fitted);
});
