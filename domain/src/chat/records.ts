import { z } from 'zod';
import { field } from '../common';

const MESSAGE_LENGTH = 4000;
export const MAX_VOICE_SECONDS = 120;
export const MAX_PHOTO_BYTES = 10_000_000;

const ids = z.array(field.id);

export const messageSchema = z.object({
  id: field.id,
  conversationId: field.id,
  /** Null once the sender's account is deleted. */
  senderId: field.id.nullable(),
  kind: z.enum(['text', 'photo', 'voice']),
  text: z.string().max(MESSAGE_LENGTH).nullable(),
  mediaKey: field.mediaKey.nullable(),
  durationSec: z.int().min(1).max(MAX_VOICE_SECONDS).nullable(),
  sentAt: field.serverInstant,
  deleted: z.boolean(),
});
export type ChatMessage = z.infer<typeof messageSchema>;

export const messageDraftSchema = z.object({ text: z.string().trim().min(1).max(MESSAGE_LENGTH) });

/** A photo or recording on this device, as the picker or the recorder hands it over. */
export const mediaFileSchema = z.object({ uri: z.string(), mimeType: z.string() });
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const conversationSchema = z.object({
  /** A team's own conversation has the team's id. */
  id: field.id,
  type: z.enum(['direct', 'team', 'group']),
  /** Null in a direct conversation, as is the title. A group is drawn from one team. */
  teamId: field.id.nullable(),
  title: field.name.nullable(),
  /** Who was chosen for a direct conversation or a group. The members are those of them who may be in it now. */
  chosenIds: ids,
  memberIds: ids,
  guardianIds: ids,
  /** Each guardian's minors among the members, youngest first. */
  wardIds: z.record(field.id, ids),
  /** Everyone who has ever taken part and still has an account, so that old messages keep their names. */
  knownIds: ids,
  names: z.record(field.id, field.name),
  /** Takes no new messages. */
  frozen: z.boolean(),
  /** The next 18th birthday among the members. */
  reviewAt: field.instant.nullable(),
  /** The latest messages without their content, newest first, to count the unread from. */
  recent: z.array(messageSchema.pick({ senderId: true, sentAt: true })),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const readMarkSchema = z.object({ id: field.id, readUpTo: field.instant });
