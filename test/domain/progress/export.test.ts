import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { builtInExercise, dailyLoadOf, dayRange, sessionSource } from '@fifthset/domain';
import { CSV_DIALECTS, loadRows, setRows, writeCsv } from '@fifthset/domain/text';
import { finished } from './workouts';

test.each(CSV_DIALECTS)('with %s separators, text stays text and stays in its cell', (dialect) => {
  const formulas = ['=1+1', '+49 30', '-5', '@home', '=1+1\nsecond line'];
  const plain = ['Kniebeuge, „schwer“; 5"', 'two\nlines'];
  const csv = writeCsv([[...formulas, ...plain]], dialect);

  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(Papa.parse(csv, { delimiter: dialect === 'comma' ? ',' : ';' }).data).toEqual([
    [...formulas.map((text) => `'${text}`), ...plain],
  ]);
});

test('numbers take the decimal sign of the dialect, and absent values leave a cell empty', () => {
  const rows = [[62.5, 2080, null, undefined, 0]];
  expect(writeCsv(rows, 'comma')).toBe('\uFEFF62.5,2080,,,0');
  expect(writeCsv(rows, 'semicolon')).toBe('\uFEFF62,5;2080;;;0');
});

test('ticked sets are exported, with volume and 1RM only where the app counts them', () => {
  const { session, sets } = finished(
    'w0',
    '2027-08-02',
    [
      builtInExercise('back-squat'),
      [
        { weightKg: 40, reps: 8, warmUp: true },
        { weightKg: 90, reps: 5, done: false },
        { weightKg: 100, reps: 5 },
      ],
    ],
    [builtInExercise('push-up'), [{ weightKg: 10, reps: 10 }]],
  );
  expect(setRows(session, sets)).toMatchObject([
    { exercise: 'Back squat', set: 1, warmUp: true, volumeKg: null, oneRepMaxKg: null },
    { exercise: 'Back squat', set: 2, weightKg: 100, volumeKg: 500, oneRepMaxKg: 116.7, date: '2027-08-02', rpe: 7 },
    { exercise: 'Push-up', set: 1, volumeKg: 100, oneRepMaxKg: null },
  ]);
});

const trained = (date: string) => dailyLoadOf('ida', date, [sessionSource(finished(date, date).session)!]);

test('daily load starts at the first load and lists rest days', () => {
  expect(loadRows([trained('2027-08-02')], '2027-08-02', '1970-01-01', '2027-08-03')).toMatchObject([
    { date: '2027-08-02', load: 280, workouts: 280, events: 0, acute: 280, ratio: null },
    { date: '2027-08-03', load: 0, acute: 280, chronic: 70 },
  ]);
  expect(loadRows([], null, '1970-01-01', '2027-08-03')).toEqual([]);
});

test('the ratio on a period’s first day counts the weeks before it', () => {
  const days = dayRange('2027-07-01', '2027-08-02').map(trained);
  expect(loadRows(days, '2026-01-01', '2027-08-02', '2027-08-02')).toMatchObject([
    { acute: 1960, chronic: 1960, ratio: 1 },
  ]);
});
