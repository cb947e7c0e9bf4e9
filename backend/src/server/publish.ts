import { setTimeout as sleep } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { documentPath, toStored, type CollectionName, type Doc, type DocKey } from '@fifthset/domain';
import { recordOf } from './reader';
import { createWriter, type Fields, type Writer } from './writer';

const TRIES = 12;
const LOST_RACE = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

export interface Publication<Name extends CollectionName> {
  /** When the sources were read, from `db.snapshot`. */
  readAt: Timestamp;
  /** The field that remembers `readAt`. Each job that derives its own part of a shared document names its own. */
  guard?: string;
  /**
   * The fields to write, given the document as it is now: all of them if it is absent. Null writes nothing.
   * What is written to `alongside` commits with it. Runs again after a lost race.
   */
  fields: (current: Doc<Name> | null, alongside: Writer) => Partial<Fields<Name>> | null;
}

export function hasStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  return statuses.includes((error as { code: GrpcStatus }).code);
}

/**
 * Writes derived values in one commit, each unless one derived from a later snapshot is already there.
 *
 * Publish unchanged values too: the newer `readAt` is what stops a slow, older run from overwriting them.
 */
export async function publish<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  keys: readonly DocKey<Name>[],
  { readAt, guard = 'readAt', fields }: Publication<Name>,
): Promise<void> {
  const refs = keys.map((key) => firestore.doc(documentPath(name, key)));

  /** False when the document needs no write. */
  function stage(batch: WriteBatch, current: DocumentSnapshot): boolean {
    const publishedAt: Timestamp | undefined = current.get(guard);
    if (publishedAt && publishedAt >= readAt) return false;

    const value = fields(recordOf(name, current), createWriter(firestore, batch));
    if (!value) return false;

    const stored = { ...toStored(value), [guard]: readAt };
    if (current.exists) batch.update(current.ref, stored, { lastUpdateTime: current.updateTime });
    else batch.create(current.ref, stored);
    return true;
  }

  for (let attempt = 1; ; attempt++) {
    const batch = firestore.batch();
    const staged = (await firestore.getAll(...refs)).map((current) => stage(batch, current));
    if (!staged.includes(true)) return;

    try {
      await batch.commit();
      return;
    } catch (error) {
      if (attempt === TRIES || !hasStatus(error, LOST_RACE)) throw error;
      await sleep(Math.random() * 25 * attempt);
    }
  }
}
