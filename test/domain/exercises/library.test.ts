import { expect, test } from 'vitest';
import {
  BUILT_IN_EXERCISES,
  CATEGORIES,
  exerciseDetailsSchema,
  findByName,
  MEASURES,
  searchExercises,
  unique,
} from '@fifthset/domain';

const search = (typed: string) => searchExercises(BUILT_IN_EXERCISES, typed).map(({ name }) => name);

test('built-in exercises are valid and cued, and cover every category and measure', () => {
  for (const exercise of BUILT_IN_EXERCISES) expect(exerciseDetailsSchema.parse(exercise).cue).not.toBe('');
  expect(new Set(BUILT_IN_EXERCISES.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(new Set(BUILT_IN_EXERCISES.map(({ measure }) => measure))).toEqual(new Set(MEASURES));
});

test('no two built-in exercises share an id or a spelling', () => {
  expect(unique(BUILT_IN_EXERCISES.map(({ id }) => id))).toHaveLength(BUILT_IN_EXERCISES.length);
  for (const exercise of BUILT_IN_EXERCISES) expect(findByName(BUILT_IN_EXERCISES, exercise.name)).toBe(exercise);
});

test.each([
  ['pushups', 'push-up'],
  ['  PULL UPS ', 'pull-up'],
  ["Farmer's carry", 'farmers-carry'],
  ['Bench presses', 'bench-press'],
  ['RDLs', 'romanian-deadlift'],
  ['SL RDL', 'single-leg-rdl'],
  ['10m sprint', 'sprint-10m'],
  ['Squat', undefined],
  ['', undefined],
])('the name "%s" is %s', (typed, id) => {
  expect(findByName(BUILT_IN_EXERCISES, typed)?.id).toBe(id);
});

test('names in other alphabets stay apart, and accents are optional', () => {
  const own = [{ name: 'Присед' }, { name: 'Жим' }, { name: 'Développé' }];
  expect(findByName(own, 'жим')).toBe(own[1]);
  expect(findByName(own, 'developpe')).toBe(own[2]);
});

test('search takes words in any order, and puts an exact name first', () => {
  expect(search('squat back')).toEqual(['Back squat']);
  expect(search('deadlift').slice(0, 2)).toEqual(['Deadlift', 'Romanian deadlift']);
  expect(search('[a-z]*')).toEqual([]);
});

test('an exercise stays in the results at every keystroke of its name', () => {
  for (const { name } of BUILT_IN_EXERCISES) {
    for (let length = 1; length <= name.length; length++) expect(search(name.slice(0, length))).toContain(name);
  }
});
