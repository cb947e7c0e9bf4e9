import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COUNTED } from '@fifthset/domain';
import { Button } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocuments } from '../../hooks/useDocuments';
import { formatCount } from '../../utils/chat';

export function CommentsButton({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  const count = useDocuments('comments', { parentId: postId, limit: MAX_COUNTED + 1 }).data?.length;

  return (
    <Button
      variant="secondary"
      size="small"
      icon="chatbubble-outline"
      label={count ? t('comment.count', { count, shown: formatCount(count) }) : t('comment.title')}
      onPress={() => navigation.navigate('Post', { postId })}
    />
  );
}
