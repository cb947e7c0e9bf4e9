import { useTranslation } from 'react-i18next';
import { isCoachOf, type Poll, type Post, type PostComment } from '@fifthset/domain';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useConfirmedAction } from '../useConfirmedAction';

export type FeedRecord = Post | Poll | PostComment;

export function kindOf(record: FeedRecord): 'post' | 'poll' | 'comment' {
  if ('postId' in record) return 'comment';
  return 'question' in record ? 'poll' : 'post';
}

/** Authors delete their own, and a coach has the server delete another's. Null for everyone else. */
export function useRemoval(record: FeedRecord, onRemoved?: () => void): (() => void) | null {
  const { t } = useTranslation(['feed', 'common']);
  const { call, documents } = useServices();
  const access = useAccess();
  const own = record.authorId === access.id;
  const kind = kindOf(record);

  function remove(): Promise<void> {
    const { id } = record;
    if ('postId' in record) {
      const { postId } = record;
      return own ? documents.remove('comments', [postId, id]) : call('removeComment', { postId, commentId: id });
    }
    if (kind === 'poll') return own ? documents.remove('polls', id) : call('removePoll', { pollId: id });
    return own ? documents.remove('posts', id) : call('removePost', { postId: id });
  }

  const { run } = useConfirmedAction(
    () => ({ title: t(`${kind}.deleteTitle`), message: t(`${kind}.deleteMessage`), confirm: t('common:delete') }),
    async () => {
      await remove();
      onRemoved?.();
    },
  );

  return own || isCoachOf(access, record.teamId) ? run : null;
}
