import type { Auth } from 'firebase-admin/auth';
import type {
  Access,
  CallName,
  CallOutput,
  CollectionName,
  Doc,
  Notifier,
  ParsedCallInput,
  User,
} from '@fifthset/domain';
import type { Database } from './database';

/** What an entry point hands in. Null means that the deployment has no such service. */
export interface Vendors {
  notifier: Pick<Notifier, 'notify'> | null;
  media: { delete(key: string): Promise<void> } | null;
}

export interface Services extends Vendors {
  db: Database;
  auth: Auth;
}

export interface Context extends Services {
  now: number;
}

/** What the ID token says about a caller. */
export interface Identity {
  id: string;
  email: string;
  emailVerified: boolean;
  signedInAt: number;
}

export interface SignedInContext extends Context {
  identity: Identity;
}

export interface CallContext extends SignedInContext {
  caller: User;
  access: Access;
}

/** The calls that need no profile. */
export const OPEN_CALLS = ['completeProfile', 'serverTime'] as const satisfies CallName[];

export type Handler<Name extends CallName> = (
  input: ParsedCallInput<Name>,
  context: Name extends (typeof OPEN_CALLS)[number] ? SignedInContext : CallContext,
) => Promise<CallOutput<Name>>;

/** A side is null when the document is absent or a tombstone. */
export interface Change<Name extends CollectionName> {
  id: string;
  parentId: string | null;
  before: Doc<Name> | null;
  after: Doc<Name> | null;
}

/** Changes arrive late, twice and out of order. Take from one only where to look, and read the rest afresh. */
export type Reaction<Name extends CollectionName> = (change: Change<Name>, context: Context) => Promise<void>;

export interface Push {
  userId: string;
  title: string;
  body: string;
}

/** Says who is told of a change. Runs only where a Notifier was handed in. */
export type Announcer<Name extends CollectionName> = (change: Change<Name>, context: Context) => Promise<Push[]>;

/** Removes an area's records of one user. It may be run any number of times. */
export type Eraser = (userId: string, context: Context) => Promise<void>;

/** Everything that one part of the product does on the server. */
export interface Area {
  handlers?: { [Name in CallName]?: Handler<Name> };
  reactions?: { [Name in CollectionName]?: Reaction<Name> };
  announcers?: { [Name in CollectionName]?: Announcer<Name> };
  /** Work that the passing of time causes. Runs every hour. */
  sweep?: (context: Context) => Promise<void>;
  erase?: Eraser;
}
