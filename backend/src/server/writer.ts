import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { documentPath, toStored, type CollectionName, type Doc, type DocKey } from '@fifthset/domain';

export type Fields<Name extends CollectionName> = Omit<Doc<Name>, 'id'> & { id?: string };

/** Writes that commit together. */
export interface Writer {
  set<Name extends CollectionName>(name: Name, key: DocKey<Name>, record: Fields<Name>): void;
  /** Replaces the given top-level fields. The commit fails if the document is absent. */
  update<Name extends CollectionName>(name: Name, key: DocKey<Name>, changes: Partial<Fields<Name>>): void;
  delete<Name extends CollectionName>(name: Name, key: DocKey<Name>): void;
}

/** What a transaction and a batch have in common. */
interface WriteTarget {
  set(ref: DocumentReference, fields: DocumentData): unknown;
  update(ref: DocumentReference, fields: DocumentData): unknown;
  delete(ref: DocumentReference): unknown;
}

export function createWriter(firestore: Firestore, target: WriteTarget): Writer {
  return {
    set: (name, key, record) => void target.set(firestore.doc(documentPath(name, key)), toStored(record)),
    update: (name, key, changes) => void target.update(firestore.doc(documentPath(name, key)), toStored(changes)),
    delete: (name, key) => void target.delete(firestore.doc(documentPath(name, key))),
  };
}
