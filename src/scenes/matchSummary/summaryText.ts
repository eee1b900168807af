import {getMatchOutcome} from 'features/matches';
import {formatSetScores} from 'features/scoring';
import {formatDate, joinDetails, translate} from 'i18n';
import {formatTally} from 'i18n/insightText';

import type {Summary} from './useMatchSummaryViewModel';

export function formatHeadline({analysis}: Summary): string {
  const outcome = getMatchOutcome(analysis.winner);
  return translate(
    `insights.headline.${analysis.isComeback ? 'comeback' : outcome}`,
  );
}

export function formatScoreLine({teamNames, overview}: Summary): string {
  return translate('match.scoreLabel', {
    teamA: teamNames.A,
    teamB: teamNames.B,
    score: formatSetScores(overview.sets),
  });
}

/** Contains no health values. */
export function formatShareText(summary: Summary): string {
  const {match, analysis, courtName} = summary;
  const {sport} = match.setup.rules;
  const {points} = analysis.teams.A;
  return [
    formatScoreLine(summary),
    joinDetails(
      translate(`match.outcome.${getMatchOutcome(analysis.winner)}`),
      translate(`match.sport.${sport}`),
      formatDate(match.startedAt, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      }),
      courtName,
    ),
    points.totalCount > 0 &&
      `${translate(`insights.pointsWon.${sport}`)}: ${formatTally(points)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
