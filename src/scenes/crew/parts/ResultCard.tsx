import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {OutcomeTag} from 'components/OutcomeTag';
import {ScoreTable} from 'components/ScoreTable';
import {Text} from 'components/Text';
import type {SharedNight, SharedResult} from 'features/crews';
import {formatDay, joinDetails, translate} from 'i18n';
import {
  formatNightHeadline,
  formatSharedTeams,
  formatStandingNames,
} from 'i18n/crewText';
import {colors, gradients} from 'theme/tokens';

const PODIUM_SIZE = 3;

type ResultCardProps = {result: SharedResult; onPress?(): void};

function formatNightDetails({standings}: SharedNight): string {
  const runnersUp = standings
    .slice(0, PODIUM_SIZE)
    .filter(({rank}) => rank > standings[0].rank);
  return joinDetails(
    translate('crews.result.points', {count: standings[0].points}),
    runnersUp.length > 0 &&
      translate('crews.result.runnersUp', {
        names: formatStandingNames(runnersUp),
      }),
  );
}

export function ResultCard({result, onPress}: ResultCardProps): ReactElement {
  if (result.kind === 'event') {
    return (
      <Card
        gradient={gradients.highlight}
        className="flex-row items-center gap-3"
        onPress={onPress}>
        <Icon icon={Crown} color={colors.highlight} size={28} />
        <View className="flex-1">
          <Text variant="bodyStrong">{formatNightHeadline(result)}</Text>
          <Text variant="caption" tone="secondary">
            {formatNightDetails(result)}
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <Card className="gap-2" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <OutcomeTag winner={result.winner} />
        <Text variant="caption" tone="secondary">
          {joinDetails(
            translate(`match.sport.${result.sport}`),
            formatDay(result.startedAt),
          )}
        </Text>
      </View>
      <ScoreTable teamNames={formatSharedTeams(result)} sets={result.sets} />
    </Card>
  );
}
