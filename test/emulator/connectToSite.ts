import { connectAuthEmulator } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Firebase } from '@fifthset/frontend/src/services/firebase';
import { urlOf, type Site } from './site';

export function connectToSite({ auth, functions }: Pick<Firebase, 'auth' | 'functions'>, site: Site): void {
  connectAuthEmulator(auth, urlOf(site, 'auth'), { disableWarnings: true });
  connectFunctionsEmulator(functions, site.host, site.ports.functions);
}

export function firestoreAt({ host, ports }: Site): FirestoreSettings {
  return { host: `${host}:${ports.firestore}`, ssl: false };
}
