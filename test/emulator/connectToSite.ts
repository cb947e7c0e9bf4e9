import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Firebase } from '@fifthset/frontend/src/services/firebase';
import { urlOf, type Site } from './site';

export function connectToSite(firebase: Firebase, site: Site): Firebase {
  connectAuthEmulator(firebase.auth, urlOf(site, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, site.host, site.ports.firestore);
  connectFunctionsEmulator(firebase.functions, site.host, site.ports.functions);
  return firebase;
}
