import {createDisplayScore} from 'features/display';
import {getMatchState, type Match} from 'features/matches';

import {buildMatch} from './matches';

export function buildDisplayScore(
  match: Match = buildMatch(),
  teamNames = {A: 'Maya & Leo', B: 'Inés & Tom'},
) {
  return createDisplayScore(getMatchState(match), {
    teamNames,
    status: null,
    isEnded: match.status !== 'live',
    isWatchDisconnected: false,
  });
}
