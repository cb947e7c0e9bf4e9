import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallName } from '@fifthset/domain';
import { account } from './account';
import { chat } from './chat';
import { events } from './events';
import { feed } from './feed';
import { guardians } from './guardians';
import { load } from './load';
import type { Area, Vendors } from './server/area';
import { openDatabase } from './server/database';
import { dispatchTo, type Server } from './server/dispatch';
import { tabata } from './tabata';
import { teams } from './teams';
import { assignments } from './training/assignments';
import { plans } from './training/plans';
import { progress } from './training/progress';
import { wellness } from './wellness';

// In the order in which an account is erased: sources before what is derived from them.
const features = [teams, guardians, chat, feed, tabata, wellness, events, plans, progress, assignments, load] as const;
const areas = [...features, account(features)] as const satisfies readonly Area[];

type Handled<T> = T extends { handlers: infer Handlers } ? keyof Handlers : never;
/** Fails to compile, naming the call, when a contract in the domain has no handler. */
export type EveryCallIsHandled<Missing extends never = Exclude<CallName, Handled<(typeof areas)[number]>>> = Missing;

export function createServer(app: App, vendors: Vendors): Server {
  return dispatchTo(areas, { ...vendors, db: openDatabase(getFirestore(app)), auth: getAuth(app) });
}
