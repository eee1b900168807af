import {tallyRallies, type RallyRecord, type Tally} from 'features/insights';
import type {Sport} from 'features/scoring';

const FOCUSES = ['serve', 'return', 'pressure', 'recovery'] as const;

/** A category of rallies that the coach can select as a weakness. */
export type Focus = (typeof FOCUSES)[number];

export const MIN_MATCH_RALLY_COUNT = 20;
export const MIN_FOCUS_RALLY_COUNT = 8;

/** A pickleball rally is a pressure rally once a team is this close to `gameTo`. */
const ENDGAME_POINT_COUNT = 2;

/** The assumed share of rallies that the servers win between equal teams. */
const BASELINE_SERVE_WIN_RATES: Record<Sport, number> = {
  padel: 0.58,
  pickleball: 0.45,
};

export type Weakness = {
  focus: Focus;
  tally: Tally;
  /** Rallies lost beyond the baseline; negative when team A exceeded it. */
  excessLossCount: number;
};

function isPressureRally(rally: RallyRecord): boolean {
  const state = rally.stateBefore;
  if (state.sport === 'padel') {
    return rally.isBreakPoint || rally.isTiebreak;
  }
  const leadingScore = Math.max(state.points.A, state.points.B);
  return leadingScore >= state.rules.gameTo - ENDGAME_POINT_COUNT;
}

const FOCUS_FILTERS: Record<Focus, (rally: RallyRecord) => boolean> = {
  serve: rally => rally.servingTeam === 'A',
  return: rally => rally.servingTeam === 'B',
  pressure: isPressureRally,
  recovery: rally => rally.previousWinner === 'B',
};

function getBaselineWinRate({stateBefore, servingTeam}: RallyRecord): number {
  const serveWinRate = BASELINE_SERVE_WIN_RATES[stateBefore.sport];
  return servingTeam === 'A' ? serveWinRate : 1 - serveWinRate;
}

export function measureFocus(
  rallies: readonly RallyRecord[],
  focus: Focus,
): Weakness {
  const focusRallies = rallies.filter(FOCUS_FILTERS[focus]);
  const tally = tallyRallies(focusRallies, 'A');
  const expectedWonCount = focusRallies.reduce(
    (sum, rally) => sum + getBaselineWinRate(rally),
    0,
  );
  return {focus, tally, excessLossCount: expectedWonCount - tally.wonCount};
}

/** The focus in which team A lost the most rallies beyond the baseline; null below the minimum sample. */
export function findWeakness(rallies: readonly RallyRecord[]): Weakness | null {
  if (rallies.length < MIN_MATCH_RALLY_COUNT) {
    return null;
  }
  const [weakness = null] = FOCUSES.map(focus => measureFocus(rallies, focus))
    .filter(({tally}) => tally.totalCount >= MIN_FOCUS_RALLY_COUNT)
    .sort((first, second) => second.excessLossCount - first.excessLossCount);
  return weakness;
}

/** False when even the weakest focus cost less than one rally. */
export function isCostly({excessLossCount}: Weakness): boolean {
  return excessLossCount >= 1;
}
