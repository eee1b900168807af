import {FlashList} from '@shopify/flash-list';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {QueryContent} from 'components/QueryContent';
import {SwipeToDelete} from 'components/SwipeToDelete';
import type {FinishedEvent} from 'data/redux/events/queries';
import {translate} from 'i18n';

import {NightCard} from './NightCard';
import {useNightListViewModel} from './useNightListViewModel';

const SKELETON_HEIGHTS = [160, 160, 160];

export function NightList(): ReactElement {
  const viewModel = useNightListViewModel();
  const {eventToDelete} = viewModel;

  const renderRow = ({item}: {item: FinishedEvent}): ReactElement => (
    <View className="pb-2 pt-1">
      <SwipeToDelete
        itemId={item.event.id}
        onDelete={() => viewModel.requestDeletion(item.event)}>
        <NightCard {...item} viewModel={viewModel} />
      </SwipeToDelete>
    </View>
  );

  return (
    <>
      <QueryContent
        query={viewModel.eventsQuery}
        skeletonHeights={SKELETON_HEIGHTS}>
        {events =>
          events.length === 0 ? (
            <EmptyState
              icon={Trophy}
              title={translate('events.history.emptyTitle')}
              message={translate('events.history.emptyMessage')}>
              <Button
                label={translate('events.setup.title')}
                variant="secondary"
                onPress={viewModel.openEventSetup}
              />
            </EmptyState>
          ) : (
            <FlashList
              data={events}
              keyExtractor={item => item.event.id}
              renderItem={renderRow}
              onEndReached={viewModel.loadNextPage}
              // Otherwise a new event would be inserted above the visible rows.
              maintainVisibleContentPosition={{disabled: true}}
            />
          )
        }
      </QueryContent>
      {eventToDelete && (
        <ConfirmSheet
          title={translate('events.delete.title')}
          message={translate('events.delete.message', {
            name: eventToDelete.name,
          })}
          confirmLabel={translate('events.delete.confirm')}
          onConfirm={() => viewModel.confirmDeletion(eventToDelete)}
          onClose={() => viewModel.requestDeletion(null)}
        />
      )}
    </>
  );
}
