import {applyMatchAction} from './engine';
import {
  getPadelServe,
  isDecidingPoint,
  isSuperTiebreak,
  isTiebreak,
} from './padel';
import {getPickleballServe} from './pickleball';
import {countSetsWon, getOpponent, TEAMS, ZERO_SCORE} from './teamScore';
import type {
  MatchState,
  Scoreboard,
  Serve,
  Stake,
  Team,
  TeamScore,
} from './types';

const PADEL_POINT_LABELS = ['0', '15', '30', '40'];

export function getServe(state: MatchState): Serve {
  return state.sport === 'padel'
    ? getPadelServe(state)
    : getPickleballServe(state);
}

/** True when the receivers can win a padel game other than a tie-break with the next rally. */
export function isBreakPoint(state: MatchState): boolean {
  if (state.sport !== 'padel' || state.winner || isTiebreak(state)) {
    return false;
  }
  const winner = getOpponent(getServe(state).team);
  return (
    applyMatchAction(state, {type: 'rally', winner}).lastOutcome !== 'point'
  );
}

function listStakes(state: MatchState, servingTeam: Team): Stake[] {
  if (state.winner) {
    return [];
  }
  return TEAMS.flatMap((team): Stake[] => {
    const {lastOutcome} = applyMatchAction(state, {
      type: 'rally',
      winner: team,
    });
    if (lastOutcome === 'set' || lastOutcome === 'match') {
      return [{team, type: lastOutcome}];
    }
    if (lastOutcome !== 'game') {
      return [];
    }
    const isBreak = state.sport === 'padel' && team !== servingTeam;
    return [{team, type: isBreak ? 'break' : 'game'}];
  });
}

function formatPadelPoints(points: TeamScore, team: Team): string {
  const hasAdvantage = points[team] > points[getOpponent(team)];
  return PADEL_POINT_LABELS[points[team]] ?? (hasAdvantage ? 'AD' : '40');
}

function formatPoints(state: MatchState, team: Team): string {
  return state.sport === 'padel' && !isTiebreak(state)
    ? formatPadelPoints(state.points, team)
    : String(state.points[team]);
}

function formatScoreCall(points: TeamScore, serve: Serve): string {
  const call = `${points[serve.team]}-${points[getOpponent(serve.team)]}`;
  return serve.serverNumber ? `${call}-${serve.serverNumber}` : call;
}

export function getScoreboard(state: MatchState): Scoreboard {
  const serve = getServe(state);
  const isPadel = state.sport === 'padel';
  const completedCounts = countSetsWon(state.completedSets);
  return {
    points: {A: formatPoints(state, 'A'), B: formatPoints(state, 'B')},
    gamesWon: isPadel ? state.games : completedCounts,
    setsWon: isPadel ? completedCounts : ZERO_SCORE,
    completedSets: state.completedSets,
    isTiebreak: isPadel && isTiebreak(state),
    isSuperTiebreak: isPadel && isSuperTiebreak(state),
    isDecidingPoint: isPadel && isDecidingPoint(state),
    servingTeam: serve.team,
    serverId: state.teams[serve.team][serve.playerIndex],
    serverIndex: serve.playerIndex,
    serverNumber: serve.serverNumber,
    serveSide: serve.side,
    scoreCall: isPadel ? null : formatScoreCall(state.points, serve),
    stakes: listStakes(state, serve.team),
    shouldChangeEnds: state.shouldChangeEnds,
    lastOutcome: state.lastOutcome,
    winner: state.winner,
  };
}
