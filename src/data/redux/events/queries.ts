import {createQueryFn, recordsApi} from 'data/redux/recordsApi';

export const {useCountEventsQuery} = recordsApi.injectEndpoints({
  endpoints: build => ({
    /** Running and finished nights. */
    countEvents: build.query<number, void>({
      queryFn: createQueryFn(async () => 0),
      providesTags: ['events'],
    }),
  }),
});
