import { expect, test } from 'vitest';
import { pauseTabata, resumeTabata, startTabata, tabataMoment, tabataPhases, tabataTotalSec } from '@fifthset/domain';

const TEMPLATE = { name: 'Classic', prepSec: 10, workSec: 20, restSec: 10, rounds: 8, sets: 1, setRestSec: 60 };
const START = 1_000_000;
const at = (seconds: number) => START + seconds * 1000;

test('check 11: eight rounds take 4:00, and two sets with a minute between them 8:50', () => {
  expect(tabataTotalSec(TEMPLATE)).toBe(240);
  expect(tabataTotalSec({ ...TEMPLATE, sets: 2 })).toBe(530);
});

test('every set ends on work, and a phase of no length is left out', () => {
  const kinds = (changes: object) =>
    tabataPhases({ ...TEMPLATE, rounds: 2, sets: 2, ...changes }).map(({ kind }) => kind);
  expect(kinds({})).toEqual(['prep', 'work', 'rest', 'work', 'setRest', 'work', 'rest', 'work']);
  expect(kinds({ prepSec: 0, restSec: 0, setRestSec: 0 })).toEqual(['work', 'work', 'work', 'work']);
});

test.each([
  [-5, 'prep', 10, 1, 1],
  [10, 'work', 20, 1, 1],
  [35, 'rest', 5, 1, 1],
  [239, 'work', 1, 8, 1],
  [240, 'setRest', 60, 8, 1],
  [300, 'work', 20, 1, 2],
])('at %i s a run is in %s', (seconds, kind, phaseLeftSec, round, set) => {
  const run = startTabata({ ...TEMPLATE, sets: 2 }, START);
  expect(tabataMoment(run, at(seconds))).toMatchObject({ phase: { kind }, phaseLeftSec, round, set });
});

test('a pause holds the clock and moves the end', () => {
  const paused = pauseTabata(startTabata(TEMPLATE, START), at(15));
  expect(tabataMoment(paused, at(1000))?.totalLeftSec).toBe(225);

  const resumed = resumeTabata(paused, at(1000));
  expect(tabataMoment(resumed, at(1224))?.totalLeftSec).toBe(1);
  expect(tabataMoment(resumed, at(1225))).toBeNull();
});
