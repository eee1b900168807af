import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {Badge} from 'features/badges';
import {listBadges} from 'repositories/badges';

export const badgesApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listBadges: build.query<Badge[], void>({
      queryFn: createQueryFn(({database}) => listBadges(database)),
      providesTags: ['matches', 'events', 'health'],
    }),
  }),
});

export const {useListBadgesQuery} = badgesApi;
