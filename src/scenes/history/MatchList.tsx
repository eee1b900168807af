import {FlashList} from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {MATCH_CARD_HEIGHT, MatchCard} from 'components/MatchCard';
import {QueryContent} from 'components/QueryContent';
import {SectionLabel} from 'components/SectionLabel';
import {SwipeToDelete} from 'components/SwipeToDelete';
import {WorkoutBanner} from 'components/WorkoutBanner';
import type {MatchOverview} from 'features/matches';
import {translate} from 'i18n';

import type {HistoryRow} from './historyRows';
import type {HistoryViewModel} from './useHistoryViewModel';

const SKELETON_HEIGHTS = [20, ...Array<number>(4).fill(MATCH_CARD_HEIGHT)];

type MatchRowProps = HistoryRow & {
  onRequestDeletion(match: MatchOverview): void;
};

/** Memoised, so that a new page or a sheet does not render the visible rows again. */
const MatchRow = memo(function MatchRowContent({
  match,
  periodLabel,
  onRequestDeletion,
}: MatchRowProps): ReactElement {
  const onDelete = (): void => onRequestDeletion(match);
  return (
    <View className="gap-3 pb-3">
      {periodLabel !== null && <SectionLabel label={periodLabel} />}
      <SwipeToDelete itemId={match.id} onDelete={onDelete}>
        <MatchCard
          match={match}
          accessibilityActions={[
            {name: 'delete', label: translate('common.delete')},
          ]}
          onAccessibilityAction={({nativeEvent}) =>
            nativeEvent.actionName === 'delete' && onDelete()
          }>
          <WorkoutBanner matchId={match.id} isCompact />
        </MatchCard>
      </SwipeToDelete>
    </View>
  );
});

export function MatchList({
  viewModel,
}: {
  viewModel: HistoryViewModel;
}): ReactElement {
  return (
    <QueryContent
      query={viewModel.rowsQuery}
      skeletonHeights={SKELETON_HEIGHTS}>
      {rows =>
        rows.length === 0 ? (
          <EmptyState
            icon={CalendarClock}
            title={translate('history.empty.title')}
            message={translate('history.empty.message')}>
            <Button
              label={translate('history.addResult')}
              variant="secondary"
              onPress={viewModel.openAddResult}
            />
          </EmptyState>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={row => row.match.id}
            renderItem={({item}) => (
              <MatchRow
                {...item}
                onRequestDeletion={viewModel.requestDeletion}
              />
            )}
            onEndReached={viewModel.loadNextPage}
            // Otherwise a new match would be inserted above the visible rows.
            maintainVisibleContentPosition={{disabled: true}}
          />
        )
      }
    </QueryContent>
  );
}
