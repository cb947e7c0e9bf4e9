import { z } from 'zod';
import { mediaFileSchema } from '../chat/records';
import { field } from '../common';

export const POLL_OPTIONS = { min: 2, max: 6 } as const;

const authored = z.object({ id: field.id, teamId: field.id, authorId: field.id, createdAt: field.serverInstant });

export const postSchema = authored.extend({ text: z.string().trim().max(4000), mediaKey: field.mediaKey.nullable() });
export type Post = z.infer<typeof postSchema>;

export const postDraftSchema = postSchema
  .pick({ text: true })
  .extend({ photo: mediaFileSchema.nullable() })
  .refine(({ text, photo }) => text !== '' || photo !== null, { path: ['text'], params: { refusal: 'postEmpty' } });
export type PostDraft = z.infer<typeof postDraftSchema>;

export const commentSchema = authored.extend({ postId: field.id, text: field.note.min(1) });
export type PostComment = z.infer<typeof commentSchema>;

export const commentDraftSchema = commentSchema.pick({ text: true });

export const pollSchema = authored.extend({
  question: z.string().trim().min(1).max(200),
  options: z.array(field.name).min(POLL_OPTIONS.min).max(POLL_OPTIONS.max),
  multi: z.boolean(),
  closesAt: field.instant.nullable(),
});
export type Poll = z.infer<typeof pollSchema>;

export const voteSchema = z.object({
  id: field.id,
  pollId: field.id,
  userId: field.id,
  optionIdx: z.array(field.count),
});
export type Vote = z.infer<typeof voteSchema>;
