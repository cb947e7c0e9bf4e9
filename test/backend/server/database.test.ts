import { expect, test } from 'vitest';
import { testServer } from '../testServer';

const counters = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `user${index}`, tries: [index] }));

test('a value derived from an older snapshot never replaces a newer one', async () => {
  const { db } = testServer();
  const snapshots = [];
  for (const version of [1, 2, 3, 4, 5]) {
    await db.write((writer) => writer.set('rateLimits', 'source', { tries: [version] }));
    snapshots.unshift(await db.snapshot((read) => read.require('rateLimits', 'source')));
  }

  await Promise.all(
    snapshots.map(({ value, readAt }) => db.publish('rateLimits', 'copy', { readAt, fields: () => value })),
  );
  expect(await db.get('rateLimits', 'copy')).toEqual({ id: 'copy', tries: [5] });
});

test('publishEach goes past its first batch, and passes over a document with a newer value', async () => {
  const { db } = testServer();
  const ids = counters(450).map(({ id }) => id);
  const older = await db.snapshot((read) => read.get('rateLimits', 'source'));
  await db.write((writer) => writer.set('rateLimits', 'source', { tries: [2] }));
  const newer = await db.snapshot((read) => read.require('rateLimits', 'source'));

  await db.publish('rateLimits', 'user7', { readAt: newer.readAt, fields: () => newer.value });
  await db.publishEach('rateLimits', ids, { readAt: older.readAt, fields: () => ({ tries: [1] }) });

  const stored = await db.getAll('rateLimits', ids);
  expect(stored).toEqual(ids.map((id) => ({ id, tries: [id === 'user7' ? 2 : 1] })));
});

test('racing createMissing calls create each record once and leave existing ones alone', async () => {
  const { db } = testServer();
  await db.write((writer) => writer.set('rateLimits', 'user7', { tries: [] }));

  await Promise.all([db.createMissing('rateLimits', counters(450)), db.createMissing('rateLimits', counters(450))]);
  expect(await db.list('rateLimits', {})).toHaveLength(450);
  expect(await db.get('rateLimits', 'user7')).toMatchObject({ tries: [] });
});

test('deleteAll goes past its first page', async () => {
  const { db } = testServer();
  await db.createMissing('rateLimits', counters(450));

  await db.deleteAll('rateLimits', {});
  expect(await db.list('rateLimits', {})).toEqual([]);
});
