import { newOwnedId } from '@fifthset/domain';
import type { LocalServer } from '../../test/emulator/localServer';
import { createClub, type DemoClub, type Member } from './club';
import { seedChats, seedFeed } from './conversations';
import { seedEvents } from './events';
import { seedOverloads } from './load';
import { seedTraining } from './training';
import { seedWellness } from './wellness';

function seedTabata({ id, save }: Member): Promise<void> {
  const timing = { prepSec: 10, workSec: 20, restSec: 10, rounds: 8, sets: 2, setRestSec: 60 };
  return save({
    collection: 'tabataTemplates',
    record: { ...timing, id: newOwnedId(id), ownerId: id, name: 'Court finisher' },
  });
}

/** Builds the demo club through the real handlers. Run it with the emulator's triggers off: it settles by itself. */
export async function seedDemoClub(
  server: LocalServer,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<DemoClub> {
  const club = await createClub(server, timeZone);
  await server.settle();

  await Promise.all([
    seedTraining(club),
    seedEvents(club),
    seedWellness(club),
    seedChats(club),
    seedFeed(club),
    seedTabata(club.people.ana),
  ]);
  await server.settle();

  await seedOverloads(club);
  await server.settle();
  return club;
}
