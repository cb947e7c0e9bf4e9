import { Refusal, type RefusalCode } from '@fifthset/domain';

const REFUSALS: Record<string, RefusalCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/network-request-failed': 'noConnection',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/requires-recent-login': 'signInAgain',
  'auth/too-many-requests': 'tooManyTries',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-token-expired': 'signedOut',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
  'deadline-exceeded': 'noConnection',
  'functions/deadline-exceeded': 'noConnection',
  'functions/unauthenticated': 'signedOut',
  'functions/unavailable': 'noConnection',
  'permission-denied': 'notAllowed',
  unauthenticated: 'signedOut',
  unavailable: 'noConnection',
};

interface FirebaseFailure extends Error {
  code?: string;
  details?: { refusal?: RefusalCode };
}

/** A Firebase error as a Refusal, where it is one that a person can act on. */
export function fromFirebase(cause: unknown): Error {
  const error = cause as FirebaseFailure;
  // A call that never reached the server is also "internal"; a crash on the server says so in capitals.
  const unanswered = error.code === 'functions/internal' && !error.message.includes('INTERNAL');
  const code = error.details?.refusal ?? (unanswered ? 'noConnection' : REFUSALS[error.code ?? '']);
  return code ? new Refusal(code, { cause }) : error;
}

export function rethrow(error: unknown): never {
  throw fromFirebase(error);
}
