import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {EventRecord, EventState} from 'features/events';
import {
  countEvents,
  getEvent,
  listFinishedEvents,
  listRunningEvents,
  type EventCursor,
  type FinishedEvent,
} from 'repositories/eventQueries';

const EVENT_PAGE_SIZE = 20;

export type {FinishedEvent};

export const eventsApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    /** The stored records only; `selectEventState` adds the unsaved ones. */
    getEvent: build.query<EventState | null, string>({
      queryFn: createQueryFn(({database}, eventId) =>
        getEvent(database, eventId),
      ),
      providesTags: ['events'],
    }),
    /** Running and finished events. */
    countEvents: build.query<number, void>({
      queryFn: createQueryFn(({database}) => countEvents(database)),
      providesTags: ['events'],
    }),
    listRunningEvents: build.query<EventRecord[], void>({
      queryFn: createQueryFn(({database}) => listRunningEvents(database)),
      providesTags: ['events'],
    }),
    getLastFinishedEvent: build.query<EventRecord | null, void>({
      queryFn: createQueryFn(async ({database}) => {
        const [last] = await listFinishedEvents(database, {limit: 1});
        return last?.event ?? null;
      }),
      providesTags: ['events'],
    }),
    listFinishedEvents: build.infiniteQuery<
      FinishedEvent[],
      void,
      EventCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page[EVENT_PAGE_SIZE - 1]?.event,
      },
      queryFn: createQueryFn(({database}, {pageParam}) =>
        listFinishedEvents(database, {
          after: pageParam,
          limit: EVENT_PAGE_SIZE,
        }),
      ),
      providesTags: ['events'],
    }),
  }),
});

export const {
  useGetEventQuery,
  useCountEventsQuery,
  useListRunningEventsQuery,
  useGetLastFinishedEventQuery,
  useListFinishedEventsInfiniteQuery,
} = eventsApi;
