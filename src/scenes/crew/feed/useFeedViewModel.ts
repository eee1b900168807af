import {useCallback, useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListFeedInfiniteQuery} from 'data/redux/crews/queries';
import {
  getPostKey,
  type Crew,
  type CrewPost,
  type SharedNight,
} from 'features/crews';

export type FeedViewModel = {
  /** Oldest first, with pending posts last. */
  postsQuery: Query<CrewPost[]>;
  menuPost: CrewPost | undefined;
  night: SharedNight | null;
  loadOlderPosts(): void;
  openMenu(post: CrewPost | null): void;
  openNight(night: SharedNight | null): void;
};

export function useFeedViewModel(crew: Crew): FeedViewModel {
  const {data, isError, refetch, hasNextPage, fetchNextPage} =
    useListFeedInfiniteQuery(crew.id);
  // The menu follows its post, which can be published or deleted while it is open.
  const [menuPostKey, setMenuPostKey] = useState<string | null>(null);
  const [night, setNight] = useState<SharedNight | null>(null);
  const posts = useMemo(
    () => data?.pages.flatMap(page => page.posts).reverse(),
    [data],
  );
  const isAwaitingHistory =
    posts?.length === 0 &&
    (crew.status === 'restoring' ||
      (crew.status === 'active' && crew.historyCursor !== null));

  return {
    postsQuery: {data: isAwaitingHistory ? undefined : posts, isError, refetch},
    menuPost: posts?.find(post => getPostKey(post) === menuPostKey),
    night,
    loadOlderPosts: () => hasNextPage && fetchNextPage(),
    openMenu: useCallback(post => setMenuPostKey(post && getPostKey(post)), []),
    openNight: setNight,
  };
}
