import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Change } from '@fifthset/backend/src/server/area';
import type { Database } from '@fifthset/backend/src/server/database';
import { progress } from '@fifthset/backend/src/training/progress';
import { refreshStatistics } from '@fifthset/backend/src/training/progress/refreshStatistics';
import { builtInExercise, chunks, newOwnedId, recordsByExercise, type Day } from '@fifthset/domain';
import type { Person } from '../../emulator/localServer';
import { logSession, performed } from '../../emulator/sessions';
import { testServer } from '../testServer';

const server = testServer();
const { db } = server;
const context = { ...server.backend.services, now: Date.now() };
const squat = builtInExercise('back-squat');

const ownedBy = ({ id }: Person) => ({ where: [['athleteId', '==', id]] }) as const;
const follow = (change: Change<'sessions'>) => progress.reactions.sessions(change, context);

/** Writes sets of five at these weights, or with none deletes the workout. Returns what the trigger would be told. */
async function lift(athlete: Person, id: string, date: Day, weights: number[], exercise = squat) {
  const before = await db.get('sessions', id);
  const sets = performed([exercise, weights.map((weightKg) => ({ weightKg, reps: 5 }))]);
  if (weights.length > 0) await logSession(athlete, { id, date, rpe: 7, durationMin: 40, ...sets });
  else await athlete.save({ collection: 'sessions', deleteId: id });
  return { id, parentId: null, before, after: await db.get('sessions', id) };
}

async function squatBests(athlete: Person) {
  const record = recordsByExercise(await db.list('exerciseRecords', ownedBy(athlete)))[squat.id];
  return Object.fromEntries(record?.bests.map(({ metric, value }) => [metric, value]) ?? []);
}

async function storedWeights(sessionId: string) {
  return (await db.list('setLogs', { parentId: sessionId })).map(({ weightKg }) => weightKg);
}

/** Runs `meanwhile` between the trigger's first read and its writes. */
function stalled(athlete: Person, change: Change<'sessions'>, meanwhile: () => Promise<void>) {
  let interruption: Promise<void> | undefined;
  const slow: Database = {
    ...db,
    async snapshot(read) {
      const found = await db.snapshot(read);
      await (interruption ??= meanwhile());
      return found;
    },
  };
  return refreshStatistics(slow, athlete.id, change);
}

test('case 11: bests follow a correction and a deletion, and left-over sets are removed', async () => {
  const ida = await server.signUp('Ida');
  const [earlier, mistyped] = [newOwnedId(ida.id), newOwnedId(ida.id)];
  await follow(await lift(ida, earlier, '2025-11-03', [50]));
  await follow(await lift(ida, mistyped, '2026-08-03', [160, 50, 50]));
  expect(await squatBests(ida)).toMatchObject({ weightKg: 160 });

  await follow(await lift(ida, mistyped, '2026-08-03', [60]));
  expect(await squatBests(ida)).toEqual({ weightKg: 60, oneRepMaxKg: 70, volumeKg: 300 });
  expect(await storedWeights(mistyped)).toEqual([60]);

  await follow(await lift(ida, mistyped, '2026-08-03', []));
  expect(await squatBests(ida)).toMatchObject({ weightKg: 50 });
  expect(await storedWeights(mistyped)).toEqual([]);

  await follow(await lift(ida, earlier, '2025-11-03', []));
  expect(await squatBests(ida)).toEqual({});
});

test('a slow trigger neither overwrites a later correction nor removes its sets', async () => {
  const ida = await server.signUp('Ida');
  const id = newOwnedId(ida.id);
  await follow(await lift(ida, id, '2026-08-03', [160, 160, 160]));

  const shortened = await lift(ida, id, '2026-08-03', [150]);
  await stalled(ida, shortened, async () => follow(await lift(ida, id, '2026-08-03', [60, 70])));

  expect(await squatBests(ida)).toMatchObject({ weightKg: 70 });
  expect(await storedWeights(id)).toEqual([60, 70]);
});

