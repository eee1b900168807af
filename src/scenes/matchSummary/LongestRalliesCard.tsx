import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {findLongestRallies, type RallyRecord} from 'features/insights';
import type {Shot} from 'features/shots';
import {formatNumber, translate} from 'i18n';
import {formatRallyOutcome, formatRunningScore} from 'i18n/insightText';

import {SectionCard} from './SectionCard';

type LongestRalliesCardProps = {
  rallies: readonly RallyRecord[];
  shots: readonly Shot[];
};

export function LongestRalliesCard({
  rallies,
  shots,
}: LongestRalliesCardProps): ReactElement | null {
  const {method, entries} = useMemo(
    () => findLongestRallies(rallies, shots),
    [rallies, shots],
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <SectionCard title={translate('insights.longest.title')}>
      {entries.map(({rally, value}, rank) => (
        <View key={rank} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="bodyStrong">
              {translate('insights.longest.atScore', {
                score: formatRunningScore(rally.stateBefore),
              })}
            </Text>
            <Text variant="caption" tone={`team${rally.winner}`}>
              {formatRallyOutcome(rally)}
            </Text>
          </View>
          <Text variant="figure">
            {method === 'shots'
              ? translate('insights.shots.count', {count: value})
              : translate('insights.longest.seconds', {
                  seconds: formatNumber(value / 1000),
                })}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="secondary">
        {translate(`insights.longest.method.${method}`)}
      </Text>
    </SectionCard>
  );
}
