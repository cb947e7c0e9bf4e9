import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readPlanText } from '@fifthset/domain/text';
import { outlineOf, paste } from './plans';
import { read } from './shorthand';

const CLEAN =
  'Back squat 3x5 @ 62.5kg\nPull-up 3x6-8\nPlank 3x30s\n90/90 hip switch 2x8 each side\nFront squat 5x5 @ 75%';
const CELLS = [
  ['Exercise', 'Sets', 'Reps', 'Weight'],
  ['Back squat', '3', '5', '62,5'],
  ['Pull-up', '3', '6-8', ''],
  ['', '', '', ''],
  ['Plank', '3', '30s', '-'],
  ['90/90 hip switch', '2', '8/side', ''],
  ['Front squat', '5', '5', '75%'],
];

test.each(['\t', ';', ','])('cells parted by %j give the same plan as the clean text', (delimiter) => {
  for (const order of [
    [0, 1, 2, 3],
    [3, 2, 0, 1],
  ]) {
    const rows = CELLS.map((row, index) =>
      order.map((column) => (index === 0 ? row[column]?.toUpperCase() : row[column])),
    );
    const text = Papa.unparse([['Harbour U18, autumn 2027', '', '', ''], ['', '', '', ''], ...rows], { delimiter });
    expect(read(text)).toEqual(read(CLEAN));
    expect(paste(text).content.name).toBe('Harbour U18, autumn 2027');
  }
});

test('so do a Markdown table and columns with only spaces between them', () => {
  expect(read(CELLS.map((row) => row.join(' ')).join('\n'))).toEqual(read(CLEAN));
  const [header, ...rows] = CELLS.map((row) => `| ${row.join(' | ')} |`);
  expect(read([header, '|:--|--:|--:|--:|', ...rows].join('\n'))).toEqual(read(CLEAN));
  expect(read(CELLS.map((row) => row.map((cell) => cell.padEnd(20)).join('')).join('\n'))).toEqual(read(CLEAN));
});

test.each([
  ['Exercise;Sets;Reps;Weight (lbs);Rest (min)\nBench;3;8;135;1,5', 'Bench: 3×(8 61.23kg) rest 90'],
  ['Lift;Sets;Reps;% 1RM\nSquat;5;5;0,75', 'Squat: 5×(5 75%)'],
  ['Lift;Sets;Reps;Load %\nSquat;5;5;75', 'Squat: 5×(5 75%)'],
  ['exercise,sets,reps,weight_kg\nCurl,12.0,3.0,8.0', 'Curl: 12×(3 8kg)'],
  ['Exercise;Sets x Reps;kg\nSquat;3x5;60/70/80', 'Squat: 5 60kg, 5 70kg, 5 80kg'],
  ['Exercise;Sets;Time (s)\nPlank;3;45', 'Plank: 3×(45s)'],
  ['Exercise;Sets;Reps (per side);Weight\nPress;3;8;20', 'Press: 3×(8 20kg) per side'],
  ['Exercise;Sets;Reps;Weight;Notes\nPress;3;8;20;each side', 'Press: 3×(8 20kg) per side'],
  ['Exercise;Sets;Reps;Weight\nDip;3;8;BW+10', 'Dip: 3×(8 10kg)'],
  ['Exercise;Sets;Reps;Weight\nDip;3;8;+10', 'Dip: 3×(8 10kg)'],
  ['Exercise;Sets;Reps;Weight\nDB press;3;8;2x20', 'DB press: 3×(8 40kg)'],
  ['Exercise;Sets;Reps;Weight\nSquat;2;5;62,50', 'Squat: 2×(5 62.5kg)'],
  ['Exercise;Set 1;Set 2\nSquat;60x10;70x8', 'Squat: 10 60kg, 8 70kg'],
  ['Exercise;Sets;Reps;Weight\nSquat;1;3;90\n;2;5;70', 'Squat: 3 90kg, 5 70kg, 5 70kg'],
  ['Exercise;Sets;Reps;RPE\nSquat;3;5;', 'Squat: 3×(5)'],

  ['Exercise;Sets;Reps;RPE\nSquat;3;5;8', '2: noField'],
  ['Exercise;Sets;Reps;1RM\nSquat;3;5;120', '2: noField'],
  ['Exercise;Sets;Reps;Sets;Reps\nSquat;3;5;4;4', '2: noField'],
  ['Exercise;Sets;Reps;Intensity\nSquat;3;5;75', '2: noUnit'],
  ['Exercise;Sets;Reps\nSquat;3;-5', '2: outOfRange'],
  ['Exercise;Sets;Time\nBike;3;2', '2: noUnit'],
  ['Exercise;Sets;Reps;Weight\nSquat;3;5;0.75', '2: noUnit'],
  ['Exercise;Sets;Reps;Weight\nSquat;3;;60', '2: noAmount'],
  ['Exercise;Sets;Reps;Weight\nSquat;;5;60', '2: noSets'],
  ['Exercise,Sets,Reps,Weight\nSquat,3,5,42,5', '2: cellCount'],
  ['Exercise,Sets,Reps,Weight,Notes\nSquat,3,5,42,5', '2: cellCount'],
])('%j', (text, expected) => expect(read(text)).toEqual([expected]));

test.each(['6-Aug', 'Jun 8', '08. Jun', '6/8/2027', '8/10/27', '08.06.2027', '2027-06-08', '46181'])(
  'a range that became the date %s is flagged',
  (cell) => expect(read(`Exercise\tSets\tReps\nPull-up\t3\t${cell}`)).toEqual(['2: date']),
);

test('a note over several lines is one cue, and later lines keep their numbers', () => {
  const { items } = readPlanText(
    'Exercise\tSets\tReps\tNotes\nSquat\t3\t5\t"Slow down,\n""fast"" up"\nPlank\t3\t30s\t',
  );
  expect(items).toMatchObject([{ line: 2, cue: 'Slow down, "fast" up' }, { line: 4 }]);
});

test.each([
  'Day\t#\tExercise\tSets\tReps\nMonday\tA1\tBox jump\t4\t3\n\tA2\tDeadlift\t4\t3\nFriday\t1\tPush-up\t3\t10',
  'Monday,,\nExercise,Sets,Reps\nA1 Box jump,4,3\nA2 Deadlift,4,3\n,,\nFriday,,\nExercise,Reps,Sets\nPush-up,10,3',
])('days and supersets come from columns or from rows: %j', (text) => {
  expect(outlineOf(text)).toEqual([
    ['Monday', 'A1 Box jump', 'A2 Deadlift'],
    ['Friday', 'Push-up'],
  ]);
});
