import { z } from 'zod';
import { field } from '../common';

const authored = z.object({ id: field.id, teamId: field.id, authorId: field.id, createdAt: field.serverInstant });

export const postSchema = authored.extend({ text: z.string().trim().max(4000), mediaKey: field.mediaKey.nullable() });

export const commentSchema = authored.extend({ postId: field.id, text: field.note.min(1) });

export const pollSchema = authored.extend({
  question: z.string().trim().min(1).max(200),
  options: z.array(field.name).min(2).max(6),
  multi: z.boolean(),
  closesAt: field.instant.nullable(),
});

export const voteSchema = z.object({
  id: field.id,
  pollId: field.id,
  userId: field.id,
  optionIdx: z.array(field.count),
});
