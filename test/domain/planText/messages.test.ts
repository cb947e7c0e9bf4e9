import { expect, test } from 'vitest';
import { BUILT_IN_EXERCISES, builtInWithCue } from '@fifthset/domain';
import { isLeftOut, readPlanText, replaceLines } from '@fifthset/domain/text';
import { outlineOf, paste } from './plans';
import { read } from './shorthand';

const flagsOf = (text: string) =>
  paste(text).lines.flatMap(({ line, flag }) => (flag ? `${line}: ${flag.reason}` : []));

test.each([
  'A1 Box jump 4x3\nA2 Goblet squat 4x8 rest 90s\nB1 Plank 3x30s',
  '1a. Box jump 4x3\n1b. Goblet squat 4x8 rest 90s\n2. Plank 3x30s',
  'A1) Box jump 4x3\nA2) Goblet squat 4x8\nRest 90s\nA1) Plank 3x30s',
  'Superset:\n- Box jump 4x3\n- Goblet squat 4x8, rest 90s\nPlank 3x30s',
  'Superset: Box jump 4x3, Goblet squat 4x8 rest 90s\nPlank 3x30s',
  '4 rounds:\n3 box jumps\nGoblet squat x8\n90s rest\n\nPlank 3x30s',
  'Power (4 rounds)\nBox jump x3\nGoblet squat x8, rest 90s\nCore:\nPlank 3x30s',
  'Circuit x4: 3 box jumps, 8 goblet squats, rest 90s\nPlank 3x30s',
])('a superset: %j', (text) => {
  expect(outlineOf(text)).toEqual([['Day 1', 'A1 Box jump', 'A2 Goblet squat', 'Plank']]);
  expect(readPlanText(text)).toMatchObject({
    items: [{}, { restSec: 90, sets: Array(4).fill({ reps: 8 }) }, {}],
    problems: [],
  });
});

test.each([
  ['Day 2 – Upper', 'Upper'],
  ['Monday:', 'Monday'],
  ['DAY 2', 'DAY 2'],
  ['## Workout B', 'Workout B'],
  ['*Thursday 18:00 – gym* 🏋️', 'Thursday 18:00 – gym'],
  ['10/08/2027', '10/08/2027'],
  ['Mon/Thu', 'Mon/Thu'],
  ['Tuesday 10.08.2027', 'Tuesday 10.08.2027'],
  ['=== Upper body ===', 'Upper body'],
  ['Session 2: Power (45 min)', 'Power'],
])('%s starts a day', (heading, name) => {
  const text = `Back squat 3x5\n${heading}\nBench press 3x8`;
  expect(outlineOf(text)).toEqual([
    ['Day 1', 'Back squat'],
    [name, 'Bench press'],
  ]);
  expect(flagsOf(text)).toEqual([]);
});

test.each(['\n', '\r\n', '\r', '\u2028'])('lines count from 1, with %j between them', (lineBreak) => {
  const { items, problems } = readPlanText(['', 'Squat 3x5', '', 'Go hard', 'Plank 3x30s'].join(lineBreak));
  expect([items.map(({ line }) => line), problems.map(({ line }) => line)]).toEqual([[2, 5], [4]]);
});

test('a whole message becomes a plan, and its small talk is flagged', () => {
  const text = `[08/08/2027, 20:14] Ana: Hi all!
*U18 pre-season: 4-week block*
Week 4: deload
Rest 2 min between sets

Monday: back squats 3x5 @ 75%, +2.5% per week
Cue: Sit between your heels
Core:
• Side plank 2x30s

Wednesday: rest

Friday
Warm-up
RDL
3x8
60kg
pullups
Set 1: 8 reps
Set 2: 6 reps
Good luck!`;

  expect(outlineOf(text)).toEqual([
    ['Monday', 'Back squat', 'Side plank'],
    ['Friday', 'Romanian deadlift', 'Pull-up'],
  ]);
  expect(paste(text).content).toMatchObject({ name: 'U18 pre-season: 4-week block', weeks: 4, lighterWeeks: [4] });
  expect(read(text)).toEqual([
    'back squats: 3×(5 75%) rest 120 +2.5 percent “Sit between your heels”',
    'Side plank: 2×(30s) rest 120',
    'RDL: 3×(8 60kg) rest 120',
    'pullups: 8, 6 rest 120',
    '1: noSets',
    '21: noSets',
  ]);
});

