import { beforeEach, describe, expect, test } from 'vitest';
import { addDays, collections, localDay, type CollectionName } from '@fifthset/domain';
import { permissions } from './permissions';
import { parents, samples } from './samples';
import { openWorld } from './world';

const world = await openWorld();
beforeEach(() => world.store(parents));

/** Whether the owner may write her valid sample with these changes. */
async function accepts(name: CollectionName, changes: object) {
  const { path, fields } = permissions[name];
  await world.store({ [path]: name === 'users' ? fields : null });
  return world.canSet('owner', path, { ...fields, ...changes });
}

describe.each(Object.keys(samples) as (keyof typeof samples)[])('%s', (name) => {
  const { path, fields } = permissions[name];

  test('takes no role, entitlement, oversized value or value of another type', async () => {
    const junk = ['x'.repeat(4001), Array(300).fill(1), { nested: true }, -1, 1e15];
    const attempts = [
      ...[{ role: 'coach' }, { isPro: true }, { entitlements: ['pro'] }],
      ...Object.keys(fields).flatMap((field) => junk.map((value) => ({ [field]: value }))),
    ];

    await world.store({ [path]: name === 'users' ? fields : null });
    for (const changes of attempts) {
      expect(await world.canSet('owner', path, { ...fields, ...changes }), JSON.stringify(changes).slice(0, 60)).toBe(
        false,
      );
    }
    expect(await world.canSet('owner', path, fields)).toBe(true);
  });
});

// Rules can't import the schemas, so one table is run against both.
test.each<[CollectionName, string, unknown, unknown]>([
  ['setLogs', 'weightKg', 500, 500.5],
  ['setLogs', 'weightKg', 0, -0.5],
  ['setLogs', 'reps', 100, 101],
  ['setLogs', 'reps', 1, 0],
  ['setLogs', 'reps', 5, 5.5],
  ['setLogs', 'seconds', 14_400, 14_401],
  ['sessions', 'name', 'x'.repeat(80), 'x'.repeat(81)],
  ['sessions', 'name', 'x', ' \u00a0'],
  ['sessions', 'note', 'x'.repeat(1000), 'x'.repeat(1001)],
  ['sessions', 'date', '2024-02-29', '2025-02-29'],
  ['wellness', 'sleep', 10, 11],
  ['wellness', 'recovery', 1, 0],
  ['painEntries', 'intensity', 10, 11],
  ['painEntries', 'kind', 'sharp', 'burning'],
  ['exercises', 'stepKg', 0.25, 0],
  ['tabataTemplates', 'rounds', 50, 51],
  ['users', 'displayName', '🏐'.repeat(40), '🏐'.repeat(81)],
  ['users', 'timeZone', 'America/Port-au-Prince', 'Berlin time'],
])('%s.%s has the same limit in the rules and the schema (%#)', async (name, field, inside, outside) => {
  for (const [value, valid] of [
    [inside, true],
    [outside, false],
  ]) {
    expect(collections[name].schema.safeParse({ id: 'id', ...permissions[name].fields, [field]: value }).success).toBe(
      valid,
    );
    expect(await accepts(name, { [field]: value })).toBe(valid);
  }
});

const today = localDay(Date.now());

test.each<[string, CollectionName, object, object]>([
  ['load is RPE × minutes', 'sessions', { rpe: 6, load: 240 }, { rpe: 6, load: 280 }],
  ['an unfinished workout has no load', 'sessions', { status: 'abandoned', load: 0 }, { status: 'abandoned' }],
  ['nothing is dated in the future', 'sessions', { date: today }, { date: addDays(today, 3) }],
  ['a check-in is stored under its own day', 'wellness', { date: '2026-08-10' }, { date: '2026-08-11' }],
  ['a minor can change her name but not her birth date', 'users', { displayName: 'M' }, { birthDate: '1990-05-01' }],
  ['a photo is the sender’s own file', 'posts', { mediaKey: 'owner_photo' }, { mediaKey: 'coach_photo' }],
  ['a poll has at most six options', 'polls', { options: [...'abcdef'] }, { options: [...'abcdefg'] }],
  ['a poll has at least two options', 'polls', { options: [...'ab'] }, { options: ['a'] }],
  ['a vote is for an option of the poll', 'votes', { optionIdx: [0] }, { optionIdx: [2] }],
  ['a single-choice poll takes one option', 'votes', { optionIdx: [1] }, { optionIdx: [0, 1] }],
  [
    'a voice message lasts two minutes at most',
    'messages',
    { kind: 'voice', text: null, mediaKey: 'owner_voice', durationSec: 120 },
    { kind: 'voice', text: null, mediaKey: 'owner_voice', durationSec: 121 },
  ],
])('%s', async (_, name, right, wrong) => {
  expect([await accepts(name, right), await accepts(name, wrong)]).toEqual([true, false]);
});

test('a vote is taken until the poll closes', async () => {
  for (const [fromNow, open] of [
    [3_600_000, true],
    [-3_600_000, false],
  ] as const) {
    await world.store({ 'polls/coach_1': { ...parents['polls/coach_1'], closesAt: Date.now() + fromNow } });
    expect(await accepts('votes', {})).toBe(open);
  }
});
