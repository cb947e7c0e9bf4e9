import { expect, test } from 'vitest';
import { wellness } from '@fifthset/backend/src/wellness';
import { checkInId, newOwnedId } from '@fifthset/domain';
import type { Person } from '../../emulator/localServer';
import { testServer } from '../testServer';

const server = testServer();
// Already the 10th in Auckland.
server.now = () => Date.parse('2027-08-09T20:00:00Z');

function checkIn({ id: athleteId, save }: Person, date: string, sleep: number) {
  const ratings = { recovery: 7, performance: 6, emotional: 8, sleep };
  return save({
    collection: 'wellness',
    record: { id: checkInId(athleteId, date), athleteId, date, ...ratings, note: 'Exams' },
  });
}

async function reportPain({ id: athleteId, save }: Person, date: string, region: string, intensity: number) {
  const id = newOwnedId(athleteId);
  await save({
    collection: 'painEntries',
    record: { id, athleteId, date, region, side: 'front', intensity, kind: 'dull', note: 'On landing' },
  });
  return id;
}

const summaryOf = ({ id }: Person) => server.db.get('loadSummaries', id);

test('the board has the latest check-in without its note, however late or often the changes arrive', async () => {
  const ida = await server.signUp('Ida');
  const changes = [];
  for (const [date, sleep] of [
    ['2027-08-09', 8],
    ['2027-08-09', 4],
    ['2027-08-07', 9],
  ] as const) {
    await checkIn(ida, date, sleep);
    changes.push(...(await server.takeChanges()));
  }
  await Promise.all([...changes, ...changes].reverse().map(server.react));

  expect((await server.db.pick('loadSummaries', ['checkIn'], {}))[0]?.checkIn).toEqual({
    date: '2027-08-09',
    recovery: 7,
    performance: 6,
    emotional: 8,
    sleep: 4,
  });
});

test('recent pain is each place’s latest report of the athlete’s last seven days, worst first', async () => {
  const mia = await server.signUp('Mia', { timeZone: 'Pacific/Auckland' });
  await reportPain(mia, '2027-08-03', 'ankle_left', 9);
  await reportPain(mia, '2027-08-04', 'shoulder_right', 5);
  await reportPain(mia, '2027-08-08', 'knee_left', 8);
  const latest = await reportPain(mia, '2027-08-10', 'knee_left', 3);
  const places = async () => {
    await server.settle();
    return (await summaryOf(mia))?.recentPain.map(({ region, intensity }) => `${region} ${intensity}`);
  };
  expect(await places()).toEqual(['shoulder_right 5', 'knee_left 3']);

  await mia.save({ collection: 'painEntries', deleteId: latest });
  expect(await places()).toEqual(['knee_left 8', 'shoulder_right 5']);
});

test('erasing removes only that user’s entries, and a late change brings no summary back', async () => {
  const [gone, other] = await Promise.all([server.signUp('Gone'), server.signUp('Other')]);
  await server.settle();
  for (const person of [gone, other])
    await Promise.all([checkIn(person, '2027-08-09', 5), reportPain(person, '2027-08-09', 'head', 2)]);

  await server.db.write((writer) => writer.delete('loadSummaries', gone.id));
  const late = await server.takeChanges();
  await wellness.erase(gone.id, { ...server.backend.services, now: server.now() });
  await Promise.all(late.map(server.react));

  for (const name of ['wellness', 'painEntries'] as const) {
    const left = await server.db.list(name, { where: [['athleteId', 'in', [gone.id, other.id]]] });
    expect(left.map(({ athleteId }) => athleteId)).toEqual([other.id]);
  }
  expect(await summaryOf(gone)).toBeNull();
});
