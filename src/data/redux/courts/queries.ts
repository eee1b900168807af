import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {Court} from 'features/courts';
import {listCourts} from 'repositories/courts';

export const {useListCourtsQuery} = recordsApi.injectEndpoints({
  endpoints: build => ({
    listCourts: build.query<Court[], void>({
      queryFn: createQueryFn(({database}) => listCourts(database)),
      providesTags: ['courts'],
    }),
  }),
});
