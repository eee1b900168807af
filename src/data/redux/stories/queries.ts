import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import {analyzeMatch} from 'features/insights';
import {getMatchOverview, type MatchOverview} from 'features/matches';
import {
  getStoryHeadline,
  listStoryStats,
  type StoryHeadline,
  type StoryStat,
} from 'features/stories';
import {getMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {listMatchShots} from 'repositories/shots';

export type StoryContent = {
  match: MatchOverview;
  headline: StoryHeadline;
  stats: StoryStat[];
};

export const {useGetStoryContentQuery} = recordsApi.injectEndpoints({
  endpoints: build => ({
    getStoryContent: build.query<StoryContent | null, string>({
      queryFn: createQueryFn(async ({database, healthDatabase}, matchId) => {
        const match = await getMatch(database, matchId);
        if (!match) {
          return null;
        }
        const overview = getMatchOverview(match);
        const analysis = analyzeMatch(match);
        const shots = await listMatchShots(database, matchId);
        const health = await getMatchHealth(healthDatabase, matchId);
        return {
          match: overview,
          headline: getStoryHeadline(analysis, overview.sets),
          stats: listStoryStats({match, analysis, shots, health}),
        };
      }),
      providesTags: ['matches', 'health'],
    }),
  }),
});
