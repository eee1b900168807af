import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {ActionChips} from 'components/ActionChips';
import {Avatar} from 'components/Avatar';
import {FilteredMatchList} from 'components/FilteredMatchList';
import {LockedPreview} from 'components/LockedPreview';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import type {PlayerRecord} from 'features/people';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {formatDay, translate} from 'i18n';
import {formatPlayedCounts} from 'scenes/people/formatPlayedCounts';

import {RelationCards} from './RelationCards';
import type {PlayerViewModel} from './usePlayerViewModel';

type PlayerDetailsProps = {record: PlayerRecord; viewModel: PlayerViewModel};

function Profile({record, viewModel}: PlayerDetailsProps): ReactElement {
  const {name, setSheet} = viewModel;
  return (
    <>
      <View className="flex-row items-center gap-4 py-1">
        <Avatar name={name} size={72} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="captionStrong" tone="secondary">
            {formatPlayedCounts(record)}
          </Text>
          {record.lastPlayedAt !== null && (
            <Text variant="caption" tone="secondary">
              {translate('people.lastPlayed', {
                day: formatDay(record.lastPlayedAt),
              })}
            </Text>
          )}
        </View>
      </View>
      <ActionChips
        actions={[
          {
            label: translate('people.rename.action'),
            icon: Pencil,
            onPress: () => setSheet('rename'),
          },
          {
            label: translate('people.merge.action'),
            icon: Merge,
            onPress: () => setSheet('merge'),
          },
          {
            label: translate('people.remove.action'),
            icon: UserMinus,
            onPress: () => setSheet('remove'),
          },
        ]}
      />
    </>
  );
}

export function PlayerDetails({
  record,
  viewModel,
}: PlayerDetailsProps): ReactElement {
  const {isUnlocked, openPaywall} = useFeatureAccess('partnerStats');
  const {playerId, name} = viewModel;
  const profile = <Profile record={record} viewModel={viewModel} />;
  return isUnlocked ? (
    <FilteredMatchList
      filter={{playerId}}
      emptyText={translate('people.player.noMatches', {name})}>
      {profile}
      <RelationCards record={record} />
      <SectionLabel label={translate('people.player.matches')} />
    </FilteredMatchList>
  ) : (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-2">
      {profile}
      <LockedPreview
        title={translate('people.player.lockedTitle', {name})}
        message={translate('people.player.lockedMessage')}
        onUnlock={openPaywall}>
        <RelationCards record={record} />
      </LockedPreview>
    </ScrollView>
  );
}
