import { z } from 'zod';
import { field } from '../common';

export type FeedRefusal = 'closesInPast' | 'optionRepeated' | 'pollClosed' | 'postEmpty';

/** A coach's removals. Authors delete their own directly. */
export const feedCalls = {
  removePost: { input: z.object({ postId: field.id }), output: z.void() },
  removeComment: { input: z.object({ postId: field.id, commentId: field.id }), output: z.void() },
  removePoll: { input: z.object({ pollId: field.id }), output: z.void() },
};
