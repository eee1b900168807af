import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {Court, CourtSummary} from 'features/courts';
import {listCourts, listCourtSummaries} from 'repositories/courts';

export const {useListCourtsQuery, useListCourtSummariesQuery} =
  recordsApi.injectEndpoints({
    endpoints: build => ({
      listCourts: build.query<Court[], void>({
        queryFn: createQueryFn(({database}) => listCourts(database)),
        providesTags: ['courts'],
      }),
      listCourtSummaries: build.query<CourtSummary[], void>({
        queryFn: createQueryFn(({database}) => listCourtSummaries(database)),
        providesTags: ['courts', 'matches'],
      }),
    }),
  });
