import {useMemo} from 'react';

import {
  getMatchDuration,
  getMatchOutcome,
  getMatchOverview,
  type Match,
  type MatchOutcome,
} from 'features/matches';
import {formatSetScores} from 'features/scoring';

import {useWear} from '../useWear';

type SummaryViewModel = {
  outcome: MatchOutcome;
  scoreText: string;
  figures: {value: number; unit: string}[];
  isOnPhone: boolean;
  /** False once the undo period is over. */
  canUndo: boolean;
  undoAction(): void;
  leaveSummary(): void;
};

export function useSummaryViewModel(match: Match): SummaryViewModel {
  const {controller, state, translate} = useWear();
  const {openMatch, outbox} = state.session;
  const {winner, sets} = useMemo(() => getMatchOverview(match), [match]);
  const values = [
    ['minutes', Math.max(1, (getMatchDuration(match) ?? 0) / 60_000)],
    ['bpm', state.reading.averageBpm],
    ['calories', state.reading.calories],
  ] as const;

  return {
    outcome: getMatchOutcome(winner),
    scoreText: sets.map(set => formatSetScores([set])).join('  '),
    figures: values.flatMap(([unit, value]) =>
      value === null
        ? []
        : {value: Math.round(value), unit: translate(`wear.units.${unit}`)},
    ),
    isOnPhone: openMatch
      ? openMatch.confirmedRevision >= openMatch.revision
      : outbox.every(entry => entry.match.id !== match.id),
    canUndo: openMatch !== null,
    undoAction: controller.undoAction,
    leaveSummary: controller.leaveSummary,
  };
}
