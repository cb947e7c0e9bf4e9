import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  bestsSetBy,
  builtInExercise,
  joinHistories,
  metricPoints,
  notableResults,
  personalBests,
  recordsByExercise,
  suggestedMax,
  withVersions,
  type ExerciseHistory,
  type ExerciseInfo,
  type LoggedSet,
} from '@fifthset/domain';
import { finished, times } from './workouts';

const squat = builtInExercise('back-squat');

/** One workout a day, with the ids w0, w1 and so on. */
function historyOf(exercise: ExerciseInfo, ...workouts: Partial<LoggedSet>[][]): ExerciseHistory {
  const parts = workouts.flatMap(
    (sets, day) => finished(`w${day}`, addDays('2027-08-02', day), [exercise, sets]).histories,
  );
  return joinHistories(parts)[0] ?? { exercise, results: [] };
}

const bestValues = (history: ExerciseHistory) =>
  Object.fromEntries(personalBests(history).map(({ metric, value }) => [metric, value]));

test('case 2: a hold and a bodyweight exercise have bests in their own measure, and no 1RM', () => {
  const plank = historyOf(builtInExercise('plank'), [{ seconds: 45 }, { seconds: 45 }, { seconds: 120 }]);
  expect(bestValues(plank)).toEqual({ seconds: 120 });
  expect(bestValues(historyOf(builtInExercise('push-up'), [{ reps: 10 }]))).toEqual({ reps: 10 });
});

test('case 3: per-side work counts both sides', () => {
  const history = historyOf(builtInExercise('split-squat'), times(3, { weightKg: 20, reps: 8 }));
  expect(history.results).toMatchObject([{ sets: { length: 3 }, volumeKg: 960 }]);
});

test('case 4: an exercise that appears twice in a workout is one point', () => {
  const { histories } = finished(
    'w0',
    '2027-08-02',
    [squat, times(2, { weightKg: 80, reps: 3 })],
    [{ ...squat, id: 'row' }, [{ weightKg: 90, reps: 8 }]],
    [squat, times(4, { weightKg: 50, reps: 8 })],
  );
  expect(metricPoints(histories[0]!, 'volumeKg')).toMatchObject([{ value: 2080 }]);
  expect(metricPoints(histories[0]!, 'weightKg')).toMatchObject([{ value: 80 }]);
});

test('warm-ups and unticked sets count for nothing, and the best estimate need not be the heaviest set', () => {
  const history = historyOf(squat, [
    { weightKg: 150, reps: 5, warmUp: true },
    { weightKg: 140, reps: 5, done: false },
    { weightKg: 105, reps: 1 },
    { weightKg: 100, reps: 5 },
  ]);
  expect(bestValues(history)).toEqual({ weightKg: 105, oneRepMaxKg: 116.7, volumeKg: 605 });
});

test('the best sprint is the shortest, and the best sled weight still the heaviest', () => {
  const sprint = { ...builtInExercise('plank'), lowerIsBetter: true };
  const history = historyOf(
    sprint,
    [{ seconds: 3.4, weightKg: 20 }, { seconds: 3.21 }],
    [{ seconds: 3.3, weightKg: 10 }],
  );
  expect(bestValues(history)).toEqual({ seconds: 3.21, weightKg: 20 });
});

test('a new best beats an earlier workout: a first attempt and a tie are none', () => {
  const history = historyOf(builtInExercise('push-up'), [{ reps: 10 }], [{ reps: 12 }], [{ reps: 12 }]);
  expect(bestsSetBy('w0', [{ ...history, results: history.results.slice(0, 1) }])).toEqual([]);
  expect(bestsSetBy('w1', [history])).toMatchObject([{ metric: 'reps', value: 12, previous: { value: 10 } }]);
  expect(bestsSetBy('w2', [history])).toEqual([]);
});

test('a working max is only ever suggested upward, from short sets lifted since it was set', () => {
  const history = historyOf(
    squat,
    [{ weightKg: 110, reps: 1 }],
    [{ weightKg: 90, reps: 12 }],
    [{ weightKg: 75, reps: 5 }],
  );
  expect(suggestedMax(history)).toMatchObject({ kg: 110, date: '2027-08-02' });
  expect(suggestedMax(history, { kg: 110, date: '2027-08-01' })).toBeNull();
  expect(suggestedMax(history, { kg: 80, date: '2027-08-03' })).toMatchObject({ kg: 87.5 });
});

test('a device’s version of a workout counts once, and gives way to a later one from elsewhere', () => {
  const local = finished('w0', '2027-08-02', [squat, [{ weightKg: 160, reps: 5 }]]);
  expect(withVersions(local.histories, [local])).toEqual(local.histories);

  const { results } = historyOf(squat, [{ weightKg: 60, reps: 5 }]);
  const corrected = [{ exercise: squat, results: results.map((result) => ({ ...result, updatedAt: 2 })) }];
  expect(withVersions(corrected, [local])).toEqual(corrected);
});

test('the notable results give the same bests and last time as all of them, after any one deletion too', () => {
  const set = fc.record({
    weightKg: fc.integer({ min: 0, max: 8 }).map((step) => step * 20),
    reps: fc.integer({ min: 1, max: 14 }),
  });
  const workouts = fc.array(fc.array(set, { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });

  fc.assert(
    fc.property(workouts, fc.nat(40), (logged, deleted) => {
      const whole = historyOf(squat, ...logged);
      const notable = { exercise: squat, results: notableResults(whole) };
      const afterDeletion = (history: ExerciseHistory) => {
        const left = withVersions([history], [{ sessionId: `w${deleted}`, updatedAt: 2, histories: [] }]);
        return { bests: left.map(bestValues), last: recordsByExercise(left)[squat.id]?.last };
      };

      expect(notable.results.length).toBeLessThanOrEqual(15);
      expect(personalBests(notable)).toEqual(personalBests(whole));
      expect(suggestedMax(notable)).toEqual(suggestedMax(whole));
      expect(afterDeletion(notable)).toEqual(afterDeletion(whole));
    }),
    { seed: 5, numRuns: 200 },
  );
});
