import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {AppContext} from 'data/redux/types';
import type {HealthAccess, WorkoutPeriod, WorkoutRecord} from 'features/health';
import {getMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {getWorkoutRecord} from 'repositories/workouts';

/** The period of an ended watch match whose health values are not on this phone; otherwise null. */
async function findRestorablePeriod(
  {database, healthDatabase}: AppContext,
  matchId: string,
): Promise<WorkoutPeriod | null> {
  const match = await getMatch(database, matchId);
  if (match?.source !== 'watch' || match.endedAt === null) {
    return null;
  }
  return (await getMatchHealth(healthDatabase, matchId))
    ? null
    : {matchId, startedAt: match.startedAt, endedAt: match.endedAt};
}

export const {
  useGetHealthAccessQuery,
  useGetWorkoutRecordQuery,
  useFindRestorablePeriodQuery,
} = recordsApi.injectEndpoints({
  endpoints: build => ({
    getHealthAccess: build.query<HealthAccess, void>({
      queryFn: createQueryFn(({services}) => services.health.getAccess()),
      providesTags: ['health'],
    }),
    getWorkoutRecord: build.query<WorkoutRecord | null, string>({
      queryFn: createQueryFn(({database}, matchId) =>
        getWorkoutRecord(database, matchId),
      ),
      providesTags: ['health'],
    }),
    findRestorablePeriod: build.query<WorkoutPeriod | null, string>({
      queryFn: createQueryFn(findRestorablePeriod),
      providesTags: ['health'],
    }),
  }),
});
