import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {GroupedRow} from 'components/GroupedRow';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {formatNumber, translate} from 'i18n';
import {PartnersAndRivals} from 'scenes/progress/PartnersAndRivals';
import {gradients} from 'theme/tokens';

import {formatPlayedCounts} from './formatPlayedCounts';
import type {PeopleViewModel, PlayerRow} from './usePeopleViewModel';

const AVATAR_SIZE = 40;

function ListHeader({viewModel}: {viewModel: PeopleViewModel}): ReactElement {
  const {isUnlocked, openPaywall} = useFeatureAccess('partnerStats');
  const {myName} = viewModel;
  return (
    <View className="gap-3 pb-3">
      <Card padding="rows">
        <ListRow
          leading={
            <Avatar
              name={myName ?? translate('match.you')}
              isMe
              size={AVATAR_SIZE}
            />
          }
          title={myName ?? translate('people.addYourName')}
          subtitle={translate('people.you')}
          onPress={() => viewModel.setSheet('myName')}
        />
      </Card>
      {isUnlocked ? (
        <PartnersAndRivals />
      ) : (
        <Card
          gradient={gradients.highlight}
          onPress={openPaywall}
          className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="heading">
              {translate('people.standouts.teaser')}
            </Text>
            <Text variant="captionStrong" tone="highlight">
              {translate('common.unlockPro')}
            </Text>
          </View>
          <Tag label={translate('common.pro')} />
        </Card>
      )}
      <SectionLabel
        label={translate('people.players')}
        detail={formatNumber(viewModel.playerCount)}
      />
    </View>
  );
}

export function PlayerList({
  rows,
  viewModel,
}: {
  rows: PlayerRow[];
  viewModel: PeopleViewModel;
}): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.record.playerId}
      renderItem={({item: {name, record}, index}) => (
        <GroupedRow index={index} rowCount={rows.length}>
          <ListRow
            leading={<Avatar name={name} size={AVATAR_SIZE} />}
            title={name}
            subtitle={formatPlayedCounts(record)}
            onPress={() => viewModel.openPlayer(record.playerId)}
          />
        </GroupedRow>
      )}
      ListHeaderComponent={
        viewModel.searchText ? null : <ListHeader viewModel={viewModel} />
      }
      ListEmptyComponent={
        <Text tone="secondary" className="py-6 text-center">
          {translate('people.noSearchResult')}
        </Text>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: 24}}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}
