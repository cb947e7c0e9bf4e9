import type { PropsWithChildren, ReactNode } from 'react';
import type { Post } from '@fifthset/domain';
import { Card, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { StoredPhoto } from '../chat/StoredPhoto';
import { Byline } from './Byline';

interface Props extends PropsWithChildren {
  post: Post;
  author: string;
  onRemoved?: () => void;
}

export function PostCard({ post, author, onRemoved, children }: Props): ReactNode {
  const { media } = useServices();

  return (
    <Card>
      <Byline record={post} author={author} onRemoved={onRemoved} />
      {!!post.text && <Text selectable>{post.text}</Text>}
      {media && post.mediaKey !== null && <StoredPhoto mediaKey={post.mediaKey} from={author} />}
      {children}
    </Card>
  );
}
