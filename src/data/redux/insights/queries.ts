import {createQueryFn, recordsApi} from 'data/redux/recordsApi';

import {
  loadMatchSummary,
  loadTrends,
  loadWeeklyReport,
  type MatchSummaryData,
  type Trends,
  type WeeklyReportData,
  type WeekSelection,
} from './loaders';

export const {
  useGetMatchSummaryQuery,
  useGetTrendsQuery,
  useGetWeeklyReportQuery,
} = recordsApi.injectEndpoints({
  endpoints: build => ({
    getMatchSummary: build.query<MatchSummaryData | null, string>({
      queryFn: createQueryFn(loadMatchSummary),
      providesTags: ['matches', 'health'],
    }),
    getTrends: build.query<Trends, WeekSelection>({
      queryFn: createQueryFn(loadTrends),
      providesTags: ['matches', 'health'],
    }),
    getWeeklyReport: build.query<WeeklyReportData, WeekSelection>({
      queryFn: createQueryFn(loadWeeklyReport),
      providesTags: ['matches'],
    }),
  }),
});
