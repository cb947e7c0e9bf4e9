import {
  type Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  collectionPath,
  documentPath,
  fromStored,
  isTombstone,
  Refusal,
  type CollectionName,
  type Doc,
  type DocKey,
  type FieldOf,
  type Query,
  type QueryOver,
} from '@fifthset/domain';

export interface Reader {
  get<Name extends CollectionName>(name: Name, key: DocKey<Name>): Promise<Doc<Name> | null>;
  /** Like `get`, but refuses with `notFound`. */
  require<Name extends CollectionName>(name: Name, key: DocKey<Name>): Promise<Doc<Name>>;
  /** Those of the documents that exist, in one round trip. */
  getAll<Name extends CollectionName>(name: Name, keys: readonly DocKey<Name>[]): Promise<Doc<Name>[]>;
  list<Name extends CollectionName>(name: Name, query: Query<Name>): Promise<Doc<Name>[]>;
  /** Like `list`, fetching only some fields of documents that are large or many. */
  pick<Name extends CollectionName, Field extends FieldOf<Name>>(
    name: Name,
    fields: readonly Field[],
    query: Query<Name>,
  ): Promise<Pick<Doc<Name>, Field | 'id'>[]>;
}

export function recordOf<Name extends CollectionName>(name: Name, snapshot: DocumentSnapshot): Doc<Name> | null {
  return fromStored(name, snapshot.id, snapshot.data());
}

export function buildQuery(firestore: Firestore, name: CollectionName, query: QueryOver): FirestoreQuery {
  const path = collectionPath(name, query.parentId);
  let built: FirestoreQuery = path ? firestore.collection(path) : firestore.collectionGroup(name);
  for (const [field, operator, value] of query.where ?? []) built = built.where(field, operator, value);
  if (query.orderBy) built = built.orderBy(...query.orderBy);
  return query.limit ? built.limit(query.limit) : built;
}

/** `onRead` hears the server's time of each read. */
export function createReader(firestore: Firestore, tx?: Transaction, onRead?: (at: Timestamp) => void): Reader {
  async function run(query: FirestoreQuery): Promise<QuerySnapshot> {
    const found = await (tx ? tx.get(query) : query.get());
    onRead?.(found.readTime);
    return found;
  }

  const reader: Reader = {
    get: async (name, key) => (await reader.getAll(name, [key]))[0] ?? null,

    async require(name, key) {
      const record = await reader.get(name, key);
      if (!record) throw new Refusal('notFound');
      return record;
    },

    async getAll(name, keys) {
      if (keys.length === 0) return [];
      const snapshots = await (tx ?? firestore).getAll(...keys.map((key) => firestore.doc(documentPath(name, key))));
      if (snapshots[0]) onRead?.(snapshots[0].readTime);
      return snapshots.flatMap((snapshot) => recordOf(name, snapshot) ?? []);
    },

    async list(name, query) {
      const { docs } = await run(buildQuery(firestore, name, query));
      return docs.flatMap((snapshot) => recordOf(name, snapshot) ?? []);
    },

    async pick(name, fields, query) {
      const { docs } = await run(buildQuery(firestore, name, query).select(...new Set([...fields, 'deleted'])));
      return docs.flatMap((snapshot) =>
        isTombstone(name, snapshot.data()) ? [] : [{ ...snapshot.data(), id: snapshot.id } as Doc<typeof name>],
      );
    },
  };
  return reader;
}
