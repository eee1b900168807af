import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {ListRow} from 'components/ListRow';
import {NameSheet} from 'components/NameSheet';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

import {EventOptions} from './EventOptions';
import {PlayerListSheet} from './PlayerListSheet';
import {PlayersPanel} from './PlayersPanel';
import {useEventSetupViewModel} from './useEventSetupViewModel';

export default function EventSetup(): ReactElement {
  const viewModel = useEventSetupViewModel();
  const {repeatableEvent, openSheet} = viewModel;
  const closeSheet = (): void => viewModel.setOpenSheet(null);
  return (
    <Screen
      title={translate('events.setup.title')}
      isWide
      footer={
        <Button
          label={translate('events.setup.generate')}
          isBusy={viewModel.isStarting}
          onPress={viewModel.generateRounds}
          className="flex-1"
        />
      }>
      <Columns
        first={
          <>
            {repeatableEvent && (
              <Card padding="rows">
                <ListRow
                  icon={Repeat}
                  title={translate('events.repeat', {
                    name: repeatableEvent.name,
                  })}
                  subtitle={translate('events.setup.repeatHint')}
                  onPress={() => viewModel.repeatEvent(repeatableEvent)}
                />
              </Card>
            )}
            <PlayersPanel viewModel={viewModel} />
          </>
        }
        second={<EventOptions viewModel={viewModel} />}
      />
      {openSheet === 'list' && (
        <PlayerListSheet
          initialText={viewModel.nameText}
          takenNames={viewModel.draft.playerNames}
          onConfirm={viewModel.addListedPlayers}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'myName' && (
        <NameSheet
          title={translate('match.picker.yourName')}
          onSubmit={viewModel.addMeAs}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
