import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type TokenOptions } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { DAY_MS, noAccess, randomId, toStored, type Access } from '@fifthset/domain';
import { TEST_SITE } from '../emulator/testSite';

export const ACTORS = [
  'owner',
  'teammate',
  'coach',
  'otherCoach',
  'clubAdmin',
  'guardian',
  'stranger',
  'signedOut',
] as const;
export type Actor = (typeof ACTORS)[number];

const coaching = (teamId: string) => ({ teamIds: [teamId], coachTeamIds: [teamId], manageTeamIds: [teamId] });
const access = (id: string, grants: Partial<Access> = {}): Access => ({ ...noAccess(id, 0), ...grants });

/** The owner is a minor in `team`, and has not shared her health data with her guardian. */
export const ACCESS = {
  owner: access('owner', {
    teamIds: ['team'],
    clubIds: ['club'],
    coachIds: ['coach'],
    guardianIds: ['guardian'],
    adultAt: Date.now() + DAY_MS,
  }),
  teammate: access('teammate', { teamIds: ['team'], clubIds: ['club'], coachIds: ['coach'] }),
  coach: access('coach', { ...coaching('team'), clubIds: ['club'] }),
  otherCoach: access('otherCoach', coaching('otherTeam')),
  clubAdmin: access('clubAdmin', { manageTeamIds: ['team'], clubIds: ['club'], adminClubIds: ['club'] }),
  guardian: access('guardian'),
  stranger: access('stranger'),
};

/** False only when the rules said no. Any other failure fails the test. */
export function isAllowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** An empty project under the real rules, with an account for each actor. */
export async function openWorld() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomId()}`,
    firestore: {
      host: TEST_SITE.host,
      port: TEST_SITE.ports.firestore,
      rules: readFileSync('backend/firestore.rules', 'utf8'),
    },
  });
  afterAll(() => environment.cleanup());

  const connect = (actor: Actor, token?: TokenOptions) =>
    (actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor, { email: `${actor}@example.com`, email_verified: true, ...token })
    ).firestore() as unknown as Firestore;
  const as = Object.fromEntries(ACTORS.map((actor) => [actor, connect(actor)])) as Record<Actor, Firestore>;

  /** Writes as the server. Null deletes. */
  const store = (documents: Record<string, object | null>) =>
    environment.withSecurityRulesDisabled((context) => {
      const server = context.firestore() as unknown as Firestore;
      const batch = writeBatch(server);
      for (const [path, fields] of Object.entries(documents)) {
        if (fields) batch.set(doc(server, path), toStored(fields));
        else batch.delete(doc(server, path));
      }
      return batch.commit();
    });
  const resetAccess = () =>
    store(Object.fromEntries(Object.values(ACCESS).map((record) => [`access/${record.id}`, record])));
  await resetAccess();

  return {
    as,
    connect,
    store,
    resetAccess,
    canGet: (actor: Actor, path: string) => isAllowed(getDoc(doc(connect(actor), path))),
    canSet: (actor: Actor, path: string, fields: object) => isAllowed(setDoc(doc(as[actor], path), fields)),
  };
}
