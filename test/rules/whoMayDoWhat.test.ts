import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { collections } from '@fifthset/domain';
import { permissions, type Operation, type Permissions } from './permissions';
import { parents } from './samples';
import { ACTORS, isAllowed, openWorld, type Actor } from './world';

const world = await openWorld();

const requests: Record<Operation, (db: Firestore, target: Permissions) => Promise<unknown>> = {
  get: (db, { path }) => getDoc(doc(db, path)),
  list: (db, target) =>
    getDocs(
      query(
        collection(db, doc(db, target.path).parent.path),
        ...(target.where ?? []).map((filter) => where(...filter)),
      ),
    ),
  create: (db, { path, fields }) => setDoc(doc(db, path), fields),
  update: (db, { path, fields, edit }) => updateDoc(doc(db, path), edit ?? fields),
  delete: (db, { path }) => deleteDoc(doc(db, path)),
};

/** Every actor sends the very same request, so a refusal can only be due to who is asking. */
async function whoCan(operation: Operation, target: Permissions) {
  const reset = () => world.store({ ...parents, [target.path]: operation === 'create' ? null : target.fields });
  const allowed: Actor[] = [];

  await reset();
  for (const actor of ACTORS) {
    if (!(await isAllowed(requests[operation](world.as[actor], target)))) continue;
    allowed.push(actor);
    if (operation !== 'get' && operation !== 'list') await reset();
  }
  return allowed;
}

test('the table covers every collection', () => {
  expect(Object.keys(permissions).sort()).toEqual(Object.keys(collections).sort());
});

test.each(Object.entries(permissions))('%s: get, list, create, update and delete as each actor', async (_, target) => {
  await world.resetAccess();
  for (const operation of Object.keys(requests) as Operation[]) {
    expect.soft(await whoCan(operation, target), operation).toEqual(target[operation] ?? []);
  }
});
