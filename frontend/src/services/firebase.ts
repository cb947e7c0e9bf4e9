import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from '../config/environment';
import { rethrowImportFailure } from '../utils/imports';
import { authPersistence } from './authPersistence';
import type { Database } from './database';

export interface Firebase {
  auth: Auth;
  functions: Functions;
  loadDatabase: () => Promise<Database>;
}

export function connectFirebase({ region, ...options }: FirebaseSettings, firestore?: FirestoreSettings): Firebase {
  const app = initializeApp(options);

  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app, region),
    async loadDatabase() {
      const { createDatabase } = await import('./database').catch(rethrowImportFailure);
      return createDatabase(app, firestore);
    },
  };
}
