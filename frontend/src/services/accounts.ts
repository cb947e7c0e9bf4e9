import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { isRefusal, type Credentials } from '@fifthset/domain';
import type { DeviceStorage } from '../types/storage';
import { fromFirebase, rethrow } from './firebaseErrors';

const LAST_USER_KEY = 'fifthset/lastUserId';

export interface Accounts {
  /** Reports the signed-in user's id, or null, now and at every change. */
  watch(onChange: (userId: string | null) => void, onError: (error: Error) => void): () => void;
  currentUserId(): string | null;
  signIn(credentials: Credentials): Promise<unknown>;
  signUp(credentials: Credentials): Promise<unknown>;
  signOut(): Promise<void>;
  resetPassword(email: string): Promise<void>;
}

export function createAccounts(auth: Auth, storage: DeviceStorage): Accounts {
  let current: string | null = null;

  return {
    currentUserId: () => current,

    watch(onChange, onError) {
      function report(userId: string | null): void {
        current = userId;
        onChange(userId);
      }

      // Auth asks the server before it names the restored user, which on a weak signal takes up to a minute.
      let confirmed = false;
      storage.getItem(LAST_USER_KEY).then((userId) => userId && !confirmed && report(userId), onError);

      return onAuthStateChanged(auth, (user) => {
        confirmed = true;
        (user ? storage.setItem(LAST_USER_KEY, user.uid) : storage.removeItem(LAST_USER_KEY)).catch(onError);
        report(user?.uid ?? null);
      });
    },

    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password).catch(rethrow),
    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password).catch(rethrow),
    signOut: () => signOut(auth).catch(rethrow),

    resetPassword: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        // An unknown address gets the same answer as a known one, so the form can't be used to find members.
        if (!isRefusal(fromFirebase(error), 'wrongCredentials')) rethrow(error);
      }),
  };
}
