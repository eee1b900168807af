import type {PadelRules, PickleballRules, Sport} from './types';

export const SPORTS: readonly Sport[] = ['padel', 'pickleball'];

export const DEFAULT_PADEL_RULES: PadelRules = {
  sport: 'padel',
  deuceMode: 'golden',
  setsToWin: 2,
  tiebreakAt: 6,
  superTiebreak: false,
};

export const DEFAULT_PICKLEBALL_RULES: PickleballRules = {
  sport: 'pickleball',
  scoring: 'sideout',
  gameTo: 11,
  winBy: 2,
  gamesToWin: 1,
};
