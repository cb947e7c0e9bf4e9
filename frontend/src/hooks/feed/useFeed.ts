import { useState } from 'react';
import { mergeNewestFirst, type Poll, type Post } from '@fifthset/domain';
import { allLoaded, mapLoadable } from '../loadables';
import { useDocuments, type Paged } from '../useDocuments';

const FIRST_PAGE = 15;

/** A team's posts and polls as one live list, newest first. */
export function useFeed(teamId: string): Paged<Post | Poll> {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = { where: [['teamId', '==', teamId]], orderBy: ['createdAt', 'desc'], limit } as const;
  const options = { holdPrevious: limit > FIRST_PAGE };

  const feed = mapLoadable(
    allLoaded({ posts: useDocuments('posts', query, options), polls: useDocuments('polls', query, options) }),
    ({ posts, polls }) => mergeNewestFirst<Post | Poll>([posts, polls], limit),
  );
  return { ...feed, loadMore: feed.data?.length === limit ? () => setLimit(limit * 2) : undefined };
}
