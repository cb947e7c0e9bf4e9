import { expect, test } from 'vitest';
import { collections, HOUR_MS, MINUTE_MS, randomId, unique } from '@fifthset/domain';
import { addCoach, createTeam } from '../../emulator/club';
import { openLocalServer, type Person } from '../../emulator/localServer';
import { TEST_SITE } from '../../emulator/testSite';
import { peopleOf, refused } from '../teams/people';
import { testServer } from '../testServer';
import { busyClub } from './busyClub';
import { everythingIn } from './everything';

/** The collections in which any of some strings is found. */
async function mentioning(project: { projectId: string }, ...traces: string[]) {
  const found = (await everythingIn(project)).filter(({ text }) => traces.some((trace) => text.includes(trace)));
  return unique(found.map(({ collection }) => collection)).sort();
}

/** What a coach planned for others keeps her id, which leads to nobody, and so does what refers to it. */
const OTHERS_HISTORY = [
  ...['assignmentBatches', 'assignments', 'skips', 'sessions', 'dailyLoad'],
  ...['events', 'attendanceSheets', 'participations', 'rsvps'],
];

const tracesOf = ({ id, name, email }: Person) => [id, name, email];

test.concurrent(
  'a deletion that crashes halfway is resumed, and leaves nothing of an athlete or her guardian',
  async () => {
    const project = { projectId: `demo-${randomId()}` };
    const media = { isUp: false, deleted: new Set<string>() };
    const server = openLocalServer(TEST_SITE, project.projectId, {
      media: {
        async delete(key) {
          if (!media.isUp) throw new Error('The media store is down.');
          media.deleted.add(key);
        },
      },
    });
    const { minor, guardian, teamId } = await busyClub(server);

    await minor.call('deleteAccount', {});
    expect(await mentioning(project, '')).toEqual(Object.keys(collections).sort());
    await expect(server.settle()).rejects.toThrow('The media store is down.');
    expect(await server.backend.services.auth.getUser(minor.id)).toMatchObject({ disabled: true });
    await refused(minor.call('leaveTeam', { teamId }), 'profileMissing');

    media.isUp = true;
    await guardian.call('deleteAccount', {});
    server.now = () => Date.now() + HOUR_MS;
    await server.sweep();
    await server.settle();

    expect(await mentioning(project, ...tracesOf(minor), ...tracesOf(guardian))).toEqual([]);
    expect(media.deleted).toEqual(new Set([`${minor.id}_photo`, `${minor.id}_post`, `${guardian.id}_photo`]));
    const kept = await server.db.list('messages', { parentId: teamId, where: [['text', '==', 'Hello']] });
    expect(kept.filter(({ senderId }) => senderId === null)).toHaveLength(2);
    await expect(server.backend.services.auth.getUser(minor.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  },
);

test.concurrent('deleting a coach and a guardian leaves the athletes’ history whole', async () => {
  const server = testServer();
  const { coach, coCoach, adult, minor, guardian, teamId, beachId } = await busyClub(server);
  const athleteIds = [adult.id, minor.id];
  const history = () =>
    Promise.all([
      ...(['sessions', 'dailyLoad', 'exerciseStats', 'wellness', 'painEntries', 'skips'] as const).map((name) =>
        server.db.list(name, { where: [['athleteId', 'in', athleteIds]] }),
      ),
      server.db.list('assignments', { where: [['status', 'in', ['done', 'skipped']]] }),
      server.db.list('participations', {}),
      server.db.getAll('workingMaxes', athleteIds),
    ]);
  const before = await history();

  await Promise.all([coach, guardian].map((person) => person.call('deleteAccount', {})));
  await server.settle();
  server.now = () => Date.now() + HOUR_MS;
  await server.sweep();

  expect(await history()).toEqual(before);
  expect(await mentioning(server, coach.name, coach.email, ...tracesOf(guardian))).toEqual([]);
  const naming = (await everythingIn(server)).filter(({ text }) => text.includes(coach.id));
  expect(naming.filter(({ collection }) => !OTHERS_HISTORY.includes(collection))).toEqual([]);
  expect(await mentioning(server, ...['athleteId', 'userId'].map((owner) => `"${owner}":"${coach.id}"`))).toEqual([]);

  expect(await server.db.getAll('teams', [teamId, beachId])).toMatchObject([{ coachIds: [coCoach.id], clubId: null }]);
  expect(await peopleOf(server).membershipOf(minor, { id: teamId })).toMatchObject({ status: 'pending_guardian' });
});

test.concurrent('a team that loses its last coach passes to the club’s other admin, and closes after her', async () => {
  const server = testServer();
  const { newCoach, newAdult, accessOf } = peopleOf(server);
  const [founder, heir, athlete] = await Promise.all([newCoach(), newCoach(), newAdult()]);
  const { id: clubId } = await founder.call('createClub', { name: 'Harbour VC' });
  const orphan = await createTeam(founder, 'First Team', [athlete], clubId);
  await addCoach(founder, await createTeam(founder, 'Second Team', [], clubId), heir);
  await founder.call('setClubAdmin', { clubId, userId: heir.id, admin: true });

  await founder.call('deleteAccount', {});
  await server.settle();
  expect(await server.db.get('clubs', clubId)).toMatchObject({ ownerId: heir.id, adminIds: [heir.id] });
  expect((await accessOf(heir)).manageTeamIds).toContain(orphan.id);
  expect(await accessOf(athlete)).toMatchObject({ teamIds: [orphan.id], coachIds: [] });

  await heir.call('deleteAccount', {});
  await server.settle();
  expect(await mentioning(server, clubId, orphan.id)).toEqual([]);
});

test.concurrent('deletion needs a recent sign-in, and the account cannot be set up again meanwhile', async () => {
  const server = testServer();
  const person = await server.signUp('Ana Silva');
  const identity = { ...person, emailVerified: true, signedInAt: Date.now() - 6 * MINUTE_MS };
  await refused(server.backend.answer('deleteAccount', {}, identity, Date.now()), 'signInAgain');

  await person.call('deleteAccount', {});
  await server.settle();
  const profile = { displayName: 'Ana', birthDate: '1999-04-12', role: 'athlete', timeZone: 'UTC' } as const;
  await refused(person.call('completeProfile', profile), 'accountDisabled');
});