test('a slow trigger does not bring a deleted workout back, and is not lost behind another workout', async () => {
  const ida = await server.signUp('Ida');
  const [deleted, slow, quick] = [newOwnedId(ida.id), newOwnedId(ida.id), newOwnedId(ida.id)];
  await stalled(ida, await lift(ida, deleted, '2026-08-03', [160]), async () =>
    follow(await lift(ida, deleted, '2026-08-03', [])),
  );
  await stalled(ida, await lift(ida, slow, '2026-08-04', [90]), async () =>
    follow(await lift(ida, quick, '2026-08-05', [80])),
  );

  expect(await squatBests(ida)).toMatchObject({ weightKg: 90 });
});

test('shuffled, repeated and simultaneous triggers leave each workout once, in its own year and exercise', async () => {
  const ida = await server.signUp('Ida');
  const edit = fc.record({
    id: fc.constantFrom(...Array.from({ length: 6 }, () => newOwnedId(ida.id))),
    date: fc.constantFrom('2024-12-31', '2025-01-01', '2025-06-01', '2026-03-01'),
    weights: fc.array(fc.integer({ min: 20, max: 200 }), { maxLength: 3 }),
    exercise: fc.constantFrom(squat, builtInExercise('split-squat')),
  });
  const edits = fc.sample(edit, { seed: 11, numRuns: 24 });
  const changes: Change<'sessions'>[] = [];
  for (const { id, date, weights, exercise } of edits) changes.push(await lift(ida, id, date, weights, exercise));

  const twice = [...changes, ...changes];
  const [shuffled = []] = fc.sample(fc.shuffledSubarray(twice, { minLength: twice.length }), { seed: 11, numRuns: 1 });
  for (const some of chunks(shuffled, 4))
    await Promise.all(some.map((change) => refreshStatistics(db, ida.id, change)));

  const final = [...new Map(edits.map((one) => [one.id, one])).values()];
  const expected = final
    .filter(({ weights }) => weights.length > 0)
    .map(({ id, date, weights, exercise }) => `${exercise.id} ${date.slice(0, 4)} ${id} ${date} ${weights}`);
  const stored = (await db.list('exerciseStats', ownedBy(ida))).flatMap(({ exerciseId, year, results }) =>
    results.map(
      ({ sessionId, date, sets }) => `${exerciseId} ${year} ${sessionId} ${date} ${sets.map((set) => set.weightKg)}`,
    ),
  );
  const squatWeights = final.flatMap(({ exercise, weights }) => (exercise === squat ? weights : []));

  expect(stored.sort()).toEqual(expected.sort());
  expect(await squatBests(ida)).toMatchObject({ weightKg: Math.max(...squatWeights) });
  for (const { id, weights } of final) expect(await storedWeights(id)).toEqual(weights);
});

test('three years of workouts that arrive at once make three documents and a small record', async () => {
  const ida = await server.signUp('Ida');
  const dates = [2024, 2025, 2026].flatMap((year) => [1, 2, 3, 4, 5, 6, 7, 8].map((month) => `${year}-0${month}-01`));
  const changes = await Promise.all(dates.map((date, index) => lift(ida, newOwnedId(ida.id), date, [50 + index])));
  await Promise.all(changes.map(follow));

  expect((await db.list('exerciseStats', ownedBy(ida))).map(({ results }) => results.length)).toEqual([8, 8, 8]);
  expect(await db.list('exerciseRecords', ownedBy(ida))).toMatchObject([
    { results: [{ date: '2026-07-01' }, { date: '2026-08-01' }] },
  ]);
});

test('erasing an athlete leaves nothing of hers, even after a late trigger, and spares everyone else', async () => {
  const [ida, mia] = [await server.signUp('Ida'), await server.signUp('Mia')];
  const logged = await lift(ida, newOwnedId(ida.id), '2026-08-03', [60]);
  await follow(logged);
  await follow(await lift(mia, newOwnedId(mia.id), '2026-08-03', [70]));

  await db.write((writer) => writer.delete('access', ida.id));
  await progress.erase(ida.id, context);
  await follow(logged);

  for (const name of ['sessions', 'exerciseStats', 'exerciseRecords'] as const) {
    expect(await db.list(name, ownedBy(ida))).toEqual([]);
  }
  expect(await storedWeights(logged.id)).toEqual([]);
  expect(await squatBests(mia)).toMatchObject({ weightKg: 70 });
});