test.each([
  ['Back squat\n\nBench press 3x5', '1: noSets'],
  ['Work up to a heavy triple\n\nBench press 3x5', '1: noSets'],
  ['Do this workout twice\n\nBench press 3x5', '1: noSets'],
  ['Squat 3x5\nPull-ups:\nBench press 3x5', '2: noSets'],
  ['Squat 3x5\nBench 3x5\nRest 90s', '3: unclearScope'],
  ['Push-up x10\nPlank 30s\n3 rounds', '3: unclearScope'],
  ['Push-up x10\nPlank 30s\nx3', '3: noName'],
  ['Squat 3x5\nBench 3x5\n@ 70%', '3: noName'],
  ['Monday: work up to a heavy triple\nBench 3x5', '1: noField'],
  ['3 rounds:\nSquat 2x5', '2: ambiguous'],
  ['Monday\nSquat 3x5\nThursday: same again', '3: emptyDay'],
  ['Weeks: 20\nSquat 3x5', '1: outOfRange'],
])('%j is not passed over', (text, flag) => expect(flagsOf(text)).toEqual([flag]));

test('a second week is flagged, and never merged into the first', () => {
  const text = 'Week 1\nDeadlift 3x5 @ 60kg\nWeek 2\nDeadlift 3x5 @ 65kg';
  expect(flagsOf(text)).toEqual(['3: laterWeek']);
  expect(outlineOf(text)).toEqual([
    ['Day 1', 'Deadlift'],
    ['Week 2', 'Deadlift'],
  ]);
});

test('a flagged line keeps what is certain, with itself as the cue', () => {
  const text = 'Back squat 3x5 @ 65-75%\nDeadlift 3x3\nWork up to a heavy triple';
  const { content, lines } = paste(text);
  expect(content.items[0]).toMatchObject({
    cue: 'Back squat 3x5 @ 65-75%',
    sets: Array(3).fill({ reps: 5, load: { kind: 'choice' } }),
  });
  expect(lines.map(isLeftOut)).toEqual([false, false, true]);
  expect(paste(replaceLines(text, lines[2]!, lines[2]!.asCue!)).content.items[1]?.cue).toBe(
    'Work up to a heavy triple',
  );
});

test('a name that the library lacks is new, once, until the coach matches it', () => {
  const text = 'squat 3x5 @ 60kg\nSquats 1x10\nBear crawl 3x10m';
  const { newExercises, lines } = paste(text);
  expect(newExercises).toMatchObject([
    { name: 'Squat', measure: 'weightReps' },
    { name: 'Bear crawl', measure: 'distance' },
  ]);
  expect(lines[0]?.entries[0]?.suggestion?.id).toBe('back-squat');

  const matched = paste(text, BUILT_IN_EXERCISES, new Map([['squat', builtInWithCue('back-squat')]]));
  expect(matched.content.items.map(({ exercise }) => exercise.name)).toEqual([
    'Back squat',
    'Back squat',
    'Bear crawl',
  ]);
});

test('what a plan has no room for is flagged', () => {
  expect(flagsOf('Squat 3x5\n'.repeat(41))).toEqual(['41: tooManyItems']);
  expect(flagsOf('Monday: Squat 3x5\n'.repeat(8))).toEqual(['8: tooManyDays']);
});

test.each(['Squat 3x5\n'.repeat(10_241), 'ü'.repeat(51_201), 'x'.repeat(50_000_000)].map((text) => ({ text })))(
  'more than 100 KB is one problem (%#)',
  ({ text }) => expect(read(text)).toEqual(['1: tooLarge']),
);

test('exactly 100 KB is read', () => {
  expect(readPlanText(`${'Squat 3x5'.padEnd(99)}\n`.repeat(1024)).items).toHaveLength(1024);
});
