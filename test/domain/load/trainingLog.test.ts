import { expect, test } from 'vitest';
import { readRatios, readTrainingLog, toReplay } from '@fifthset/dev/replay/trainingLog';

const TRAININGS = [
  { athlete: 'Ida Berg', date: '2021-06-02', rpe: 5, minutes: 120 },
  { athlete: 'Zoë', date: '2021-06-30', rpe: 7, minutes: 90 },
];
const log = (...rows: string[]) => ['athlete,date,rpe,minutes', ...rows].join('\n');

test.each([
  ['clean', log('Ida Berg,2021-06-02,5,120', 'Zoë,2021-06-30,7,90')],
  [
    'from a German spreadsheet',
    'Log, June;;;\r\n;;;\r\nAthlete;Date;RPE;Minutes\r\nIda Berg;02.06.21;5,0;120\r\nZoë;30.6.2021;7;90\r\n',
  ],
  [
    'with other columns and tabs',
    'Duration (min)\tNote\tSession RPE\tDate\tPlayer\n120 min\t"a\tb"\t5\t2 Jun 2021\t Ida  Berg \n\n90\t\t7\tJune 30, 2021\tZoe\u0308',
  ],
  ['month first, with times', log('Ida Berg,6/2/21 6:00 PM,5,120', 'Zoë,6/30/2021 18:00,7,90')],
  ['day first', log('Ida Berg,02/06/21,5,120', 'Zoë,30/06/21,7,90')],
])('a log reads the same %s', (_, text) => {
  expect(readTrainingLog(text)).toEqual({ trainings: TRAININGS, refused: [] });
});

test.each([
  [log('Ida,02/06/2021,5,120'), 'Line 2: "02/06/2021" could be 2021-06-02 or 2021-02-06'],
  [log('Ida,2021-02-30,5,120'), 'Line 2: "2021-02-30" is not a date'],
  [log('Ida,2021-06-02,5,5,120'), 'Line 2 has more cells'],
  [log(',2021-06-02,5,120'), 'Line 2 names no athlete'],
  ['athlete,date,rpe,planned rpe,minutes', '"rpe" and "planned rpe"'],
  ['athlete,date,load', 'No line has the headings athlete, date, rpe, minutes'],
])('an unclear log is stopped with its cause: %j', (text, cause) => {
  expect(() => readTrainingLog(text)).toThrow(cause);
});

test('the order of day and month can be given', () => {
  expect(readTrainingLog(log('Ida Berg,02/06/2021,5,120'), 'dmy').trainings).toEqual([TRAININGS[0]]);
});

test('a ratio may have a decimal comma', () => {
  expect(readRatios('athlete;date;acwr\nIda;2021-06-30;1,050')).toEqual([
    { athlete: 'Ida', date: '2021-06-30', ratio: 1.05 },
  ]);
});

test('a replay holds the first training that counts and the last 35 days', () => {
  const days = ['2021-07-01', '2021-06-30', '2021-06-30', '2021-05-27', '2021-05-26', '2021-02-01'];
  const { trainings, refused } = readTrainingLog(log('Ida,2021-01-01,0,60', ...days.map((day) => `Ida,${day},5,60`)));

  expect(refused).toEqual(['Line 2: RPE "0" is not a whole number from 1 to 10.']);
  expect(
    toReplay(trainings, '2021-06-30')
      .get('Ida')
      ?.map(({ date }) => date),
  ).toEqual(['2021-02-01', '2021-05-27', '2021-06-30', '2021-06-30']);
});
