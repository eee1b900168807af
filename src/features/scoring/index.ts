export {
  DEFAULT_PADEL_RULES,
  DEFAULT_PICKLEBALL_RULES,
  SPORTS,
} from './defaultRules';
export {
  applyMatchAction,
  createMatchState,
  isActionLegal,
  replayMatch,
} from './engine';
export {isDecidingPoint, isSuperTiebreakSet, isTiebreak} from './padel';
export {findResultError, getSetsToWin, type ResultError} from './result';
export {getScoreboard, getServe, isBreakPoint} from './scoreboard';
export {formatMatchScore, formatSetScores, listSetScores} from './scoreSheet';
export {
  countSetsWon,
  getLeader,
  getOpponent,
  incrementScore,
  sumScore,
  TEAMS,
  ZERO_SCORE,
} from './teamScore';
export type * from './types';
