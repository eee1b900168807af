import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import type {SharedNight} from 'features/crews';
import {formatDay, joinDetails, translate} from 'i18n';

export function NightSheet({
  night,
  onClose,
}: {
  night: SharedNight;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet
      title={joinDetails(night.name, formatDay(night.startedAt))}
      onClose={onClose}>
      {night.standings.map(({name, rank, points}, index) => (
        <View key={index} accessible className="flex-row items-center gap-3">
          <Text
            variant="bodyStrong"
            tone={rank === 1 ? 'highlight' : 'secondary'}
            className="min-w-5">
            {rank}
          </Text>
          <Avatar name={name ?? ''} />
          <Text variant="bodyStrong" className="flex-1">
            {name ?? translate('crews.result.player')}
          </Text>
          <Text variant="heading">
            {translate('crews.result.points', {count: points})}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
