import {
  collection,
  collectionGroup,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as constrain,
  runTransaction,
  serverTimestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  type Transaction,
} from 'firebase/firestore';
import {
  collectionPath,
  collections,
  documentPath,
  fromStored,
  toStored,
  type CollectionName,
  type Doc,
  type DocKey,
  type Lookup,
  type Query,
  type QueryOver,
} from '@fifthset/domain';
import { fromFirebase, rethrow } from './firebaseErrors';

interface Watcher<T> {
  /** Only ever what the server said: Firestore's own cache would pass off an unread query as an empty one. */
  onData: (records: T[]) => void;
  onError: (error: Error) => void;
  /** The server can't be reached. `onData` is called again when it can. */
  onDisconnect?: () => void;
}

/** Firestore, typed and validated by the domain's table of collections. Synced records are written by the outbox. */
export interface Documents {
  watch<Name extends CollectionName>(name: Name, lookup: Lookup, watcher: Watcher<Doc<Name>>): () => void;
  list<Name extends CollectionName>(name: Name, query: Query<Name>): Promise<Doc<Name>[]>;
  put<Name extends CollectionName>(name: Name, key: DocKey<Name>, record: Doc<Name>): Promise<void>;
  /** Like `put`, but leaves an existing document alone, so that a retry doubles nothing. */
  putOnce<Name extends CollectionName>(name: Name, key: DocKey<Name>, record: Doc<Name>): Promise<void>;
  /** Changes some fields of a document that exists. */
  patch<Name extends CollectionName>(name: Name, key: DocKey<Name>, changes: Partial<Doc<Name>>): Promise<void>;
  remove<Name extends CollectionName>(name: Name, key: DocKey<Name>): Promise<void>;
}

const WITH_METADATA = { includeMetadataChanges: true };

function recordsOf<Name extends CollectionName>(name: Name, snapshot: DocumentSnapshot): Doc<Name>[] {
  const record = fromStored(name, snapshot.id, snapshot.data());
  return record ? [record] : [];
}

function fieldsOf(name: CollectionName, record: unknown): Record<string, unknown> {
  const { schema, serverTime } = collections[name];
  return { ...toStored(schema.parse(record)), ...(serverTime && { [serverTime]: serverTimestamp() }) };
}

function deliver<T>(watcher: Watcher<T>, fromCache: boolean, read: () => T[]): void {
  try {
    const records = read();
    if (fromCache) watcher.onDisconnect?.();
    else watcher.onData(records);
  } catch (error) {
    watcher.onError(fromFirebase(error));
  }
}

export function createDocuments(firestore: Firestore): Documents {
  function build(name: CollectionName, query: QueryOver): FirestoreQuery {
    const path = collectionPath(name, query.parentId);
    return constrain(
      path ? collection(firestore, path) : collectionGroup(firestore, name),
      ...(query.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
      ...(query.orderBy ? [orderBy(...query.orderBy)] : []),
      ...(query.limit ? [limit(query.limit)] : []),
    );
  }

  // Offline, a plain write stays pending for ever. A transaction fails at once, so the button can say so.
  async function commit(write: (tx: Transaction) => unknown): Promise<void> {
    await runTransaction(firestore, async (tx) => void (await write(tx)), { maxAttempts: 1 }).catch(rethrow);
  }

  return {
    watch(name, lookup, watcher) {
      const fail = (error: unknown): void => watcher.onError(fromFirebase(error));
      if ('key' in lookup) {
        return onSnapshot(doc(firestore, documentPath(name, lookup.key)), WITH_METADATA, {
          next: (snapshot) => deliver(watcher, snapshot.metadata.fromCache, () => recordsOf(name, snapshot)),
          error: fail,
        });
      }

      // One changed document of three hundred is parsed alone, and the rest keep their identity.
      const parsed = new Map<string, Doc<typeof name>[]>();
      return onSnapshot(build(name, lookup.query), WITH_METADATA, {
        next: (snapshot) =>
          deliver(watcher, snapshot.metadata.fromCache, () => {
            for (const change of snapshot.docChanges()) parsed.delete(change.doc.ref.path);
            return snapshot.docs.flatMap((document) => {
              const records = parsed.get(document.ref.path) ?? recordsOf(name, document);
              parsed.set(document.ref.path, records);
              return records;
            });
          }),
        error: fail,
      });
    },

    async list(name, query) {
      const { docs } = await getDocsFromServer(build(name, query)).catch(rethrow);
      return docs.flatMap((snapshot) => recordsOf(name, snapshot));
    },

    put: (name, key, record) => commit((tx) => tx.set(doc(firestore, documentPath(name, key)), fieldsOf(name, record))),

    putOnce: (name, key, record) =>
      commit(async (tx) => {
        const ref = doc(firestore, documentPath(name, key));
        if (!(await tx.get(ref)).exists()) tx.set(ref, fieldsOf(name, record));
      }),

    patch: (name, key, changes) =>
      commit((tx) => tx.update(doc(firestore, documentPath(name, key)), toStored(changes))),

    remove: (name, key) => commit((tx) => tx.delete(doc(firestore, documentPath(name, key)))),
  };
}
