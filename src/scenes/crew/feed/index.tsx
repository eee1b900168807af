import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {QueryContent} from 'components/QueryContent';
import {hasCrewEnded, type Crew} from 'features/crews';
import {translate} from 'i18n';

import {ExitButton} from '../parts/ExitButton';
import {Composer} from './Composer';
import {NightSheet} from './NightSheet';
import {PostList} from './PostList';
import {PostMenu} from './PostMenu';
import {useFeedViewModel} from './useFeedViewModel';

const SKELETON_HEIGHTS = [56, 132, 56, 84];

type FeedProps = {crew: Crew; onInvite(): void};

function EmptyFeed({crew, onInvite}: FeedProps): ReactElement | null {
  return crew.status === 'active' ? (
    <EmptyState
      icon={MessagesSquare}
      title={translate('crews.feed.emptyTitle')}
      message={translate('crews.feed.emptyMessage')}>
      <Button
        label={translate('crews.feed.invite')}
        icon={UserPlus}
        onPress={onInvite}
      />
    </EmptyState>
  ) : null;
}

export function Feed({crew, onInvite}: FeedProps): ReactElement {
  const viewModel = useFeedViewModel(crew);
  const {postsQuery, menuPost, night} = viewModel;
  return (
    <>
      {postsQuery.data?.length ? (
        <PostList crew={crew} posts={postsQuery.data} viewModel={viewModel} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow px-4 pt-2">
          <QueryContent query={postsQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {() => <EmptyFeed crew={crew} onInvite={onInvite} />}
          </QueryContent>
        </ScrollView>
      )}
      {hasCrewEnded(crew) ? (
        <View className="px-4 pb-3 pt-2">
          <ExitButton crew={crew} />
        </View>
      ) : (
        <Composer crewId={crew.id} />
      )}
      {menuPost && (
        <PostMenu
          crew={crew}
          post={menuPost}
          onClose={() => viewModel.openMenu(null)}
        />
      )}
      {night && (
        <NightSheet night={night} onClose={() => viewModel.openNight(null)} />
      )}
    </>
  );
}
