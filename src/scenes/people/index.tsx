import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {MyNameSheet} from 'components/MyNameSheet';
import {NameSheet} from 'components/NameSheet';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';

import {PlayerList} from './PlayerList';
import {usePeopleViewModel} from './usePeopleViewModel';

export default function People(): ReactElement {
  const viewModel = usePeopleViewModel();
  const openAddSheet = (): void => viewModel.setSheet('add');
  const closeSheet = (): void => viewModel.setSheet(null);

  const emptyState = (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={Users}
        title={translate('people.empty.title')}
        message={translate('people.empty.message')}>
        <Button
          label={translate('people.add')}
          icon={UserPlus}
          onPress={openAddSheet}
        />
      </EmptyState>
    </ScrollView>
  );

  return (
    <Screen
      kind="tab"
      title={translate('people.title')}
      isScrollable={false}
      trailing={
        viewModel.playerCount > 0 && (
          <IconButton
            icon={UserPlus}
            label={translate('people.add')}
            onPress={openAddSheet}
          />
        )
      }>
      <View className="flex-1 gap-3 px-4 pt-1">
        {viewModel.searchText !== null && (
          <TextField
            label={translate('people.search')}
            isLabelHidden
            placeholder={translate('people.search')}
            value={viewModel.searchText}
            onChangeText={viewModel.setSearchText}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        )}
        <QueryContent
          query={viewModel.rowsQuery}
          skeletonHeights={[66, 148, 320]}>
          {rows =>
            viewModel.playerCount === 0 ? (
              emptyState
            ) : (
              <PlayerList rows={rows} viewModel={viewModel} />
            )
          }
        </QueryContent>
      </View>
      {viewModel.sheet === 'add' && (
        <NameSheet
          title={translate('people.newName')}
          findError={viewModel.findNewNameError}
          onSubmit={viewModel.addPlayer}
          onClose={closeSheet}
        />
      )}
      {viewModel.sheet === 'myName' && <MyNameSheet onClose={closeSheet} />}
    </Screen>
  );
}
