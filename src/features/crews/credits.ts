import {getOpponent, TEAMS, type Team} from 'features/scoring';

import type {SharedMatch, SharedNight, SharedResult} from './postContent';

export const MATCH_POINTS = {won: 3, lost: 1};
/** By final rank; every lower rank earns the last value. */
export const NIGHT_POINTS = [5, 3, 2, 1];

const HOUR_MS = 60 * 60_000;
/** A match that was resumed days later must not absorb those played in between. */
const MAX_MATCH_DURATION_MS = 3 * HOUR_MS;
/** An entered result has the day of its match, but the time of day of its entry. */
const MAX_ENTRY_OFFSET_MS = 24 * HOUR_MS;

/** A result's credits depend only on results that started within this interval of it. */
export const DUPLICATE_WINDOW_MS = 3 * MAX_ENTRY_OFFSET_MS;

export type ResultPost = {authorRef: string; result: SharedResult};

/** What one post earns one member. */
export type Credit = {
  memberRef: string;
  post: ResultPost;
  points: number;
  isWin: boolean;
};

type Award = Pick<Credit, 'points' | 'isWin'> & {memberRef: string | null};

function listMatchAwards({winner, teams}: SharedMatch): Award[] {
  if (winner === null) {
    return [];
  }
  return TEAMS.flatMap(team =>
    teams[team].map(({authorRef}) => ({
      memberRef: authorRef,
      points: team === winner ? MATCH_POINTS.won : MATCH_POINTS.lost,
      isWin: team === winner,
    })),
  );
}

function listNightAwards({standings}: SharedNight): Award[] {
  return standings.map(({authorRef, rank}) => ({
    memberRef: authorRef,
    points: NIGHT_POINTS[Math.min(rank, NIGHT_POINTS.length) - 1],
    isWin: rank === 1,
  }));
}

function isEntered(match: SharedMatch): boolean {
  return match.endedAt === match.startedAt;
}

/** Each phone calls its own team A, so two records of a match are compared winners first. */
function listTeamsByOutcome({winner}: SharedMatch): Team[] {
  return winner ? [winner, getOpponent(winner)] : [...TEAMS];
}

function getScoreKey(match: SharedMatch): string {
  const teams = listTeamsByOutcome(match);
  const scores = match.sets.map(({score}) => teams.map(team => score[team]));
  return `${match.sport} ${scores.join(' ')}`;
}

/** True when the members linked in both records fit into the same two teams. */
function areLineupsCompatible(
  first: SharedMatch,
  second: SharedMatch,
): boolean {
  const secondTeams = listTeamsByOutcome(second);
  return listTeamsByOutcome(first).every((team, index) => {
    const players = first.teams[team];
    const otherPlayers = second.teams[secondTeams[index]];
    const memberRefs = new Set(
      [...players, ...otherPlayers].flatMap(({authorRef}) => authorRef ?? []),
    );
    return (
      players.length === otherPlayers.length &&
      memberRefs.size <= players.length
    );
  });
}

/** `group` holds the credits of one result, and none started after `credit`. */
function isDuplicate(credit: Credit, group: Credit[]): boolean {
  const {authorRef, result: later} = credit.post;
  const earlier = group[0].post.result;
  if (earlier.id === later.id) {
    return true;
  }
  if (earlier.kind !== 'match' || later.kind !== 'match') {
    return false;
  }
  const offsetMs = later.startedAt - earlier.startedAt;
  if (!isEntered(earlier) && !isEntered(later)) {
    return (
      later.startedAt < earlier.endedAt && offsetMs < MAX_MATCH_DURATION_MS
    );
  }
  // Equal results from one author are separate matches.
  return (
    group.every(({post}) => post.authorRef !== authorRef) &&
    group[0].isWin === credit.isWin &&
    getScoreKey(earlier) === getScoreKey(later) &&
    areLineupsCompatible(earlier, later)
  );
}

/**
 * Returns one credit for each member and result that they played. `posts` are
 * in feed order: an author's later post of a result replaces the earlier.
 */
export function listCredits(posts: ResultPost[]): Credit[] {
  const latestPosts = new Map(
    posts.map(post => {
      const {id, startedAt} = post.result;
      return [`${post.authorRef} ${id} ${startedAt}`, post];
    }),
  );
  const candidates = [...latestPosts.values()]
    .sort((first, second) => first.result.startedAt - second.result.startedAt)
    .flatMap(post =>
      (post.result.kind === 'match'
        ? listMatchAwards(post.result)
        : listNightAwards(post.result)
      ).flatMap(({memberRef, ...award}) =>
        memberRef ? [{...award, memberRef, post}] : [],
      ),
    );

  const recentGroupsByMember = new Map<string, Credit[][]>();
  return candidates.filter(credit => {
    const sinceMs = credit.post.result.startedAt - MAX_ENTRY_OFFSET_MS;
    const groups = (recentGroupsByMember.get(credit.memberRef) ?? []).filter(
      ([first]) => first.post.result.startedAt > sinceMs,
    );
    const group = groups.find(candidate => isDuplicate(credit, candidate));
    group?.push(credit);
    recentGroupsByMember.set(
      credit.memberRef,
      group ? groups : [...groups, [credit]],
    );
    return !group;
  });
}
