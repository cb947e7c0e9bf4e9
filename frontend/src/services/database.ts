import type { FirebaseApp } from 'firebase/app';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import { createDocuments, type Documents } from './documents';
import { createSend, type Remote } from './sync/remote';

/** All that needs the Firestore SDK. */
export interface Database {
  documents: Documents;
  send: Remote['send'];
}

export function createDatabase(app: FirebaseApp, settings?: FirestoreSettings): Database {
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true, ...settings });
  return { documents: createDocuments(firestore), send: createSend(firestore) };
}
