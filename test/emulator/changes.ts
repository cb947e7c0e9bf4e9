import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from '@fifthset/backend/src/server/area';
import { recordOf } from '@fifthset/backend/src/server/reader';
import type { CollectionName } from '@fifthset/domain';

export type StoredChange = Change<CollectionName> & { name: CollectionName };

/** Returns a function that lists what has changed in the collections since it was last called. */
export function watchChanges(firestore: Firestore, names: CollectionName[]): () => Promise<StoredChange[]> {
  let seen = new Map<string, QueryDocumentSnapshot>();

  return async () => {
    const found = await Promise.all(names.map((name) => firestore.collectionGroup(name).get()));
    const [earlier, current] = [seen, new Map(found.flatMap(({ docs }) => docs).map((doc) => [doc.ref.path, doc]))];
    seen = current;

    return [...new Map([...earlier, ...current])].flatMap(([path, { ref }]) => {
      const [before, after] = [earlier.get(path), current.get(path)];
      if (before && after?.updateTime.isEqual(before.updateTime)) return [];

      const name = ref.parent.id as CollectionName;
      const [id, parentId] = [ref.id, ref.parent.parent?.id ?? null];
      return {
        name,
        id,
        parentId,
        before: before ? recordOf(name, before) : null,
        after: after ? recordOf(name, after) : null,
      };
    });
  };
}
