import {useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {
  useListFinishedEventsInfiniteQuery,
  type FinishedEvent,
} from 'data/redux/events/queries';
import {deleteEvent} from 'data/redux/events/thunks';
import type {EventRecord} from 'features/events';
import {useCommand} from 'hooks/useCommand';
import {useRepeatEvent} from 'hooks/useRepeatEvent';
import {useAppDispatch} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

export type NightListViewModel = {
  eventsQuery: Query<FinishedEvent[]>;
  eventToDelete: EventRecord | null;
  loadNextPage(): void;
  requestDeletion(event: EventRecord | null): void;
  confirmDeletion(event: EventRecord): void;
  repeatEvent(event: EventRecord): void;
  openPodium(event: EventRecord): void;
  openEventSetup(): void;
};

export function useNightListViewModel(): NightListViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const repeatEvent = useRepeatEvent();
  const [eventToDelete, setEventToDelete] = useState<EventRecord | null>(null);
  const query = useListFinishedEventsInfiniteQuery();
  const events = useMemo(() => query.data?.pages.flat(), [query.data]);

  return {
    eventsQuery: {data: events, isError: query.isError, refetch: query.refetch},
    eventToDelete,
    loadNextPage: () => query.hasNextPage && query.fetchNextPage(),
    requestDeletion: setEventToDelete,
    confirmDeletion({id}) {
      setEventToDelete(null);
      runCommand(() => dispatch(deleteEvent(id)));
    },
    repeatEvent,
    openPodium: ({id}) => navigation.navigate('Podium', {eventId: id}),
    openEventSetup: () => navigation.navigate('EventSetup'),
  };
}
