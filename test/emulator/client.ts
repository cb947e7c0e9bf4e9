import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { randomId, type Call, type Credentials } from '@fifthset/domain';
import { createCall } from '@fifthset/frontend/src/services/calls';
import { createDatabase } from '@fifthset/frontend/src/services/database';
import type { Documents } from '@fifthset/frontend/src/services/documents';
import { createSync, type Sync } from '@fifthset/frontend/src/services/sync/createSync';
import type { Remote } from '@fifthset/frontend/src/services/sync/remote';
import { openOutbox } from '@fifthset/frontend/src/store/outbox';
import type { Outbox } from '@fifthset/frontend/src/types/outbox';
import { connectToSite, firestoreAt } from './connectToSite';
import { memoryStorage } from './memoryStorage';
import { PROJECT, type Site } from './site';

export interface Client {
  userId: string;
  call: Call;
  documents: Documents;
  outbox: Outbox;
  remote: Remote;
  sync: Sync;
  close(): Promise<void>;
}

/** The app's own services without its screens, signed in: everything passes the rules and the real Functions. */
export async function connectClient(site: Site, { email, password }: Credentials): Promise<Client> {
  const app = initializeApp(PROJECT, randomId());
  const [auth, functions] = [getAuth(app), getFunctions(app, PROJECT.region)];
  connectToSite({ auth, functions }, site);
  const { documents, send } = createDatabase(app, firestoreAt(site));
  const userId = (await signInWithEmailAndPassword(auth, email, password)).user.uid;

  const call = createCall(functions);
  const outbox = await openOutbox(memoryStorage());
  const remote = { send, time: () => call('serverTime', {}) };
  const mirror = { updatedAtOf: () => undefined, absorb: () => undefined };
  const sync = createSync({ userId, outbox, remote, mirror, clock: Date.now });

  return { userId, call, documents, outbox, remote, sync, close: () => deleteApp(app) };
}
