import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {OutcomeTag} from 'components/OutcomeTag';
import {ScoreTable} from 'components/ScoreTable';
import {Text} from 'components/Text';
import {getMatchDuration, type MatchOverview} from 'features/matches';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {formatDay, formatDuration, joinDetails, translate} from 'i18n';

export const MATCH_CARD_HEIGHT = 123;

type MatchCardProps = ComponentProps<typeof Card> & {match: MatchOverview};

/** Opens the Match Summary, unless `onPress` is given. `children` follow the score. */
export function MatchCard({
  match,
  children,
  ...cardProps
}: MatchCardProps): ReactElement {
  const navigation = useNavigation();
  const {getTeamNames} = usePlayerNames();
  const durationMs = getMatchDuration(match);
  return (
    <Card
      className="gap-2"
      onPress={() => navigation.navigate('MatchSummary', {matchId: match.id})}
      {...cardProps}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <OutcomeTag winner={match.winner} />
        <Text variant="caption" tone="secondary">
          {joinDetails(
            translate(`match.sport.${match.setup.rules.sport}`),
            formatDay(match.startedAt),
            durationMs !== null && formatDuration(durationMs),
          )}
        </Text>
      </View>
      <ScoreTable teamNames={getTeamNames(match.setup)} sets={match.sets} />
      {children}
    </Card>
  );
}
