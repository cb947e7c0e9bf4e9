import { z } from 'zod';
import { field } from '../common';

export const conversationSchema = z.object({
  id: field.id,
  type: z.enum(['direct', 'team', 'group']),
  teamId: field.id.nullable(),
  memberIds: z.array(field.id),
  guardianIds: z.array(field.id),
  /** When each guardian's part ends: the 18th birthday of their youngest minor here. */
  guardianUntil: z.record(field.id, field.instant),
  /** Takes no new messages. */
  frozen: z.boolean(),
});

export const messageSchema = z.object({
  id: field.id,
  conversationId: field.id,
  /** Null once the sender's account is deleted. */
  senderId: field.id.nullable(),
  kind: z.enum(['text', 'photo', 'voice']),
  text: z.string().max(4000).nullable(),
  mediaKey: field.mediaKey.nullable(),
  durationSec: z.int().min(1).max(120).nullable(),
  sentAt: field.serverInstant,
  deleted: z.boolean(),
});

export const readMarkSchema = z.object({ id: field.id, readUpTo: field.instant });
