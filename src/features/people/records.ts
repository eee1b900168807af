/** The wins and losses that a best partner or a nemesis needs. */
export const MIN_RESULT_COUNT = 5;

export type WinLoss = {wonCount: number; lostCount: number};

/** The user's results. `playedCount` includes unfinished matches and drawn games. */
export type ResultCounts = WinLoss & {playedCount: number};

export type Relation = 'together' | 'against';
export type ResultSource = 'matches' | 'nightGames';

/** The user's results with and against one player. */
export type PlayerRecord = Record<
  Relation,
  Record<ResultSource, ResultCounts>
> & {playerId: string; lastPlayedAt: number | null};

export function createEmptyRecord(playerId: string): PlayerRecord {
  const counts = {wonCount: 0, lostCount: 0, playedCount: 0};
  return {
    playerId,
    lastPlayedAt: null,
    together: {matches: counts, nightGames: counts},
    against: {matches: counts, nightGames: counts},
  };
}

/** Adds matches and night games. */
export function getWinLoss(record: PlayerRecord, relation: Relation): WinLoss {
  const {matches, nightGames} = record[relation];
  return {
    wonCount: matches.wonCount + nightGames.wonCount,
    lostCount: matches.lostCount + nightGames.lostCount,
  };
}

export function countPlayed(
  {together, against}: PlayerRecord,
  source: ResultSource,
): number {
  return together[source].playedCount + against[source].playedCount;
}

export function countResults({wonCount, lostCount}: WinLoss): number {
  return wonCount + lostCount;
}

/** 0 without a result. */
export function getWinRate(winLoss: WinLoss): number {
  return winLoss.wonCount / Math.max(1, countResults(winLoss));
}

export type Standout = {
  /** Null when nobody qualifies. */
  record: PlayerRecord | null;
  /** True when some player has `MIN_RESULT_COUNT` results. */
  hasSample: boolean;
};

/** The player with the highest positive score. Among equals, the larger sample wins. */
function findStandout(
  records: readonly PlayerRecord[],
  relation: Relation,
  getScore: (winLoss: WinLoss) => number,
): Standout {
  const candidates = records
    .map(record => {
      const winLoss = getWinLoss(record, relation);
      return {record, score: getScore(winLoss), count: countResults(winLoss)};
    })
    .filter(({count}) => count >= MIN_RESULT_COUNT)
    .sort(
      (first, second) =>
        second.score - first.score || second.count - first.count,
    );
  return {
    record: candidates.find(({score}) => score > 0)?.record ?? null,
    hasSample: candidates.length > 0,
  };
}

/** The partner with whom the user's win rate is highest. */
export function findBestPartner(records: readonly PlayerRecord[]): Standout {
  return findStandout(records, 'together', getWinRate);
}

/** The opponent against whom the user's win rate is lowest, if it is below one half. */
export function findNemesis(records: readonly PlayerRecord[]): Standout {
  return findStandout(records, 'against', winLoss => 0.5 - getWinRate(winLoss));
}
