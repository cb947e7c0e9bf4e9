import type { Doc, DocKey, Query } from '@fifthset/domain';
import type { Reaction } from '../server/area';
import type { Database } from '../server/database';
import type { Fields } from '../server/writer';

type NameCopy = (db: Database, userId: string) => Promise<void>;

/** Where a user's name is copied to: which records hold it, and the fields to write. */
export function nameCopy<Name extends 'clubs' | 'guardianLinks' | 'memberships'>(
  collection: Name,
  where: (userId: string) => NonNullable<Query<Name>['where']>[number],
  fields: (name: string, record: Doc<Name>, userId: string) => Partial<Fields<Name>>,
): NameCopy {
  return async (db, userId) => {
    const keys = (await db.list(collection, { where: [where(userId)] })).map(({ id }) => id as DocKey<Name>);

    await db.transaction(async (tx) => {
      const [user, records] = await Promise.all([tx.get('users', userId), tx.getAll(collection, keys)]);
      if (!user) return;
      for (const record of records) {
        tx.update(collection, record.id as DocKey<Name>, fields(user.displayName, record, userId));
      }
    });
  };
}

export function refreshOnRename(...copies: NameCopy[]): Reaction<'users'> {
  return async ({ id, before, after }, { db }) => {
    if (!before || !after || before.displayName === after.displayName) return;
    for (const refresh of copies) await refresh(db, id);
  };
}
