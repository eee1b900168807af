import type {MatchHealth} from 'features/health';
import {getWinRate, type MatchAnalysis} from 'features/insights';
import {
  getMatchDuration,
  getMatchOutcome,
  type Match,
  type MatchOutcome,
} from 'features/matches';
import {countSetsWon, type SetScore} from 'features/scoring';
import {getTopSmashSpeed, type Shot} from 'features/shots';

export type StoryStatId =
  | 'time'
  | 'pointsWon'
  | 'bestRun'
  | 'serve'
  | 'topSmash'
  | 'shots'
  | 'calories'
  | 'peakHeartRate';

export type StoryStat = {id: StoryStatId; value: number};

export type StoryHeadline = MatchOutcome | 'comeback' | 'sweep';

/** The statistics that every story shows. The others, health values among them, are opt-in stickers. */
export const DEFAULT_STAT_IDS: readonly StoryStatId[] = [
  'time',
  'pointsWon',
  'bestRun',
];

/** Leaves out each statistic that the match has no data for. */
export function listStoryStats(sources: {
  match: Match;
  analysis: MatchAnalysis;
  shots: Shot[];
  health: MatchHealth | null;
}): StoryStat[] {
  const {match, analysis, shots, health} = sources;
  const {points, bestRun, serve} = analysis.teams.A;
  const heartRates = health?.heartRateSamples.map(({bpm}) => bpm) ?? [];
  const stats: {id: StoryStatId; value?: number | null}[] = [
    {id: 'time', value: getMatchDuration(match)},
    {id: 'pointsWon', value: points.wonCount},
    {id: 'bestRun', value: bestRun},
    {id: 'serve', value: getWinRate(serve)},
    {id: 'topSmash', value: getTopSmashSpeed(shots)},
    {id: 'shots', value: shots.length},
    {id: 'calories', value: health?.calories},
    {id: 'peakHeartRate', value: Math.max(0, ...heartRates)},
  ];
  return stats.flatMap(({id, value}) => (value ? [{id, value}] : []));
}

export function getStoryHeadline(
  analysis: MatchAnalysis,
  sets: SetScore[],
): StoryHeadline {
  if (analysis.isComeback) {
    return 'comeback';
  }
  const isSweep =
    analysis.winner === 'A' && sets.length > 1 && countSetsWon(sets).B === 0;
  return isSweep ? 'sweep' : getMatchOutcome(analysis.winner);
}
