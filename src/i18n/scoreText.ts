import {
  getLeader,
  getOpponent,
  type MatchRules,
  type Scoreboard,
  type Team,
} from 'features/scoring';

import {translate} from './translate';

export type ScoreStatus = {label: string; isUrgent: boolean};

/** "Golden point" or "Side-out to 11". */
export function formatRules(rules: MatchRules): string {
  return rules.sport === 'padel'
    ? translate(`match.rules.deuceName.${rules.deuceMode}`)
    : translate('match.rules.pickleballName', {
        scoring: translate(`match.rules.scoring.${rules.scoring}`),
        points: rules.gameTo,
      });
}

/** What players should know before the next rally, most important first. */
export function listScoreStatuses(
  scoreboard: Scoreboard,
  rules: MatchRules,
): ScoreStatus[] {
  const {lastOutcome, stakes, isDecidingPoint} = scoreboard;
  const statuses: ScoreStatus[] = [];
  if (lastOutcome === 'sideOut' || lastOutcome === 'secondServer') {
    statuses.push({
      label: translate(`liveScore.${lastOutcome}`),
      isUrgent: false,
    });
  }
  if (scoreboard.shouldChangeEnds) {
    statuses.push({label: translate('liveScore.changeEnds'), isUrgent: false});
  }
  if (isDecidingPoint) {
    statuses.push({label: formatRules(rules), isUrgent: true});
  }
  const stake = isDecidingPoint
    ? stakes.find(({type}) => type === 'set' || type === 'match')
    : stakes[0];
  if (stake) {
    statuses.push({
      label: translate(`liveScore.stake.${stake.type}`),
      isUrgent: true,
    });
  }
  return statuses;
}

function formatSpokenPadelPoints(
  {points, servingTeam, isTiebreak}: Scoreboard,
  teamNames: Record<Team, string>,
): string {
  const [server, receiver] = [servingTeam, getOpponent(servingTeam)].map(team =>
    points[team] === '0' && !isTiebreak
      ? translate('liveScore.spoken.love')
      : points[team],
  );
  if (points.A === 'AD' || points.B === 'AD') {
    const team = teamNames[points.A === 'AD' ? 'A' : 'B'];
    return translate('liveScore.spoken.advantage', {team});
  }
  if (server !== receiver) {
    return translate('liveScore.spoken.score', {server, receiver});
  }
  return server === '40' && !isTiebreak
    ? translate('liveScore.spoken.deuce')
    : translate('liveScore.spoken.all', {points: server});
}

function formatSpokenResult(
  scoreboard: Scoreboard,
  teamNames: Record<Team, string>,
): string[] {
  const {lastOutcome, scoreCall, gamesWon, winner} = scoreboard;
  if (winner) {
    return [translate('liveScore.spoken.match', {team: teamNames[winner]})];
  }
  const call = scoreCall?.replace(/-/g, ', ');
  if (lastOutcome === 'game' && !call) {
    const games = {first: gamesWon.A, second: gamesWon.B};
    return [
      translate('liveScore.spoken.padelGame'),
      translate('liveScore.spoken.games', {...games, team: teamNames.A}),
    ];
  }
  const lastSet = scoreboard.completedSets.at(-1);
  const setWinner = lastSet && getLeader(lastSet.score);
  if (setWinner && (lastOutcome === 'game' || lastOutcome === 'set')) {
    const team = teamNames[setWinner];
    return [translate(`liveScore.spoken.${lastOutcome}`, {team})];
  }
  return [call ?? formatSpokenPadelPoints(scoreboard, teamNames)];
}

/** The umpire's call, for the spoken score and for screen readers. */
export function formatSpokenScore(
  scoreboard: Scoreboard,
  rules: MatchRules,
  teamNames: Record<Team, string>,
): string {
  const statuses = listScoreStatuses(scoreboard, rules).map(({label}) => label);
  return [...formatSpokenResult(scoreboard, teamNames), ...statuses].join('. ');
}
