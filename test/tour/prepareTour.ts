import { writeFile } from 'node:fs/promises';
import { getFirestore } from 'firebase-admin/firestore';
import { recordOf } from '@fifthset/backend/src/server/reader';
import type { DemoClub } from '@fifthset/dev/demo/club';
import { seedDemoClub } from '@fifthset/dev/demo/seed';
import { collections, runQuery, type CollectionName, type Query } from '@fifthset/domain';
import { storageMidWorkout } from '../emulator/deviceStorage';
import { withoutTriggers } from '../emulator/emulators';
import { openLocalServer } from '../emulator/localServer';
import { TEST_SITE } from '../emulator/testSite';
import { TOUR_FILE, type Tour } from './tour';

async function idsOf({ server, people, firstTeam, today }: DemoClub) {
  const first = async <Name extends CollectionName>(name: Name, where: Query<Name>['where'] = [], by = 'id') =>
    runQuery(await server.db.list(name, {}), { where, orderBy: [by, 'asc'] })[0].id;
  const hers = ['athleteId', '==', people.ana.id] as const;
  const ours = ['teamIds', 'array-contains', firstTeam.id] as const;

  return {
    ...Object.fromEntries(Object.entries(people).map(([key, { id }]) => [key, id])),
    team: firstTeam.id,
    athlete: people.freya.id,
    club: await first('clubs'),
    post: await first('posts'),
    plan: await first('plans', [['ownerId', '==', people.marta.id]]),
    session: await first('sessions', [hers, ['kind', '==', 'workout']], 'date'),
    openAssignment: await first('assignments', [hers, ['dueDate', '==', today]]),
    doneAssignment: await first('assignments', [hers, ['status', '==', 'done']], 'dueDate'),
    pastEvent: await first('events', [ours, ['date', '<', today]], 'date'),
    nextEvent: await first('events', [ours, ['date', '>', today]], 'date'),
  };
}

async function storageOf({ server, people }: DemoClub, assignmentId: string) {
  const { workout } = await server.db.require('assignments', assignmentId);
  const [tabata] = await server.db.list('tabataTemplates', {});
  return storageMidWorkout(people.noor.id, workout, tabata);
}

async function documentsOf({ server }: DemoClub) {
  const firestore = getFirestore(server.backend.services.auth.app);
  const found = (Object.keys(collections) as CollectionName[]).map(async (name) =>
    (await firestore.collectionGroup(name).get()).docs.map((snapshot) => [snapshot.ref.path, recordOf(name, snapshot)]),
  );
  return Object.fromEntries((await Promise.all(found)).flat());
}

export async function prepareTour() {
  const club = await withoutTriggers(TEST_SITE, () => seedDemoClub(openLocalServer(TEST_SITE), 'UTC'));
  const ids = await idsOf(club);
  const tour: Tour = {
    ids,
    storage: await storageOf(club, ids.openAssignment),
    documents: await documentsOf(club),
  };
  await writeFile(TOUR_FILE, JSON.stringify(tour));
}
