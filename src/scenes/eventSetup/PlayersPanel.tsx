import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Crown from 'lucide-react-native/icons/crown';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ErrorText} from 'components/ErrorText';
import {NameChip} from 'components/NameChip';
import {PlayerNameField} from 'components/PlayerNameField';
import {SectionLabel} from 'components/SectionLabel';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import type {EventSetupViewModel} from './useEventSetupViewModel';

export function PlayersPanel({
  viewModel,
}: {
  viewModel: EventSetupViewModel;
}): ReactElement {
  const {playerNames} = viewModel.draft;
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    iconColor: colors.teamA,
    className: 'grow',
  } as const;
  return (
    <Card className="gap-3 pt-2">
      <SectionLabel
        label={translate('events.setup.players')}
        detail={translate('events.setup.playerLimit', {
          count: playerNames.length,
        })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          icon={ClipboardPaste}
          label={translate('events.setup.paste')}
          onPress={() => viewModel.setOpenSheet('list')}
        />
        {viewModel.myListedName === null && (
          <Button
            {...buttonProps}
            icon={UserPlus}
            label={translate('events.setup.addMe')}
            onPress={viewModel.addMe}
          />
        )}
      </View>
      <PlayerNameField
        text={viewModel.nameText}
        takenNames={playerNames}
        onChangeText={viewModel.setNameText}
        onAddList={() => viewModel.setOpenSheet('list')}
        onAdd={name => viewModel.addPlayers([name])}
      />
      {viewModel.playersError !== null && (
        <ErrorText text={viewModel.playersError} />
      )}
      {viewModel.isLocked && (
        <Banner icon={Crown} text={translate('events.freeLimit')} />
      )}
      {playerNames.length > 0 && (
        <View className="flex-row flex-wrap gap-2 border-t border-cardBorder pt-3">
          {playerNames.map(name => (
            <NameChip
              key={name}
              name={name}
              action="remove"
              isMe={name === viewModel.myListedName}
              onPress={() => viewModel.removePlayer(name)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
