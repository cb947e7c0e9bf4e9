import fc from 'fast-check';
import { setLogLevel } from 'firebase/firestore';
import { test } from 'vitest';
import { currentSets, type LoggedSet, type Session } from '@fifthset/domain';
import { connectClient } from '../../emulator/client';
import { openLocalServer } from '../../emulator/localServer';
import { TEST_SITE } from '../../emulator/testSite';
import { modelServer } from './device';
import { playStory, stories, type Account } from './twoDevices';

const countTicked = (sets: readonly LoggedSet[]) => sets.filter(({ done }) => done).length;

test('no finished workout is lost, doubled or brought back in 1,000 stories on two devices', async () => {
  const property = fc.asyncProperty(stories, (story) => {
    const { documents, remote } = modelServer();
    const account: Account = {
      userId: 'ida',
      remote,
      sessions: async () => [...documents.values()].flatMap(({ record }) => (record as Session | null) ?? []),
      tickedSets: async ({ id }) => countTicked(documents.get(id)!.sets),
    };
    return playStory(account, story);
  });
  await fc.assert(property, { seed: 2027, numRuns: 1000 });
});

test('nor in a sample of those stories against the emulator and the real rules', async () => {
  setLogLevel('silent');
  const server = openLocalServer(TEST_SITE);

  const property = fc.asyncProperty(stories, async (story) => {
    const { userId, remote, documents, close } = await connectClient(TEST_SITE, await server.signUp('Ida Berg'));
    const account: Account = {
      userId,
      remote,
      sessions: () => documents.list('sessions', { where: [['athleteId', '==', userId]] }),
      tickedSets: async (session) =>
        countTicked(currentSets(session, await documents.list('setLogs', { parentId: session.id }))),
    };
    await playStory(account, story).finally(close);
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });
});
