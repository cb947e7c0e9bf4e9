import { expect, test } from 'vitest';
import {
  athleteLoad,
  dailyLoadOf,
  eventSource,
  plannedWorkloads,
  sessionWrite,
  weekTotals,
  withSessions,
  workloadWithout,
  type DailyLoad,
  type Participation,
  type SessionFacts,
} from '@fifthset/domain';
import { ago, TODAY } from './histories';

function version(updatedAt: number, facts?: Partial<SessionFacts>) {
  const base = { id: 'ida_1', athleteId: 'ida', kind: 'workout', name: 'Lift', startedAt: 0 } as const;
  const { record } = sessionWrite({ ...base, date: TODAY, rpe: 7, durationMin: 40, ...facts });
  return { id: record.id, updatedAt, record: { ...record, updatedAt, writeId: 'write' } };
}
const deletion = (updatedAt: number) => ({ id: 'ida_1', updatedAt, record: null });
const view = (days: DailyLoad[]) => athleteLoad(days, null, TODAY);
const counted = withSessions([], [version(2)]);

test('a session counts at once, and once only when the server has counted it too', () => {
  expect(view(counted)).toMatchObject({ days: { [TODAY]: 280 }, firstLoadOn: TODAY });
  expect(withSessions(counted, [version(2)])).toEqual(counted);
});

test('a correction moves the load, and a deletion removes it', () => {
  expect(view(withSessions(counted, [version(3, { date: ago(1), rpe: 6 })])).days).toEqual({
    [ago(1)]: 240,
    [TODAY]: 0,
  });
  expect(athleteLoad(withSessions(counted, [deletion(3)]), TODAY, TODAY)).toMatchObject({
    days: { [TODAY]: 0 },
    firstLoadOn: null,
  });
});

test('a version older than the server’s changes nothing', () => {
  expect(withSessions(counted, [version(1, { rpe: 2 })])).toEqual(counted);
});

test('a session that the server is still moving between two days counts once', () => {
  const halfMoved = [...counted, ...withSessions([], [version(3, { date: ago(1) })])];
  expect(Object.values(view(halfMoved).days).sort()).toEqual([0, 280]);
});

test('a workout replaces its event, which counts again when the workout goes', () => {
  const lift = {
    eventId: 'lift',
    title: 'Lift',
    rpe: null,
    plannedIntensity: 6,
    minutes: 90,
    load: 540,
  } as Participation;
  const linked = withSessions([dailyLoadOf('ida', ago(1), [eventSource(lift, [])])], [version(1, { eventId: 'lift' })]);

  expect(weekTotals(view(linked), 2).map(({ load }) => load)).toEqual([0, 280]);
  expect(workloadWithout(view(linked), 'ida_1').acute).toBe(540);
  expect(view(withSessions(linked, [deletion(2)])).days).toEqual({ [ago(1)]: 540, [TODAY]: 0 });
});

test('an assignment that an unsynced session has done is no longer planned', () => {
  const planned = [
    { id: 'monday', date: TODAY, load: 300 },
    { id: 'tuesday', date: ago(-1), load: 100 },
  ];
  const load = view(withSessions([], [version(1, { assignmentId: 'monday' })]));
  expect(plannedWorkloads(load, planned).map(({ acute }) => acute)).toEqual([280, 380]);
});
