import { expect, test } from 'vitest';
import { builtInExercise, completionOf, standingOf, swappedItem, withOwnWeights } from '@fifthset/domain';
import { kg, percent, planItem, sets } from '../../emulator/plans';

test.each([
  [62.5, kg(47.5)],
  [90, kg(67.5)],
  [undefined, percent(75)],
])('case 5: 75%% of a max of %s is %j', (maxKg, load) => {
  const squat = planItem('back-squat', { sets: sets(3, 5, percent(75)) });
  expect(withOwnWeights(squat, maxKg).sets).toEqual(sets(3, 5, load));
});

test('a swap keeps sets and reps where they fit, and never the load', () => {
  const swap = (id: string) => swappedItem(planItem('back-squat'), { ...builtInExercise(id), cue: '' }).sets;
  expect(swap('split-squat')).toEqual(sets(3, 5, { kind: 'choice' }));
  expect(swap('plank')).toEqual(sets(3, { seconds: 30 }));
});

test('an open workout is missed only once its day is over', () => {
  const on = (dueDate: string | null) => standingOf({ status: 'open', result: null, dueDate }, '2027-08-09');
  expect(['2027-08-08', '2027-08-09', null].map(on)).toEqual(['missed', 'upcoming', 'upcoming']);
});

test('the completion rate leaves out what is still upcoming', () => {
  expect(completionOf(['done', 'partly', 'missed', 'skipped', 'upcoming']).rate).toBe(0.5);
  expect(completionOf(['upcoming']).rate).toBeNull();
});
