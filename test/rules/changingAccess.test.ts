import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS, seesHealthOf, type Access } from '@fifthset/domain';
import { permissions } from './permissions';
import { parents, samples, stamp } from './samples';
import { ACCESS, isAllowed, openWorld, type Actor } from './world';

const world = await openWorld();
beforeEach(world.resetAccess);

const HEALTH_DATA = (
  [
    'sessions',
    'setLogs',
    'wellness',
    'painEntries',
    'dailyLoad',
    'loadSummaries',
    'participations',
    'skips',
    'workingMaxes',
    'exerciseStats',
    'exerciseRecords',
  ] as const
).map((name) => permissions[name]);
const anHourAgo = Date.now() - HOUR_MS;

test.each<[string, Actor, Partial<Access>, boolean]>([
  ['a coach', 'coach', {}, true],
  ['a removed coach', 'coach', { coachIds: [] }, false],
  ['the coach of her second team', 'otherCoach', { coachIds: ['coach', 'otherCoach'] }, true],
  ['a club admin who does not coach her', 'clubAdmin', {}, false],
  ['a teammate', 'teammate', {}, false],
  ['a guardian before sharing', 'guardian', {}, false],
  ['a guardian after sharing', 'guardian', { healthGuardianIds: ['guardian'] }, true],
  ['a guardian after the 18th birthday', 'guardian', { healthGuardianIds: ['guardian'], adultAt: anHourAgo }, false],
])('rules and domain agree on whether %s sees health data', async (_, viewer, change, sees) => {
  const athlete = { ...ACCESS.owner, ...change };
  await world.store({
    'access/owner': athlete,
    ...Object.fromEntries(HEALTH_DATA.map(({ path, fields }) => [path, fields])),
  });

  expect(seesHealthOf(viewer, athlete, Date.now())).toBe(sees);
  const db = world.connect(viewer);
  for (const { path } of HEALTH_DATA) expect(await isAllowed(getDoc(doc(db, path))), path).toBe(sees);
});

test('a guardian reads messages until the 18th birthday', async () => {
  const { path, fields } = permissions.messages;
  await world.store({ ...parents, [path]: fields });
  expect(await world.canGet('guardian', path)).toBe(true);

  await world.store({
    'access/owner': { ...ACCESS.owner, adultAt: anHourAgo },
  });
  expect(await world.canGet('guardian', path)).toBe(false);
});

test('a frozen conversation takes no message', async () => {
  for (const frozen of [true, false]) {
    await world.store({ 'conversations/chat': { ...parents['conversations/chat'], frozen } });
    expect(await world.canSet('owner', 'conversations/chat/messages/new', samples.messages)).toBe(!frozen);
  }
});

test('a removed member and her guardian lose the team chat before any trigger has run', async () => {
  const readers = () =>
    Promise.all(
      (['owner', 'guardian'] as const).map((actor) => world.canGet(actor, 'conversations/team/messages/any')),
    );
  await world.store(parents);
  expect(await readers()).toEqual([true, true]);

  await world.store({ 'access/owner': { ...ACCESS.owner, teamIds: [] } });
  expect(await readers()).toEqual([false, false]);
});

test('a coach can’t write to a minor from the moment that her last guardian has gone', async () => {
  const send = (id: string) =>
    world.canSet('coach', `conversations/chat/messages/${id}`, { ...samples.messages, senderId: 'coach' });
  await world.store(parents);
  expect(await send('guarded')).toBe(true);

  await world.store({ 'access/owner': { ...ACCESS.owner, guardianIds: [] } });
  expect(await send('alone')).toBe(false);
});

test('only a verified address finds its guardian invite', async () => {
  await world.store({
    'guardianLinks/link': { ...permissions.guardianLinks.fields, guardianId: null, status: 'invited' },
  });
  const filters = [where('guardianEmail', '==', 'guardian@example.com'), where('status', '==', 'invited')];

  for (const verified of [false, true]) {
    const db = world.connect('guardian', { email_verified: verified });
    expect(await isAllowed(getDocs(query(collection(db, 'guardianLinks'), ...filters)))).toBe(verified);
  }
});

test('a pending membership is seen by the coach and the guardian, and not by the team', async () => {
  const { path, fields } = permissions.memberships;
  await world.store({ [path]: { ...fields, status: 'pending_guardian' } });

  const seen = await Promise.all(
    (['coach', 'guardian', 'teammate'] as const).map((actor) => world.canGet(actor, path)),
  );
  expect(seen).toEqual([true, true, false]);
});

test('an account that is being deleted can store nothing more', async () => {
  expect(await world.canSet('owner', 'sessions/owner_before', samples.sessions)).toBe(true);
  await world.store({ 'access/owner': null });
  expect(await world.canSet('owner', 'sessions/owner_after', samples.sessions)).toBe(false);
});

test('a record’s id and its owner field must both be the writer’s', async () => {
  const hers = { ...samples.sessions, athleteId: 'teammate' };

  expect(await world.canSet('teammate', 'sessions/owner_2', hers)).toBe(false);
  expect(await world.canSet('teammate', 'sessions/teammate_2', samples.sessions)).toBe(false);
  expect(await world.canSet('teammate', 'sessions/teammate_2', hers)).toBe(true);
});

test('only a later stamp replaces a record or its tombstone, and none from the future', async () => {
  const write = (fields: object) => world.canSet('owner', 'sessions/owner_3', fields);

  expect(await write({ athleteId: 'owner', deleted: true, ...stamp(2000) })).toBe(true);
  expect(await write({ ...samples.sessions, ...stamp(2000) })).toBe(false);
  expect(await write({ ...samples.sessions, ...stamp(Date.now() + HOUR_MS) })).toBe(false);
  expect(await write({ ...samples.sessions, ...stamp(2001) })).toBe(true);
});
