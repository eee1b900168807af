import {subDays} from 'date-fns/subDays';

import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {AppContext} from 'data/redux/types';
import {
  getPendingPost,
  getPostKey,
  groupReportsByPost,
  isCrewOwner,
  listActiveMembers,
  rankMembers,
  RECENT_PERIOD_DAYS,
  type Crew,
  type CrewPost,
  type LeaderboardPeriod,
  type LeaderboardRow,
  type ReportedPost,
} from 'features/crews';
import {
  countHiddenPosts,
  listBlocks,
  listReports,
  type Block,
} from 'repositories/crewModeration';
import {listOutboxEntries} from 'repositories/crewOutbox';
import {countUnreadPosts, listPosts} from 'repositories/crewPostQueries';
import {areCrewsMuted} from 'repositories/crewPreferences';
import {getCrew, listCrews} from 'repositories/crews';
import {listAllTimeTotals, listTotalsSince} from 'repositories/crewTotals';
import type {PushPermission} from 'services/pushGateway';

const FEED_PAGE_SIZE = 40;

export type CrewSummary = {
  crew: Crew;
  lastPost: CrewPost | null;
  unreadCount: number;
  reportCount: number;
};

/** `posts` are newest first. `nextBeforeId` is null on the last page. */
type FeedPage = {posts: CrewPost[]; nextBeforeId: number | null};

export type CrewSettings = {
  blocks: Block[];
  hiddenCount: number;
  hasCrew: boolean;
  isMuted: boolean;
  permission: PushPermission;
};

/** Newest first. */
async function listPendingPosts(
  {database, services}: AppContext,
  crewId: string,
): Promise<CrewPost[]> {
  const crew = await getCrew(database, crewId);
  const entries = await listOutboxEntries(services.keyValueStorage);
  return entries
    .flatMap(entry =>
      entry.type === 'post.new' && entry.crewId === crew?.id
        ? [getPendingPost(entry, crew.myRef)]
        : [],
    )
    .reverse();
}

async function listCrewSummaries(context: AppContext): Promise<CrewSummary[]> {
  const {database} = context;
  const summaries: CrewSummary[] = [];
  for (const crew of await listCrews(database)) {
    const [lastPost = null] = [
      ...(await listPendingPosts(context, crew.id)),
      ...(await listPosts(database, crew.id, {limit: 1})),
    ];
    const reports = isCrewOwner(crew)
      ? await listReports(database, crew.id)
      : [];
    summaries.push({
      crew,
      lastPost,
      unreadCount: await countUnreadPosts(database, crew.id),
      reportCount: groupReportsByPost(reports).length,
    });
  }
  const getActiveAt = ({crew, lastPost}: CrewSummary): number =>
    lastPost?.createdAt ??
    crew.members.find(member => member.authorRef === crew.myRef)?.joinedAt ??
    0;
  return summaries.sort(
    (first, second) => getActiveAt(second) - getActiveAt(first),
  );
}

async function getFeedPage(
  context: AppContext,
  crewId: string,
  beforeId: number | null,
): Promise<FeedPage> {
  // A post is stored before it leaves the outbox, so reading in this order misses none.
  const pending =
    beforeId === null ? await listPendingPosts(context, crewId) : [];
  const published = await listPosts(context.database, crewId, {
    beforeId,
    limit: FEED_PAGE_SIZE,
  });
  const publishedKeys = new Set(published.map(getPostKey));
  return {
    posts: [
      ...pending.filter(post => !publishedKeys.has(getPostKey(post))),
      ...published,
    ],
    nextBeforeId: published[FEED_PAGE_SIZE - 1]?.id ?? null,
  };
}

async function getLeaderboard(
  {database}: AppContext,
  {crewId, period}: {crewId: string; period: LeaderboardPeriod},
): Promise<LeaderboardRow[]> {
  const crew = await getCrew(database, crewId);
  const blocks = await listBlocks(database);
  const sinceMs = subDays(Date.now(), RECENT_PERIOD_DAYS).getTime();
  return rankMembers(
    crew ? listActiveMembers(crew).map(member => member.authorRef) : [],
    await (period === 'all'
      ? listAllTimeTotals(database, crewId)
      : listTotalsSince(database, crewId, sinceMs)),
  ).filter(row => !blocks.some(block => block.authorRef === row.authorRef));
}

export const {
  useListCrewsQuery,
  useListFeedInfiniteQuery,
  useGetCrewLeaderboardQuery,
  useListReportedPostsQuery,
  useGetCrewSettingsQuery,
} = recordsApi.injectEndpoints({
  endpoints: build => ({
    /** The most recently active first. */
    listCrews: build.query<CrewSummary[], void>({
      queryFn: createQueryFn(listCrewSummaries),
      providesTags: ['crews', 'posts'],
    }),
    listFeed: build.infiniteQuery<FeedPage, string, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextBeforeId,
      },
      queryFn: createQueryFn((context, {queryArg, pageParam}) =>
        getFeedPage(context, queryArg, pageParam),
      ),
      providesTags: ['posts'],
    }),
    getCrewLeaderboard: build.query<
      LeaderboardRow[],
      {crewId: string; period: LeaderboardPeriod}
    >({
      queryFn: createQueryFn(getLeaderboard),
      providesTags: ['crews', 'posts'],
    }),
    listReportedPosts: build.query<ReportedPost[], string>({
      queryFn: createQueryFn(async ({database}, crewId) =>
        groupReportsByPost(await listReports(database, crewId)),
      ),
      providesTags: ['posts'],
    }),
    getCrewSettings: build.query<CrewSettings, void>({
      queryFn: createQueryFn(async ({database, services}) => ({
        blocks: await listBlocks(database),
        hiddenCount: await countHiddenPosts(database),
        hasCrew: (await listCrews(database)).length > 0,
        isMuted: await areCrewsMuted(services.keyValueStorage),
        permission: await services.pushGateway.getPermission(),
      })),
      providesTags: ['crews', 'posts'],
    }),
  }),
});
