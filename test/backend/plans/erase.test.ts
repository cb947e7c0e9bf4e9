import { expect, test } from 'vitest';
import { plans } from '@fifthset/backend/src/training/plans';
import { newExerciseDetails, newOwnedId } from '@fifthset/domain';
import { savePlan } from '../../emulator/plans';
import { testServer } from '../testServer';

test("erasing a user removes her plans and exercises, archived ones too, and nobody else's", async () => {
  const server = testServer();
  const [leaver, stayer] = await Promise.all([server.signUp('Ida'), server.signUp('Noor')]);
  for (const person of [leaver, stayer]) {
    const record = {
      ...newExerciseDetails('Net drill'),
      id: newOwnedId(person.id),
      ownerId: person.id,
      archived: false,
    };
    await person.save({ collection: 'exercises', record });
    await savePlan(person, { archived: true });
  }

  await plans.erase(leaver.id, { ...server.backend.services, now: server.now() });

  expect(await server.db.list('plans', {})).toMatchObject([{ ownerId: stayer.id }]);
  expect(await server.db.list('exercises', {})).toMatchObject([{ ownerId: stayer.id }]);
});
