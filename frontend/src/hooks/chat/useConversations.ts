import { useMemo } from 'react';
import { unreadIn, type Conversation } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocuments, useDocumentUnion } from '../useDocuments';

export interface ListedConversation extends Conversation {
  unread: number;
}

const lastActiveAt = ({ recent }: Conversation): number => recent[0]?.sentAt ?? 0;

/** Every conversation that the user is in as a member or a guardian, the latest first. */
export function useConversations(): Loadable<ListedConversation[]> {
  const { id: userId } = useSignedInUser();
  const conversations = useDocumentUnion('conversations', [
    { where: [['memberIds', 'array-contains', userId]] },
    { where: [['guardianIds', 'array-contains', userId]] },
  ]);
  const marks = useDocuments('reads', { parentId: userId });

  return useMemo(
    () =>
      mapLoadable(allLoaded({ conversations, marks }), (loaded) => {
        const readUpTo = new Map(loaded.marks.map((mark) => [mark.id, mark.readUpTo]));
        return loaded.conversations
          .map((each) => ({ ...each, unread: unreadIn(each, userId, readUpTo.get(each.id)) }))
          .sort((a, b) => lastActiveAt(b) - lastActiveAt(a));
      }),
    [conversations, marks, userId],
  );
}
