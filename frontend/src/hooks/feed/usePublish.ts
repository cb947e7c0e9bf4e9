import { useRef } from 'react';
import {
  isPollClosed,
  newOwnedId,
  pollFromDraft,
  Refusal,
  type PollDraft,
  type Post,
  type PostDraft,
} from '@fifthset/domain';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';

interface Publish {
  post: (draft: PostDraft) => Promise<void>;
  poll: (draft: PollDraft) => Promise<void>;
  comment: (postId: string, text: string) => Promise<void>;
}

type Write = (authored: Omit<Post, 'text' | 'mediaKey'>) => Promise<void>;

/** Writes to a team's feed. */
export function usePublish(teamId: string): Publish {
  const { documents, media } = useServices();
  const { id: authorId } = useSignedInUser();
  const unanswered = useRef<{ id: string; content: string }>(null);

  /** The same draft keeps its id, so a retry doubles nothing. An edited one must not pass for one that has arrived. */
  async function publish(draft: unknown, write: Write): Promise<void> {
    const content = JSON.stringify(draft);
    if (unanswered.current?.content !== content) unanswered.current = { id: newOwnedId(authorId), content };

    await write({ id: unanswered.current.id, teamId, authorId, createdAt: Date.now() });
    unanswered.current = null;
  }

  return {
    post: ({ text, photo }) =>
      publish({ text, photo }, async (authored) => {
        const { id } = authored;
        if (photo) await media?.put(id, photo);
        await documents.putOnce('posts', id, { ...authored, text, mediaKey: photo && id });
      }),

    poll: (draft) =>
      publish(draft, async (authored) => {
        const poll = { ...authored, ...pollFromDraft(draft) };
        if (isPollClosed(poll, authored.createdAt)) throw new Refusal('closesInPast');
        await documents.putOnce('polls', poll.id, poll);
      }),

    comment: (postId, text) =>
      publish(text, (authored) => documents.putOnce('comments', [postId, authored.id], { ...authored, postId, text })),
  };
}
