import type { z } from 'zod';
import * as account from './account/records';
import * as chat from './chat/records';
import * as events from './events/records';
import * as feed from './feed/records';
import * as guardians from './guardians/records';
import * as load from './load/records';
import * as tabata from './tabata/records';
import * as teams from './teams/records';
import * as assignments from './training/assignments/records';
import * as exercises from './training/exercises/records';
import * as plans from './training/plans/records';
import * as progress from './training/progress/records';
import * as workouts from './training/workouts/records';
import * as wellness from './wellness/records';

interface Collection {
  schema: z.ZodType<{ id: string }>;
  /** The collection that this one is nested in. */
  parent?: string;
  /** Set for records that travel through the outbox: the field that names their owner. */
  syncedBy?: 'ownerId' | 'athleteId';
  /** A field that takes the server's clock when the app writes the record. */
  serverTime?: string;
}

const table = {
  users: { schema: account.userSchema },
  access: { schema: account.accessSchema },
  deletions: { schema: account.deletionSchema },
  guardianLinks: { schema: guardians.guardianLinkSchema },

  clubs: { schema: teams.clubSchema },
  teams: { schema: teams.teamSchema },
  memberships: { schema: teams.membershipSchema },
  teamInvites: { schema: teams.teamInviteSchema },
  inviteCodes: { schema: teams.inviteCodeSchema },
  rateLimits: { schema: teams.rateLimitSchema },

  exercises: { schema: exercises.exerciseSchema, syncedBy: 'ownerId' },
  plans: { schema: plans.planSchema, syncedBy: 'ownerId' },
  assignmentBatches: { schema: assignments.assignmentBatchSchema },
  assignments: { schema: assignments.assignmentSchema },
  skips: { schema: assignments.skipSchema },
  workingMaxes: { schema: assignments.workingMaxesSchema },
  sessions: { schema: workouts.sessionSchema, syncedBy: 'athleteId' },
  setLogs: { schema: workouts.setLogSchema, parent: 'sessions' },
  exerciseStats: { schema: progress.exerciseStatsSchema },
  exerciseRecords: { schema: progress.exerciseRecordSchema },

  dailyLoad: { schema: load.dailyLoadSchema },
  loadSummaries: { schema: load.loadSummarySchema },
  inbox: { schema: load.noticeSchema, parent: 'users' },

  events: { schema: events.eventSchema },
  rsvps: { schema: events.rsvpSchema, parent: 'events' },
  participations: { schema: events.participationSchema, parent: 'events' },
  attendanceSheets: { schema: events.attendanceSheetSchema },

  wellness: { schema: wellness.checkInSchema, syncedBy: 'athleteId' },
  painEntries: { schema: wellness.painEntrySchema, syncedBy: 'athleteId' },

  conversations: { schema: chat.conversationSchema },
  messages: { schema: chat.messageSchema, parent: 'conversations', serverTime: 'sentAt' },
  reads: { schema: chat.readMarkSchema, parent: 'users' },

  posts: { schema: feed.postSchema, serverTime: 'createdAt' },
  comments: { schema: feed.commentSchema, parent: 'posts', serverTime: 'createdAt' },
  polls: { schema: feed.pollSchema, serverTime: 'createdAt' },
  votes: { schema: feed.voteSchema, parent: 'polls' },

  tabataTemplates: { schema: tabata.tabataTemplateSchema, syncedBy: 'ownerId' },
} as const satisfies Record<string, Collection>;

type Table = typeof table;
type NamesWith<Shape> = { [Name in CollectionName]: Table[Name] extends Shape ? Name : never }[CollectionName];

export type CollectionName = keyof Table;
export type SyncedName = NamesWith<{ syncedBy: string }>;
type Docs = { [Name in CollectionName]: z.output<Table[Name]['schema']> };
export type Doc<Name extends CollectionName> = Docs[Name];
/** A document's id, or `[parentId, id]` in a nested collection. */
export type DocKey<Name extends CollectionName> =
  Name extends NamesWith<{ parent: string }> ? readonly [parentId: string, id: string] : string;

export const collections: Record<CollectionName, Collection> = table;

export function isSynced(name: CollectionName): name is SyncedName {
  return collections[name].syncedBy !== undefined;
}

/** Null for a nested collection with no parent given, which is then searched across all parents. */
export function collectionPath(name: CollectionName, parentId?: string): string | null {
  const { parent } = collections[name];
  if (!parent) return name;
  return parentId === undefined ? null : `${parent}/${parentId}/${name}`;
}

export function documentPath(name: CollectionName, key: DocKey<CollectionName>): string {
  return typeof key === 'string' ? `${name}/${key}` : `${collectionPath(name, key[0])}/${key[1]}`;
}

/** A synced record is never removed, or a late replay would bring it back: it is replaced by a marker. */
export function isTombstone(name: CollectionName, fields: Record<string, unknown>): boolean {
  return isSynced(name) && fields.deleted === true;
}

/** Stored fields as a record. Null when nothing is stored, or only the tombstone of a synced record. */
export function fromStored<Name extends CollectionName>(
  name: Name,
  id: string,
  fields: Record<string, unknown> | undefined,
): Doc<Name> | null {
  if (!fields || isTombstone(name, fields)) return null;
  return collections[name].schema.parse({ ...fields, id }) as Doc<Name>;
}

/** A record's fields as stored: the id is the document's name and is not repeated inside it. */
export function toStored({ id, ...fields }: { id?: string }): Record<string, unknown> {
  return fields;
}
