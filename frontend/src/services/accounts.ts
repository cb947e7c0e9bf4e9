import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { isRefusal, Refusal, type Credentials } from '@fifthset/domain';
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
  /** Proves to the server that the owner is at the device now. */
  signInAgain(credentials: Credentials): Promise<unknown>;
  sendVerification(): Promise<void>;
  /** Whether the server will take the user's address as verified. */
  isEmailVerified(): Promise<boolean>;
}

export function createAccounts(auth: Auth, storage: DeviceStorage): Accounts {
  let current: string | null = null;

  async function asUser<T>(work: (user: User) => Promise<T>): Promise<T> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Refusal('signedOut');
    return work(auth.currentUser).catch(rethrow);
  }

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

    signInAgain: ({ email, password }) =>
      asUser((user) => reauthenticateWithCredential(user, EmailAuthProvider.credential(email, password))),
    sendVerification: () => asUser(sendEmailVerification),

    isEmailVerified: () =>
      asUser(async (user) => {
        if ((await user.getIdTokenResult()).claims.email_verified === true) return true;

        await user.reload();
        // Rules and Functions go by the token, which would otherwise lag by up to an hour.
        if (user.emailVerified) await user.getIdToken(true);
        return user.emailVerified;
      }),
  };
}
