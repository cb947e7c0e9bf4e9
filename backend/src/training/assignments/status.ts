import { outcomeOf, unique, type Assignment } from '@fifthset/domain';
import type { Reaction } from '../../server/area';
import type { Database } from '../../server/database';

/** Derives an assignment's status from its athlete's sessions and skip. Anyone else's session naming it is ignored. */
export async function publishStatus(db: Database, assignmentId: string, athleteId: string): Promise<void> {
  const { value, readAt } = await db.snapshot(async (reader) => ({
    skip: await reader.get('skips', assignmentId),
    sessions: await reader.pick('sessions', ['status', 'date', 'totals'], {
      where: [
        ['athleteId', '==', athleteId],
        ['assignmentId', '==', assignmentId],
      ],
    }),
  }));

  await db.publish('assignments', assignmentId, {
    readAt,
    fields: (current) => (current?.athleteId === athleteId ? outcomeOf(current, value.sessions, value.skip) : null),
  });
}

/** One who left and came back is given her assignments anew, and may have trained one of them in between. */
export async function restoreResults(db: Database, created: readonly Assignment[]): Promise<void> {
  const [first] = created;
  if (!first) return;

  const { athleteId, planId } = first;
  const sessions = await db.pick('sessions', ['assignmentId'], {
    where: [
      ['athleteId', '==', athleteId],
      ['planId', '==', planId],
    ],
  });
  const trained = created.filter(({ id }) => sessions.some(({ assignmentId }) => assignmentId === id));
  await Promise.all(trained.map(({ id }) => publishStatus(db, id, athleteId)));
}

export const followSession: Reaction<'sessions'> = async ({ before, after }, { db }) => {
  const session = after ?? before;
  if (!session) return;

  const assignmentIds = unique([before, after].flatMap((side) => side?.assignmentId ?? []));
  await Promise.all(assignmentIds.map((id) => publishStatus(db, id, session.athleteId)));
};
