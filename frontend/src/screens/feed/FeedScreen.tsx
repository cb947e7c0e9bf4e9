import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMemberOf, type Poll, type Post } from '@fifthset/domain';
import { MenuSheet, Notice, QueryList, Screen } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useFeed } from '../../hooks/feed/useFeed';
import { useTeamConversation } from '../../hooks/feed/useTeamConversation';
import { allLoaded, mapLoadable } from '../../hooks/loadables';
import type { ScreenProps } from '../../types/routes';
import { nameIn } from '../../utils/chat';
import { ConnectionBanner } from '../chat/ConnectionBanner';
import { CommentsButton } from './CommentsButton';
import { PollCard } from './PollCard';
import { PostCard } from './PostCard';

export function FeedScreen({ navigation, route }: ScreenProps<'Feed'>): ReactNode {
  const { t } = useTranslation('feed');
  const { teamId } = route.params;
  const isMember = isMemberOf(useAccess(), teamId);
  const team = useTeamConversation(teamId);
  const feed = useFeed(teamId);
  const items = mapLoadable(allLoaded({ feed, team }), (loaded) => loaded.feed);
  const [adding, setAdding] = useState(false);

  function renderItem(item: Post | Poll): ReactElement {
    const author = nameIn(team.data, item.authorId);
    if ('question' in item) return <PollCard poll={item} author={author} />;

    return (
      <PostCard post={item} author={author}>
        <CommentsButton postId={item.id} />
      </PostCard>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={team.data?.title}
      scroll={false}
      add={isMember && { label: t('add'), onPress: () => setAdding(true) }}
    >
      {items.data && <ConnectionBanner />}
      <QueryList
        query={{ ...items, loadMore: feed.loadMore }}
        skeleton={[160, 240]}
        header={items.data && !isMember && <Notice tone="info" icon="shield-checkmark-outline" text={t('readOnly')} />}
        renderItem={renderItem}
        empty={{ icon: 'newspaper-outline', title: t('empty'), text: t('emptyHelp') }}
      />
      {adding && (
        <MenuSheet
          title={t('add')}
          items={[
            { label: t('post.new'), icon: 'create-outline', onPress: () => navigation.navigate('NewPost', { teamId }) },
            { label: t('poll.new'), icon: 'podium-outline', onPress: () => navigation.navigate('NewPoll', { teamId }) },
          ]}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
