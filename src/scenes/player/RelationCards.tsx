import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {ProgressTrack} from 'components/ProgressTrack';
import {Text} from 'components/Text';
import {WinLossRecord} from 'components/WinLossRecord';
import {
  countPlayed,
  countResults,
  getWinLoss,
  getWinRate,
  type PlayerRecord,
  type Relation,
} from 'features/people';
import {formatPercent, translate} from 'i18n';
import {colors} from 'theme/tokens';

function RelationCard({
  record,
  relation,
}: {
  record: PlayerRecord;
  relation: Relation;
}): ReactElement {
  const winLoss = getWinLoss(record, relation);
  const winRate = getWinRate(winLoss);
  const hasResults = countResults(winLoss) > 0;
  const hasNightGames = countPlayed(record, 'nightGames') > 0;
  return (
    <Card className="min-w-[47%] grow gap-1.5">
      <Text variant="label" tone="secondary" isCompact>
        {translate(`people.player.${relation}`)}
      </Text>
      <WinLossRecord winLoss={winLoss} variant="display" />
      <ProgressTrack
        ratio={winRate}
        trackColor={hasResults ? colors.teamB : undefined}
      />
      <Text variant="caption" tone="secondary">
        {hasResults
          ? translate('people.player.winRate', {
              percent: formatPercent(winRate),
            })
          : translate('people.player.noResults')}
      </Text>
      {hasNightGames && (
        <View className="mt-1 gap-1 border-t border-cardBorder pt-2">
          {(['matches', 'nightGames'] as const).map(source => (
            <View
              key={source}
              className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="caption" tone="secondary" isCompact>
                {translate(`people.player.${source}`)}
              </Text>
              <WinLossRecord
                winLoss={record[relation][source]}
                variant="captionStrong"
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

export function RelationCards({record}: {record: PlayerRecord}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <RelationCard record={record} relation="together" />
      <RelationCard record={record} relation="against" />
    </View>
  );
}
