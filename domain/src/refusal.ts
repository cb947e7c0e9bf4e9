import type { AccountRefusal } from './account/calls';
import type { ChatRefusal } from './chat/calls';
import type { EventRefusal } from './events/calls';
import type { FeedRefusal } from './feed/calls';
import type { GuardianRefusal } from './guardians/calls';
import type { TeamRefusal } from './teams/calls';
import type { AssignmentRefusal } from './training/assignments/calls';

export type RefusalCode =
  | 'futureDate'
  | 'invalidInput'
  | 'noConnection'
  | 'notAllowed'
  | 'notFound'
  | 'signedOut'
  | 'storageFailed'
  | AccountRefusal
  | AssignmentRefusal
  | ChatRefusal
  | EventRefusal
  | FeedRefusal
  | GuardianRefusal
  | TeamRefusal;

/** A "no" that a person can understand. The app has a sentence for every code. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, options?: ErrorOptions) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}
