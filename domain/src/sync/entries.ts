import { z } from 'zod';
import {
  collections,
  documentPath,
  isSynced,
  toStored,
  type CollectionName,
  type Doc,
  type SyncedName,
} from '../collections';
import { field, HOUR_MS, type Day } from '../common';
import { MAX_SETS_PER_WORKOUT, setLogSchema, type LoggedSet } from '../training/workouts/records';
import type { SyncStamp } from './stamps';

/** A synced record before the outbox has stamped it. */
type Unstamped<Name extends SyncedName> = Omit<Doc<Name>, keyof SyncStamp>;

/** One change to one document. A session always travels with all of its sets. */
export type Write =
  | { [Name in SyncedName]: { collection: Name; record: Unstamped<Name> } }[Exclude<SyncedName, 'sessions'>]
  | { collection: 'sessions'; record: Unstamped<'sessions'>; sets: readonly LoggedSet[] }
  | { collection: SyncedName; deleteId: string };

export const outboxEntrySchema = z.object({
  collection: z.custom<SyncedName>((name) => isSynced(name as CollectionName)),
  id: field.id,
  /** Null deletes the document. */
  record: z.looseObject({ id: field.id }).nullable(),
  sets: z.array(setLogSchema).max(MAX_SETS_PER_WORKOUT),
  ...field.syncStamp,
  /** Why the server said no. The entry stays on the device until it is retried or discarded. */
  refused: z.enum(['futureDate', 'notAllowed']).nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type SessionEntry = OutboxEntry & { record: Doc<'sessions'> | null };

export function writtenId(write: Write): string {
  return 'deleteId' in write ? write.deleteId : write.record.id;
}

/** Validates a write against its record's schema, so that a mistake shows now and not at the next sync. */
export function newOutboxEntry(write: Write, stamp: SyncStamp): OutboxEntry {
  const id = writtenId(write);
  const sets = 'sets' in write ? write.sets : [];

  return outboxEntrySchema.parse({
    collection: write.collection,
    id,
    record: 'record' in write ? collections[write.collection].schema.parse({ ...write.record, ...stamp }) : null,
    sets: sets.map((set, position) => ({
      ...set,
      // Padded, so that Firestore's order by id is the order in the workout.
      id: String(position).padStart(3, '0'),
      sessionId: id,
      writeId: stamp.writeId,
    })),
    ...stamp,
    refused: null,
  });
}

export function restamped(entry: OutboxEntry, updatedAt: number): OutboxEntry {
  return { ...entry, updatedAt, record: entry.record && { ...entry.record, updatedAt } };
}

/** What a person would know the record by. */
export function describeEntry({ record }: OutboxEntry): { name?: string; date?: Day } {
  return { name: field.name.safeParse(record?.name).data, date: field.day.safeParse(record?.date).data };
}

/** The first zone on Earth to reach a new day is this far ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

/** Rules give no reason. The record passed its schema when it was saved, which leaves its date or its account. */
export function markRefused(entry: OutboxEntry, serverNow: number): OutboxEntry {
  const { date } = describeEntry(entry);
  return { ...entry, refused: date && Date.parse(date) > serverNow + EARLIEST_ZONE_MS ? 'futureDate' : 'notAllowed' };
}

/** The documents that an entry writes, all in one commit. `syncedAt` is the SDK's marker for the server's time. */
export function storedDocuments(
  entry: OutboxEntry,
  ownerId: string,
  syncedAt: unknown,
): { path: string; fields: Record<string, unknown> }[] {
  const { collection, id, record, sets, updatedAt, writeId } = entry;
  const tombstone = { [String(collections[collection].syncedBy)]: ownerId, deleted: true, updatedAt, writeId };

  return [
    { path: documentPath(collection, id), fields: { ...(record ? toStored(record) : tombstone), syncedAt } },
    ...sets.map((set) => ({ path: documentPath('setLogs', [id, set.id]), fields: toStored(set) })),
  ];
}
