import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {View, type NativeScrollEvent} from 'react-native';

import {IconButton} from 'components/IconButton';
import {getPostKey, type Crew, type CrewPost} from 'features/crews';
import {translate} from 'i18n';

import {PostView} from '../parts/PostView';
import type {FeedViewModel} from './useFeedViewModel';

/** Within this share of the list's height from its end, the list follows new posts. */
const FOLLOW_THRESHOLD = 0.4;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

const PostRow = memo(PostView);

type PostListProps = {crew: Crew; posts: CrewPost[]; viewModel: FeedViewModel};

function isNearEnd(event: NativeScrollEvent): boolean {
  const {contentSize, contentOffset, layoutMeasurement} = event;
  const distance =
    contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

export function PostList({
  crew,
  posts,
  viewModel,
}: PostListProps): ReactElement {
  const listRef = useRef<FlashListRef<CrewPost>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const lastPost = posts[posts.length - 1];
  const lastOwnClientId =
    lastPost.authorRef === crew.myRef ? lastPost.clientId : null;
  const shownClientId = useRef(lastOwnClientId);

  // The user's own new post comes into view from anywhere in the history.
  useEffect(() => {
    if (lastOwnClientId && lastOwnClientId !== shownClientId.current) {
      shownClientId.current = lastOwnClientId;
      listRef.current?.scrollToEnd({animated: true});
    }
  }, [lastOwnClientId]);

  return (
    <View
      className="flex-1"
      // The keyboard, a banner or a longer draft shrinks the list, which would cover the latest post.
      onLayout={() =>
        isFollowing && listRef.current?.scrollToEnd({animated: false})
      }>
      <FlashList
        ref={listRef}
        data={posts}
        keyExtractor={getPostKey}
        getItemType={post => post.content?.kind}
        renderItem={({item}) => (
          <PostRow
            crew={crew}
            post={item}
            onOpenMenu={viewModel.openMenu}
            onOpenNight={viewModel.openNight}
          />
        )}
        contentContainerStyle={{paddingHorizontal: 16}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={viewModel.loadOlderPosts}
        onStartReachedThreshold={1}
        onScroll={({nativeEvent}) => setIsFollowing(isNearEnd(nativeEvent))}
      />
      {!isFollowing && (
        <View className="absolute bottom-3 right-4 rounded-md border border-controlBorder">
          <IconButton
            icon={ArrowDown}
            label={translate('crews.feed.latest')}
            onPress={() => listRef.current?.scrollToEnd({animated: true})}
          />
        </View>
      )}
    </View>
  );
}
