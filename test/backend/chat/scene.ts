import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { onTestFinished } from 'vitest';
import { randomId, type ChatMessage } from '@fifthset/domain';
import { createDocuments } from '@fifthset/frontend/src/services/documents';
import { createTeam, joinTeam } from '../../emulator/club';
import type { Person } from '../../emulator/localServer';
import { TEST_SITE } from '../../emulator/testSite';
import { testServer } from '../testServer';

export const REFUSED = { code: 'notAllowed' };

export const bornYearsAgo = (years: number) => ({ birthDate: `${new Date().getUTCFullYear() - years}-01-01` });

export const idsOf = (...people: Person[]) => people.map(({ id }) => id).sort();

/** A team of a coach, an adult and a minor with her mother, under the real rules. Triggers wait for `settle`. */
export async function openScene() {
  const server = testServer();
  setLogLevel('silent');
  const [environment, coach, adult, minor, mother] = await Promise.all([
    initializeTestEnvironment({
      projectId: server.projectId,
      firestore: {
        host: TEST_SITE.host,
        port: TEST_SITE.ports.firestore,
        rules: readFileSync('backend/firestore.rules', 'utf8'),
      },
    }),
    server.signUp('Carla Ruiz', { role: 'coach' }),
    server.signUp('Ida Berg'),
    server.signUp('Mia Holt', bornYearsAgo(15)),
    server.signUp('Gina Holt'),
  ]);
  onTestFinished(() => environment.cleanup());

  const team = await createTeam(coach, 'Harbour', [adult]);
  await joinTeam(minor, team, mother);
  await server.settle();

  /** What a person's app can read and write. */
  const as = ({ id }: Person) =>
    createDocuments(environment.authenticatedContext(id).firestore() as unknown as Firestore);

  async function say(sender: Person, conversationId: string, content: string | Partial<ChatMessage>) {
    const message: ChatMessage = {
      id: randomId(),
      conversationId,
      senderId: sender.id,
      kind: 'text',
      text: null,
      mediaKey: null,
      durationSec: null,
      sentAt: 0,
      deleted: false,
      ...(typeof content === 'string' ? { text: content } : content),
    };
    await as(sender).putOnce('messages', [conversationId, message.id], message);
    return message;
  }

  async function read(reader: Person, conversationId: string) {
    const messages = await as(reader).list('messages', { parentId: conversationId, orderBy: ['sentAt', 'asc'] });
    return messages.map(({ text }) => text);
  }

  async function direct(from: Person, to: Person) {
    return (await from.call('openDirectChat', { userId: to.id })).conversationId;
  }

  async function group(creator: Person, others: Person[], requestId = randomId()) {
    const input = { requestId, teamId: team.id, title: 'Car share', userIds: idsOf(...others) };
    return (await creator.call('createGroupChat', input)).conversationId;
  }

  return { server, team, coach, adult, minor, mother, as, say, read, direct, group };
}
