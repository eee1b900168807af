import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {MatchList} from './MatchList';
import {NightList} from './NightList';
import {useHistoryViewModel} from './useHistoryViewModel';

export default function History(): ReactElement {
  const viewModel = useHistoryViewModel();
  return (
    <Screen
      kind="tab"
      title={translate('history.title')}
      isScrollable={false}
      trailing={
        <>
          <Text
            variant="caption"
            tone="secondary"
            isCompact
            numberOfLines={2}
            className="min-w-0 flex-1 text-right">
            {viewModel.countText}
          </Text>
          <IconButton
            icon={Plus}
            label={translate('history.addResult')}
            onPress={viewModel.openAddResult}
          />
        </>
      }>
      <View className="flex-1 gap-2 px-4 pt-1">
        <SegmentedControl
          label={translate('history.filter')}
          options={[
            {value: 'all', label: translate('match.allSports')},
            {value: 'padel', label: translate('match.sport.padel')},
            {value: 'pickleball', label: translate('match.sport.pickleball')},
            {value: 'nights', label: translate('history.nights')},
          ]}
          value={viewModel.filter}
          onChange={viewModel.setFilter}
        />
        {viewModel.filter === 'nights' ? (
          <NightList />
        ) : (
          <MatchList viewModel={viewModel} />
        )}
      </View>
      {viewModel.deletionMessage !== null && (
        <ConfirmSheet
          title={translate('history.delete.title')}
          message={viewModel.deletionMessage}
          confirmLabel={translate('history.delete.confirm')}
          onConfirm={viewModel.confirmDeletion}
          onClose={() => viewModel.requestDeletion(null)}
        />
      )}
    </Screen>
  );
}
