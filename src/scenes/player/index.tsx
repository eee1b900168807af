import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {MissingRecord} from 'components/MissingRecord';
import {NameSheet} from 'components/NameSheet';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

import {MergeSheet} from './MergeSheet';
import {PlayerDetails} from './PlayerDetails';
import {usePlayerViewModel} from './usePlayerViewModel';

export default function Player(): ReactElement {
  const viewModel = usePlayerViewModel();
  const {playerId, name, sheet, recordQuery} = viewModel;
  const closeSheet = (): void => viewModel.setSheet(null);
  return (
    <Screen
      title={translate('people.player.title')}
      isScrollable={!recordQuery.data}>
      <QueryContent query={recordQuery} skeletonHeights={[80, 44, 140, 123]}>
        {record =>
          record ? (
            <PlayerDetails record={record} viewModel={viewModel} />
          ) : (
            <MissingRecord
              icon={UserX}
              title={translate('people.player.missing.title')}
              message={translate('people.player.missing.message')}
            />
          )
        }
      </QueryContent>
      {sheet === 'rename' && (
        <NameSheet
          title={translate('people.rename.title')}
          initialName={name}
          findError={viewModel.findRenameError}
          onSubmit={viewModel.saveName}
          onClose={closeSheet}
        />
      )}
      {sheet === 'merge' && (
        <MergeSheet
          player={{id: playerId, name}}
          onMerged={viewModel.closeScene}
          onClose={closeSheet}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={translate('people.remove.title', {name})}
          message={translate('people.remove.message')}
          confirmLabel={translate('people.remove.confirm')}
          isBusy={viewModel.isBusy}
          onConfirm={viewModel.confirmRemoval}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
