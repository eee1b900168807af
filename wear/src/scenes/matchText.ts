import {MY_PLAYER_ID, type Lineup} from 'features/players';
import {
  TEAMS,
  type MatchRules,
  type Scoreboard,
  type Team,
} from 'features/scoring';
import type {PlayerNames} from 'features/watch';

import type {Translate} from '../i18n';

export function formatRuleName(
  translate: Translate,
  rules: MatchRules,
): string {
  if (rules.sport === 'padel') {
    return translate(`match.rules.deuceName.${rules.deuceMode}`);
  }
  const scoring = translate(`match.rules.scoring.${rules.scoring}`);
  const points = rules.gameTo;
  return translate('match.rules.pickleballName', {scoring, points});
}

export function formatLength(translate: Translate, rules: MatchRules): string {
  const isPadel = rules.sport === 'padel';
  if ((isPadel ? rules.setsToWin : rules.gamesToWin) === 2) {
    return translate('match.rules.bestOfThree');
  }
  return translate(isPadel ? 'match.rules.oneSet' : 'match.rules.oneGame');
}

/** The names of everyone but the user, or null when none has one. */
export function formatOtherPlayers(
  lineup: Lineup,
  playerNames: PlayerNames,
): string | null {
  const names = TEAMS.flatMap(team => lineup[team]).flatMap(playerId =>
    playerId && playerId !== MY_PLAYER_ID ? playerNames[playerId] ?? [] : [],
  );
  return names.length > 0 ? names.join(', ') : null;
}

export function formatServerName(
  translate: Translate,
  {serverId, servingTeam, serverIndex}: Scoreboard,
  options: {playerNames: PlayerNames; isDoubles: boolean},
): string {
  if (serverId === MY_PLAYER_ID) {
    return translate('match.you');
  }
  const opponentName = options.isDoubles
    ? translate('match.numberedOpponent', {number: serverIndex + 1})
    : translate('match.opponent');
  const roleNames: Record<Team, string> = {
    A: translate('match.partner'),
    B: opponentName,
  };
  return options.playerNames[serverId] ?? roleNames[servingTeam];
}

/** The pickleball call, or the games of the padel set with the user's first. */
export function formatCall({
  scoreCall,
  gamesWon,
  setsWon,
  isSuperTiebreak,
}: Scoreboard): string {
  const {A, B} = isSuperTiebreak ? setsWon : gamesWon;
  return scoreCall ?? `${A}–${B}`;
}

/** The one thing that players most need to know before the next rally, if any. */
export function findStatus(
  translate: Translate,
  scoreboard: Scoreboard,
  rules: MatchRules,
): string | null {
  const {stakes, lastOutcome, points} = scoreboard;
  const majorStake = stakes.find(({type}) => ['set', 'match'].includes(type));
  if (scoreboard.shouldChangeEnds) {
    return translate('liveScore.changeEnds');
  }
  if (scoreboard.isDecidingPoint && !majorStake) {
    return formatRuleName(translate, rules);
  }
  const stake = majorStake ?? stakes[0];
  if (stake) {
    return translate(`liveScore.stake.${stake.type}`);
  }
  if (scoreboard.isTiebreak && points.A === '0' && points.B === '0') {
    return translate('liveScore.tiebreak');
  }
  return lastOutcome === 'sideOut' ? translate('liveScore.sideOut') : null;
}
