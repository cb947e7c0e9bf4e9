import { z } from 'zod';
import { field, unique } from '../common';

export type ChatRefusal =
  'directChatNotAllowed' | 'minorCannotStartChat' | 'notAPhoto' | 'notTeammates' | 'photoTooLarge';

export const newGroupSchema = z.object({
  requestId: field.requestId,
  teamId: field.id,
  title: field.name,
  /** Beside the creator. With only one, a group would be a way round the rules for direct conversations. */
  userIds: z.array(field.id).overwrite(unique).min(2).max(100),
});

const opened = z.object({ conversationId: field.id });

export const chatCalls = {
  openDirectChat: { input: z.object({ userId: field.id }), output: opened },
  openTeamChat: { input: z.object({ teamId: field.id }), output: opened },
  createGroupChat: { input: newGroupSchema, output: opened },
  leaveGroupChat: { input: opened, output: z.void() },
};
