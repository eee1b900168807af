import type {MatchStatistics, Tally} from 'features/insights';
import {appendAction, type Match} from 'features/matches';
import type {MatchAction} from 'features/scoring';

import {buildRallies, RALLY_INTERVAL_MS} from './matches';

export function buildTally(wonCount: number, totalCount: number): Tally {
  return {wonCount, totalCount};
}

export function buildMatchStatistics(
  startedAt: number,
  winner: MatchStatistics['winner'] = 'A',
  tallies: Partial<MatchStatistics['tallies']> = {},
): MatchStatistics {
  const emptyTally = buildTally(0, 0);
  return {
    startedAt,
    durationMs: 3_600_000,
    winner,
    tallies: {
      points: emptyTally,
      serve: emptyTally,
      return: emptyTally,
      pressure: emptyTally,
      recovery: emptyTally,
      ...tallies,
    },
  };
}

/** Appends `action`, then one rally per letter of `winners`. */
export function continueMatch(
  match: Match,
  action: MatchAction,
  winners = '',
): Match {
  return [action, ...buildRallies(winners)].reduce(
    (current, nextAction) =>
      appendAction(
        current,
        nextAction,
        match.startedAt + (current.actions.length + 1) * RALLY_INTERVAL_MS,
      ),
    match,
  );
}
