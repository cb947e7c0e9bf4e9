import { GrpcStatus, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import {
  chunks,
  documentPath,
  toStored,
  type CollectionName,
  type Doc,
  type DocKey,
  type Query,
} from '@fifthset/domain';
import { inParallel } from './inParallel';
import { hasStatus, publish, type Publication } from './publish';
import { buildQuery, createReader, type Reader } from './reader';
import { createWriter, type Writer } from './writer';

/** Keeps a commit of the largest records under Firestore's 10 MB. */
const BATCH_SIZE = 200;
/** Thousands of large records in flight at once would outlast a commit's deadline. */
const BATCHES_AT_ONCE = 4;

export type Transaction = Reader & Writer;

/** Firestore, typed and validated by the domain's table of collections. */
export interface Database extends Reader {
  /** Locks what it reads. All reads come before the first write; frequent work runs no query in here. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Reads one consistent state without locking, and says which, for `publish`. */
  snapshot<T>(read: (reader: Reader) => Promise<T>): Promise<{ value: T; readAt: Timestamp }>;
  publish<Name extends CollectionName>(name: Name, key: DocKey<Name>, publication: Publication<Name>): Promise<void>;
  /** Like `publish`, for any number of documents, committed in batches. */
  publishEach<Name extends CollectionName>(
    name: Name,
    keys: readonly DocKey<Name>[],
    publication: Publication<Name>,
  ): Promise<void>;
  /** A few writes that commit together. */
  write(writes: (writer: Writer) => void): Promise<void>;
  /** Any number of writes, committed in batches. */
  writeEach<T>(items: readonly T[], write: (writer: Writer, item: T) => void): Promise<void>;
  /** Creates those of the top-level records that are absent, and never touches one that exists. */
  createMissing<Name extends CollectionName>(name: Name, records: readonly Doc<Name>[]): Promise<void>;
  /** Deletes every match, tombstones too, in pages. `nested` collections go first, so that a crash strands nothing. */
  deleteAll<Name extends CollectionName>(name: Name, query: Query<Name>, nested?: CollectionName[]): Promise<void>;
}

async function inBatches<T>(items: readonly T[], commit: (some: T[]) => Promise<void>): Promise<void> {
  await inParallel(chunks(items, BATCH_SIZE), commit, BATCHES_AT_ONCE);
}

export function openDatabase(firestore: Firestore): Database {
  firestore.settings({ ignoreUndefinedProperties: true });

  async function createAbsent(name: CollectionName, records: { id: string }[]): Promise<void> {
    const refs = records.map(({ id }) => firestore.doc(documentPath(name, id)));
    const found = await firestore.getAll(...refs, { fieldMask: [] });
    const absent = records.filter((_, index) => !found[index]?.exists);
    if (absent.length === 0) return;

    const batch = firestore.batch();
    for (const record of absent) batch.create(firestore.doc(documentPath(name, record.id)), toStored(record));
    try {
      await batch.commit();
    } catch (error) {
      if (!hasStatus(error, [GrpcStatus.ALREADY_EXISTS])) throw error;
      await createAbsent(name, absent);
    }
  }

  const db: Database = {
    ...createReader(firestore),

    transaction: (work) =>
      firestore.runTransaction((tx) => work({ ...createReader(firestore, tx), ...createWriter(firestore, tx) })),

    snapshot: (read) =>
      firestore.runTransaction(
        async (tx) => {
          const readTimes: Timestamp[] = [];
          const value = await read(createReader(firestore, tx, (at) => readTimes.push(at)));
          return { value, readAt: readTimes.reduce((earliest, at) => (at < earliest ? at : earliest)) };
        },
        { readOnly: true },
      ),

    publish: (name, key, publication) => publish(firestore, name, [key], publication),

    publishEach: (name, keys, publication) => inBatches(keys, (some) => publish(firestore, name, some, publication)),

    async write(writes) {
      const batch = firestore.batch();
      writes(createWriter(firestore, batch));
      await batch.commit();
    },

    writeEach: (items, write) =>
      inBatches(items, (some) => db.write((writer) => some.forEach((item) => write(writer, item)))),

    createMissing: (name, records) => inBatches(records, (some) => createAbsent(name, some)),

    async deleteAll(name, query, nested = []) {
      const { docs } = await buildQuery(firestore, name, query).select().limit(BATCH_SIZE).get();
      if (docs.length === 0) return;

      for (const child of nested) await inParallel(docs, ({ id }) => db.deleteAll(child, { parentId: id }));
      const batch = firestore.batch();
      for (const { ref } of docs) batch.delete(ref);
      await batch.commit();
      if (docs.length === BATCH_SIZE) await db.deleteAll(name, query, nested);
    },
  };
  return db;
}
