import { useState } from 'react';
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

/** Writes to a team's feed. An id lasts until it has been stored, so trying again after a lost answer doubles nothing. */
export function usePublish(teamId: string): Publish {
  const { documents, media } = useServices();
  const { id: authorId } = useSignedInUser();
  const [id, setId] = useState(() => newOwnedId(authorId));

  async function publish(write: (authored: Omit<Post, 'text' | 'mediaKey'>) => Promise<void>): Promise<void> {
    await write({ id, teamId, authorId, createdAt: Date.now() });
    setId(newOwnedId(authorId));
  }

  return {
    post: ({ text, photo }) =>
      publish(async (authored) => {
        if (photo) await media?.put(id, photo);
        await documents.putOnce('posts', id, { ...authored, text, mediaKey: photo && id });
      }),

    poll: (draft) =>
      publish(async (authored) => {
        const poll = { ...authored, ...pollFromDraft(draft) };
        if (isPollClosed(poll, authored.createdAt)) throw new Refusal('closesInPast');
        await documents.putOnce('polls', id, poll);
      }),

    comment: (postId, text) =>
      publish((authored) => documents.putOnce('comments', [postId, id], { ...authored, postId, text })),
  };
}
