import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {AppContext} from 'data/redux/types';
import {
  createNightSource,
  type PlayerLinks,
  type ResultSource,
} from 'features/crews';
import {computeStandings} from 'features/events';
import {getMatchOverview} from 'features/matches';
import {getPlayerLinks} from 'repositories/crews';
import {getEvent, listFinishedEvents} from 'repositories/eventQueries';
import {getMatch, listEndedMatches} from 'repositories/matchQueries';

const RECENT_RESULT_COUNT = 20;

export type ResultId = {matchId: string} | {eventId: string};

async function getResultSource(
  {database}: AppContext,
  resultId: ResultId,
): Promise<ResultSource | null> {
  if ('matchId' in resultId) {
    const match = await getMatch(database, resultId.matchId);
    return match && {kind: 'match', match: getMatchOverview(match)};
  }
  const state = await getEvent(database, resultId.eventId);
  return state && createNightSource(state.event, computeStandings(state));
}

async function listRecentResults(
  {database}: AppContext,
  kind: ResultSource['kind'],
): Promise<ResultSource[]> {
  const limit = RECENT_RESULT_COUNT;
  return kind === 'match'
    ? (await listEndedMatches(database, {limit})).map(match => ({kind, match}))
    : (await listFinishedEvents(database, {limit})).flatMap(
        ({event, standings}) => createNightSource(event, standings) ?? [],
      );
}

export const {
  useGetResultSourceQuery,
  useListRecentResultsQuery,
  useGetPlayerLinksQuery,
} = recordsApi.injectEndpoints({
  endpoints: build => ({
    getResultSource: build.query<ResultSource | null, ResultId>({
      queryFn: createQueryFn(getResultSource),
      providesTags: ['matches', 'events'],
    }),
    listRecentResults: build.query<ResultSource[], ResultSource['kind']>({
      queryFn: createQueryFn(listRecentResults),
      providesTags: ['matches', 'events'],
    }),
    getPlayerLinks: build.query<PlayerLinks, string>({
      queryFn: createQueryFn(({database}, crewId) =>
        getPlayerLinks(database, crewId),
      ),
    }),
  }),
});
