import type { SetLog } from '@fifthset/domain';
import type { Database } from '../../server/database';

/** A later correction may have put current sets in the places of stale ones, so each is checked again under a lock. */
export function removeStaleSets(db: Database, sessionId: string, suspects: readonly SetLog[]): Promise<void> {
  const keys = suspects.map(({ id }) => [sessionId, id] as const);

  return db.transaction(async (tx) => {
    const session = await tx.get('sessions', sessionId);
    for (const set of await tx.getAll('setLogs', keys)) {
      if (set.writeId !== session?.writeId) tx.delete('setLogs', [sessionId, set.id]);
    }
  });
}
