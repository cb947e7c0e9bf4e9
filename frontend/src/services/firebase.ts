import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from '../config/environment';
import { authPersistence } from './authPersistence';

export interface Firebase {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectFirebase({ region, ...options }: FirebaseSettings): Firebase {
  const app = initializeApp(options);

  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, region),
  };
}
