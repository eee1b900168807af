import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import type {CourtBoardViewModel} from './useCourtBoardViewModel';

export function BoardHeader({
  viewModel,
}: {
  viewModel: CourtBoardViewModel;
}): ReactElement {
  const {game, changeSettings} = viewModel;
  const {isScoreSpoken, isSunlightMode} = viewModel.settings;
  const buttonProps = {
    variant: 'play',
    color: isSunlightMode ? colors.sunlightText : colors.text,
  } as const;
  return (
    <View className="flex-row items-center">
      <IconButton
        {...buttonProps}
        icon={ChevronLeft}
        label={translate('common.back')}
        onPress={viewModel.goBack}
      />
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          tone={isSunlightMode ? 'inverse' : 'primary'}
          isCompact>
          {translate('events.court', {number: game.courtIndex + 1})}
        </Text>
        <Text
          variant="caption"
          tone={isSunlightMode ? 'inverseSecondary' : 'secondary'}
          isCompact>
          {translate('events.round', {number: game.roundIndex + 1})}
        </Text>
      </View>
      <IconButton
        {...buttonProps}
        icon={isScoreSpoken ? Volume2 : VolumeX}
        label={translate(`liveScore.speak${isScoreSpoken ? 'Off' : 'On'}`)}
        onPress={() => changeSettings({isScoreSpoken: !isScoreSpoken})}
      />
      <IconButton
        {...buttonProps}
        icon={isSunlightMode ? Moon : Sun}
        label={translate(
          `events.board.sunlight${isSunlightMode ? 'Off' : 'On'}`,
        )}
        onPress={() => changeSettings({isSunlightMode: !isSunlightMode})}
      />
    </View>
  );
}
