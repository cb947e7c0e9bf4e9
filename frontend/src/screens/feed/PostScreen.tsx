import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commentDraftSchema, isMemberOf, type Conversation, type Post } from '@fifthset/domain';
import { Card, PendingScreen, QueryList, Screen, Section, Text } from '../../components/ui';
import { useAccess } from '../../context/user';
import { usePublish } from '../../hooks/feed/usePublish';
import { useTeamConversation } from '../../hooks/feed/useTeamConversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocument, usePagedDocuments } from '../../hooks/useDocuments';
import type { ScreenProps } from '../../types/routes';
import { nameIn } from '../../utils/chat';
import { ConnectionBanner } from '../chat/ConnectionBanner';
import { TextComposer } from '../chat/TextComposer';
import { Byline } from './Byline';
import { PostCard } from './PostCard';

const FIRST_PAGE = 20;

function OpenPost({ post, team }: { post: Post; team: Conversation }): ReactNode {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  const isMember = isMemberOf(useAccess(), post.teamId);
  const publish = usePublish(post.teamId);
  const comments = usePagedDocuments('comments', {
    parentId: post.id,
    orderBy: ['createdAt', 'desc'],
    limit: FIRST_PAGE,
  });

  return (
    <Screen
      title={t('post.title')}
      subtitle={team.title}
      scroll={false}
      footer={
        isMember && (
          <TextComposer
            label={t('comment.label')}
            schema={commentDraftSchema}
            onSend={(text) => publish.comment(post.id, text)}
          />
        )
      }
    >
      <ConnectionBanner />
      <QueryList
        query={comments}
        header={
          <>
            <PostCard post={post} author={nameIn(team, post.authorId)} onRemoved={navigation.goBack} />
            {!!comments.data?.length && <Section title={t('comment.newestFirst')} />}
          </>
        }
        renderItem={(comment) => (
          <Card>
            <Byline record={comment} author={nameIn(team, comment.authorId)} />
            <Text selectable>{comment.text}</Text>
          </Card>
        )}
        empty={{ icon: 'chatbubble-outline', title: t('comment.empty'), text: t('comment.emptyHelp') }}
      />
    </Screen>
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation('feed');
  const post = useDocument('posts', route.params.postId);
  const team = useTeamConversation(post.data?.teamId);
  if (post.data && team.data) return <OpenPost key={post.data.id} post={post.data} team={team.data} />;

  return <PendingScreen title={t('post.title')} query={post.data ? team : post} skeleton={[160, 96]} />;
}
