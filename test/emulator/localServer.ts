import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { createServer } from '@fifthset/backend/src/createServer';
import type { Vendors } from '@fifthset/backend/src/server/area';
import type { Database } from '@fifthset/backend/src/server/database';
import type { Server } from '@fifthset/backend/src/server/dispatch';
import { inParallel } from '@fifthset/backend/src/server/inParallel';
import {
  newOutboxEntry,
  randomId,
  storedDocuments,
  withoutUndefined,
  type Call,
  type Credentials,
  type NewProfile,
  type Write,
} from '@fifthset/domain';
import { watchChanges, type StoredChange } from './changes';
import { PROJECT, type Site } from './site';

export interface Person extends Credentials {
  id: string;
  name: string;
  /** Calls a handler as this person. */
  call: Call;
  /** Stores a record as this person's outbox would. */
  save(write: Write): Promise<void>;
}

export type PersonDetails = Partial<Omit<NewProfile, 'displayName'> & Credentials & { emailVerified: boolean }>;

/** The real backend, run in this process against the Auth and Firestore emulators. */
export interface LocalServer {
  db: Database;
  backend: Server;
  /** Set it to move the server to another time. */
  now: () => number;
  signUp(name: string, details?: PersonDetails): Promise<Person>;
  /** What changed in watched collections since the last look, as the triggers would be told. */
  takeChanges(): Promise<StoredChange[]>;
  react(change: StoredChange): Promise<void>;
  /** Runs the triggers until nothing changes any more. Only for where the emulator does not run them. */
  settle(): Promise<void>;
  sweep(): Promise<void>;
}

export function newCredentials(): Credentials {
  return { email: `${randomId()}@example.com`, password: randomUUID() };
}

export function openLocalServer(
  site: Site,
  projectId = PROJECT.projectId,
  vendors: Partial<Vendors> = {},
): LocalServer {
  process.env.FIRESTORE_EMULATOR_HOST = `${site.host}:${site.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${site.host}:${site.ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId }, randomId());
  const backend = createServer(app, { notifier: null, media: null, ...vendors });
  const firestore = getFirestore(app);

  async function save(userId: string, write: Write): Promise<void> {
    const entry = newOutboxEntry(write, { updatedAt: local.now(), writeId: randomId() });
    const batch = firestore.batch();
    for (const { path, fields } of storedDocuments(entry, userId, FieldValue.serverTimestamp())) {
      batch.set(firestore.doc(path), fields);
    }
    await batch.commit();
  }

  const local: LocalServer = {
    db: backend.services.db,
    backend,
    now: Date.now,
    takeChanges: watchChanges(firestore, backend.watched),
    react: ({ name, ...change }) => backend.react(name, change, local.now()),
    sweep: () => backend.sweep(local.now()),

    async signUp(name, details) {
      const { email, password, emailVerified = true, ...profile } = { ...newCredentials(), ...details };
      const { uid: id } = await backend.services.auth.createUser({ email, password, emailVerified });
      const call = ((callName, input) =>
        backend.answer(
          callName,
          withoutUndefined(input),
          { id, email, emailVerified, signedInAt: local.now() },
          local.now(),
        )) as Call;

      await call('completeProfile', {
        displayName: name,
        birthDate: '1999-04-12',
        role: 'athlete',
        timeZone: 'UTC',
        ...profile,
      });
      return { id, name, email, password, call, save: (write) => save(id, write) };
    },

    async settle() {
      for (let changes = await local.takeChanges(); changes.length > 0; changes = await local.takeChanges()) {
        await inParallel(changes, local.react);
      }
    },
  };
  return local;
}
