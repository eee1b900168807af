import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {PlayerRecord} from 'features/people';
import {listPlayerRecords} from 'repositories/playerRecords';

export const {useListPlayerRecordsQuery} = recordsApi.injectEndpoints({
  endpoints: build => ({
    listPlayerRecords: build.query<PlayerRecord[], void>({
      queryFn: createQueryFn(({database}) => listPlayerRecords(database)),
      providesTags: ['players', 'matches', 'events'],
    }),
  }),
});
