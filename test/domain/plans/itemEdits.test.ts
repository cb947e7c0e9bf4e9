import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BUILT_IN_EXERCISES,
  builtInWithCue,
  MAX_ITEMS_PER_WORKOUT,
  runsOf,
  supersetLabels,
  toggleSuperset,
  unique,
  withExercisesAdded,
  withExerciseSwapped,
  withItemChanged,
  withItemDuplicated,
  withItemMoved,
  withItemRemoved,
  withItemRestored,
  type ItemDraft,
} from '@fifthset/domain';

const rowsOf = (...ids: string[]) => withExercisesAdded([], ids.map(builtInWithCue));
const threeLifts = () => rowsOf('back-squat', 'bench-press', 'barbell-row');
const idAt = (items: ItemDraft[], index: number) => items[index]?.id ?? '';
const setSets = (items: ItemDraft[], index: number, setCount: number) =>
  withItemChanged(items, idAt(items, index), { setCount });
const join = (items: ItemDraft[], index: number) => toggleSuperset(items, idAt(items, index));
const setCounts = (items: ItemDraft[]) => items.map(({ setCount }) => setCount);

test('new rows follow the row above until they are edited', () => {
  const followed = setSets(threeLifts(), 0, 5);
  expect(setCounts(followed)).toEqual([5, 5, 5]);
  expect(setCounts(setSets(setSets(followed, 1, 2), 0, 4))).toEqual([4, 2, 2]);
  expect(setCounts(withExercisesAdded(followed, [builtInWithCue('deadlift')]))).toEqual([5, 5, 5, 5]);
});

test.each([
  ['back-squat', 'plank'],
  ['plank', 'sprint-10m'],
  ['farmers-carry', 'tempo-run'],
])('%s does not pass its targets to %s', (above, below) => {
  expect(setCounts(setSets(rowsOf(above, below), 0, 5))).toEqual([5, 3]);
});

test('a cue stays with its row, which goes on following', () => {
  const items = threeLifts();
  const changed = setSets(withItemChanged(items, idAt(items, 1), { cue: 'Pause' }), 0, 5);
  expect(changed.map(({ cue }) => cue)).toEqual([items[0]?.cue, 'Pause', items[2]?.cue]);
  expect(setCounts(changed)).toEqual([5, 5, 5]);
});

test('a row that was moved under another does not take its targets', () => {
  expect(setCounts(setSets(withItemMoved(threeLifts(), 2, 1), 0, 5))).toEqual([5, 3, 3]);
});

test('an edit leaves every unrelated row untouched, so that it is not redrawn', () => {
  const items = rowsOf('back-squat', 'plank', 'push-up');
  expect(setSets(items, 1, 5).map((item, index) => item === items[index])).toEqual([true, false, true]);
});

test('a swap keeps the targets only where they suit the new exercise', () => {
  const items = setSets(rowsOf('back-squat'), 0, 5);
  const swapped = (id: string) => withExerciseSwapped(items, idAt(items, 0), builtInWithCue(id))[0];
  expect(swapped('front-squat')).toMatchObject({ exercise: { id: 'front-squat' }, setCount: 5 });
  expect(swapped('plank')).toMatchObject({ exercise: { id: 'plank' }, amounts: ['seconds'], setCount: 3 });
});

test('supersets join, grow and part', () => {
  const pairs = join(join(rowsOf('back-squat', 'box-jump', 'bench-press', 'pull-up'), 1), 3);
  expect(supersetLabels(pairs)).toEqual(['A1', 'A2', 'B1', 'B2']);
  expect(supersetLabels(join(pairs, 2))).toEqual(['A1', 'A2', 'A3', 'A4']);
  expect(supersetLabels(join(join(pairs, 2), 1))).toEqual([null, 'A1', 'A2', 'A3']);
});

test('undo puts a row back in its place and its superset, and keeps later edits', () => {
  const before = join(threeLifts(), 1);
  const removed = withItemRemoved(before, idAt(before, 0));
  expect(supersetLabels(removed)).toEqual([null, null]);

  const restored = withItemRestored(setSets(removed, 1, 6), before, 0);
  expect(restored.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect(supersetLabels(restored)).toEqual(['A1', 'A2', null]);
  expect(setCounts(restored)).toEqual([3, 3, 6]);
});

test('after any edits, ids are unique, supersets are whole and followers match the row above', () => {
  const edits: ((items: ItemDraft[], at: number, other: number) => ItemDraft[])[] = [
    (items, at, other) => withExercisesAdded(items, BUILT_IN_EXERCISES.slice(other, other + at + 1)),
    (items, at, other) => withItemMoved(items, at, other % items.length),
    (items, at) => withItemRemoved(items, idAt(items, at)),
    (items, at) => withItemRestored(withItemRemoved(items, idAt(items, at)), items, at),
    (items, at) => withExerciseSwapped(items, idAt(items, at), builtInWithCue('plank')),
    withItemDuplicated,
    setSets,
    join,
  ];

  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(50), fc.nat(50)), { size: 'medium' }), (steps) => {
      const items = steps.reduce((all, [edit, at, other]) => edit(all, at % (all.length || 1), other), threeLifts());
      const groups = runsOf(items).filter(([first]) => first?.superset);

      expect(items.length).toBeLessThanOrEqual(MAX_ITEMS_PER_WORKOUT);
      expect(unique(items.map(({ id }) => id))).toHaveLength(items.length);
      expect(unique(groups.map(([first]) => first?.superset))).toHaveLength(groups.length);
      expect(groups.filter(({ length }) => length < 2)).toEqual([]);
      for (const [index, { follows, setCount, rows }] of items.entries()) {
        if (follows) expect(items[index - 1]).toMatchObject({ id: follows, setCount, rows });
      }
    }),
    { seed: 5, numRuns: 150 },
  );
});
