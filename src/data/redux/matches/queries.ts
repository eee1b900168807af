import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {Match, MatchOverview} from 'features/matches';
import type {Sport} from 'features/scoring';
import {
  countEndedMatches,
  getMatch,
  listEndedMatches,
  type MatchCounts,
  type MatchCursor,
  type MatchFilter,
} from 'repositories/matchQueries';

const MATCH_PAGE_SIZE = 30;

export const {
  useGetMatchQuery,
  useGetLatestMatchQuery,
  useCountMatchesQuery,
  useListMatchesInfiniteQuery,
} = recordsApi.injectEndpoints({
  endpoints: build => ({
    getMatch: build.query<Match | null, string>({
      queryFn: createQueryFn(({database}, matchId) =>
        getMatch(database, matchId),
      ),
      providesTags: ['matches'],
    }),
    /** The ended match that started last. */
    getLatestMatch: build.query<Match | null, void>({
      queryFn: createQueryFn(async ({database}) => {
        const [latest] = await listEndedMatches(database, {limit: 1});
        return latest ? getMatch(database, latest.id) : null;
      }),
      providesTags: ['matches'],
    }),
    countMatches: build.query<MatchCounts, {sport?: Sport}>({
      queryFn: createQueryFn(({database}, {sport}) =>
        countEndedMatches(database, sport),
      ),
      providesTags: ['matches'],
    }),
    listMatches: build.infiniteQuery<
      MatchOverview[],
      MatchFilter,
      MatchCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page[MATCH_PAGE_SIZE - 1],
      },
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listEndedMatches(database, {
          ...queryArg,
          after: pageParam,
          limit: MATCH_PAGE_SIZE,
        }),
      ),
      providesTags: ['matches'],
    }),
  }),
});
