import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ScoreTable} from 'components/ScoreTable';
import {Text} from 'components/Text';
import {getMatchDuration, getMatchState} from 'features/matches';
import {formatDay, formatDuration, joinDetails, translate} from 'i18n';
import {formatRunningScore} from 'i18n/insightText';
import {colors, gradients} from 'theme/tokens';

import {formatHeadline} from './summaryText';
import type {Summary} from './useMatchSummaryViewModel';

export function ResultCard({summary}: {summary: Summary}): ReactElement {
  const {match, overview, teamNames, courtName} = summary;
  const isWon = overview.winner === 'A';
  const durationMs = getMatchDuration(match);
  return (
    <Card gradient={isWon ? gradients.win : undefined} className="gap-2">
      <View>
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="title" className="flex-1">
            {formatHeadline(summary)}
          </Text>
          {isWon && <Icon icon={Trophy} color={colors.highlight} size={28} />}
        </View>
        <Text variant="caption" tone="secondary">
          {joinDetails(
            translate(`match.sport.${match.setup.rules.sport}`),
            formatDay(match.startedAt),
            courtName,
            durationMs !== null && formatDuration(durationMs),
          )}
        </Text>
      </View>
      <ScoreTable teamNames={teamNames} sets={overview.sets} />
      {overview.winner === null && (
        <Text variant="caption" tone="secondary">
          {translate('insights.stoppedAt', {
            score: formatRunningScore(getMatchState(match)),
          })}
        </Text>
      )}
    </Card>
  );
}
