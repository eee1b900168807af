import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {MATCH_CARD_HEIGHT, MatchCard} from 'components/MatchCard';
import {QueryContent} from 'components/QueryContent';
import {Text} from 'components/Text';
import {useListMatchesInfiniteQuery} from 'data/redux/matches/queries';

type FilteredMatchListProps = {
  filter: {playerId: string} | {courtId: string};
  emptyText: string;
  /** Scrolls with the list, above the matches. */
  children: ReactNode;
};

/** The ended matches of one player or court, newest first, loaded in pages. */
export function FilteredMatchList({
  filter,
  emptyText,
  children,
}: FilteredMatchListProps): ReactElement {
  const query = useListMatchesInfiniteQuery(filter);
  const matches = useMemo(() => query.data?.pages.flat(), [query.data]);
  return (
    <FlashList
      data={matches}
      keyExtractor={match => match.id}
      renderItem={({item}) => (
        <View className="pb-3">
          <MatchCard match={item} />
        </View>
      )}
      ListHeaderComponent={<View className="gap-3 pb-3 pt-2">{children}</View>}
      ListEmptyComponent={
        <QueryContent query={query} skeletonHeights={[MATCH_CARD_HEIGHT]}>
          {() => (
            <Card>
              <Text tone="secondary">{emptyText}</Text>
            </Card>
          )}
        </QueryContent>
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      contentContainerStyle={{paddingHorizontal: 16}}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}
