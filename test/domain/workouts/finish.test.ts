import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  answeredEventId,
  compareWithTargets,
  HOUR_MS,
  isSameSource,
  logFromSession,
  logToRepeat,
  MINUTE_MS,
  openWorkout,
  proposeDuration,
  removeLogRow,
  tickRemaining,
  typeSetValue,
  type SetTarget,
  type TeamEvent,
} from '@fifthset/domain';
import { finish, hold, kg, MONDAY_18, nth, squats, start, tickCurrent, ticks, times, weights } from './logs';

afterEach(() => vi.unstubAllEnvs());

const minute = (count: number) => MONDAY_18 + count * MINUTE_MS;
const bodyweight = (reps: number): SetTarget => ({ reps, load: { kind: 'bodyweight' } });

describe('totals', () => {
  test('case 2: planks and push-ups save without a weight', () => {
    const log = start([
      ['plank', [hold(45), hold(45), hold(120)]],
      ['push-up', [bodyweight(10)]],
    ]);
    const { record, sets } = finish(tickRemaining(log));

    expect(sets).toMatchObject([{ seconds: 45 }, { seconds: 45 }, { seconds: 120 }, { reps: 10 }]);
    expect(sets.filter((set) => 'weightKg' in set)).toEqual([]);
    expect(record.totals).toEqual({ setsDone: 4, setsPlanned: 4, volumeKg: 0, jumps: 0 });
  });

  test('case 3: split squat 3 × 8 per side at 20 kg is 3 sets and 960 kg', () => {
    const log = tickRemaining(start([['split-squat', times(3, kg(8, 20))]]));
    expect(finish(log).record.totals).toMatchObject({ setsDone: 3, volumeKg: 960 });
  });

  test('case 4: with squat twice in a workout, a tick marks one row and both count as one exercise', () => {
    const log = start([
      ['back-squat', times(2, kg(3, 80))],
      ['inverted-row', [bodyweight(10)]],
      ['back-squat', times(4, kg(8, 50))],
    ]);

    expect(ticks(tickCurrent(log))).toEqual([true, false, false, false, false, false, false]);
    expect(finish(tickRemaining(log)).record).toMatchObject({
      exerciseIds: ['back-squat', 'inverted-row'],
      totals: { volumeKg: 2080 },
    });
  });

  test('only ticked sets count, and jumps are never added to load', () => {
    const log = tickCurrent(tickCurrent(start([['box-jump', times(4, bodyweight(3))]])));
    expect(finish(log).record).toMatchObject({ load: 280, totals: { setsDone: 2, setsPlanned: 4, jumps: 6 } });
  });
});

describe('time', () => {
  const source = { name: 'Lower', assignmentId: null, planId: null };
  const lastTickAt40 = tickCurrent(squats(), minute(40));

  test('case 9: finished the next morning, it proposes 40 minutes and counts 280 on Monday', () => {
    vi.stubEnv('TZ', 'UTC');
    const workout = openWorkout('ida', source, MONDAY_18);
    const { durationMin, endedAtTick } = proposeDuration(MONDAY_18, lastTickAt40, MONDAY_18 + 14 * HOUR_MS);

    expect(endedAtTick).toBe(minute(40));
    expect(finish(lastTickAt40, { ...workout, durationMin }).record).toMatchObject({
      date: '2027-08-09',
      endedAt: minute(40),
      load: 280,
    });
  });

  test.each([
    ['up to now while the last tick is 30 minutes old', lastTickAt40, 70, 70],
    ['up to the last tick once it is older', lastTickAt40, 71, 40],
    ['at least a minute, even if the clock was set back', squats(), -60, 1],
    ['at most 12 hours', squats(), 2000, 720],
  ])('it proposes %s', (_, log, finishedAfter, expected) => {
    expect(proposeDuration(MONDAY_18, log, minute(finishedAfter)).durationMin).toBe(expected);
  });

  test.each([
    ['Europe/Berlin', '2027-08-10T00:30:00+02:00', '2027-08-10'],
    ['America/Los_Angeles', '2027-08-09T23:40:00-07:00', '2027-08-09'],
  ])('case 12: in %s, 40 minutes from %s count on %s, in whichever zone they are saved', (zone, started, date) => {
    vi.stubEnv('TZ', zone);
    const workout = openWorkout('ida', source, Date.parse(started));
    vi.stubEnv('TZ', 'Asia/Tokyo');

    expect(finish(squats(), workout).record).toMatchObject({ date, load: 280 });
  });
});

test('case 8: an assignment is the same workout even after the coach has renamed it', () => {
  const open = { name: 'Lower', assignmentId: 'week1', planId: 'plan' };

  expect(isSameSource(open, { ...open, name: 'Legs' })).toBe(true);
  expect(isSameSource(open, { ...open, assignmentId: 'week2' })).toBe(false);
  expect(isSameSource(open, { ...open, assignmentId: null })).toBe(false);
});

test('case 11: a correction keeps the workout’s id, day and targets, and replaces its weight and load', () => {
  const log = start([['back-squat', [kg(5, 60)]]]);
  const first = finish(tickCurrent(typeSetValue(log, nth(log, 0), 'weightKg', '160')));
  const reopened = logFromSession(first.record.items, first.sets);
  const corrected = finish(typeSetValue(reopened, nth(reopened, 0), 'weightKg', '60'), { ...first.record, rpe: 6 });

  expect(corrected.sets).toEqual([{ ...first.sets[0], weightKg: 60 }]);
  expect(corrected.record).toEqual({
    ...first.record,
    rpe: 6,
    load: 240,
    totals: { ...first.record.totals, volumeKg: 300 },
  });
});

test('a repeat offers what was done, unticked', () => {
  const log = squats();
  const { record, sets } = finish(tickCurrent(tickCurrent(typeSetValue(log, nth(log, 0), 'weightKg', '65'))));
  const repeat = logToRepeat(record.items, sets);

  expect(weights(repeat)).toEqual(['65', '65']);
  expect(ticks(repeat)).toEqual([false, false]);
});

test('each set is compared with its own target, also after one before it was removed', () => {
  let log = start([['back-squat', [kg(5, 40), ...times(3, { ...kg(6, 60), repsMax: 8 })]]]);
  log = removeLogRow(log, nth(log, 0));
  for (const [position, reps] of ['8', '9', '5'].entries()) log = typeSetValue(log, nth(log, position), 'reps', reps);
  const { record, sets } = finish(tickRemaining(log));

  expect(compareWithTargets(record.items[0]!, sets)).toMatchObject([
    { outcome: 'done' },
    { outcome: 'above' },
    { outcome: 'below' },
    { outcome: 'notDone', target: kg(5, 40) },
  ]);
});

describe('an event from 18:30', () => {
  const lift = { id: 'lift', start: minute(30), durationMin: 60, cancelled: false } as TeamEvent;

  test.each([
    ['must be asked about when the workout overlaps it', [lift], 40, undefined, undefined],
    ['is linked on a yes', [lift], 40, 'lift', 'lift'],
    ['is not linked on a no', [lift], 40, null, null],
    ['is not asked about when the workout ends as it begins', [lift], 30, undefined, null],
    ['is let go when the workout is shortened after a yes', [lift], 20, 'lift', null],
    ['is not asked about when cancelled', [{ ...lift, cancelled: true }], 40, undefined, null],
    ['stays linked while it can not be read', [], 40, 'lift', 'lift'],
  ])('%s', (_, events, durationMin, eventId, expected) => {
    expect(answeredEventId(events, MONDAY_18, { durationMin, eventId })).toBe(expected);
  });
});
