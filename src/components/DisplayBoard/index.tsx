import {useIsFocused, useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useWindowDimensions, View} from 'react-native';

import {PlayScreen} from 'components/PlayScreen';
import {changeSettings} from 'data/redux/settings/slice';
import type {DisplayScore} from 'features/display';
import {getOpponent, type Team} from 'features/scoring';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {breakpoints} from 'theme/tokens';

import {BoardButton} from './BoardButton';
import {BoardStatus} from './BoardStatus';
import {TeamSide} from './TeamSide';
import {useBoardPalette} from './useBoardPalette';

/** The size of a team's name as a share of the width of its side. */
const TEXT_SIZE_RATIO = 0.064;

type DisplayBoardProps = {
  score: DisplayScore;
  /** Replaces the status of the score. */
  warning?: string;
  /** Makes the two sides tappable. */
  onScoreRally?(winner: Team): void;
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
};

/** The full-screen score: side by side in landscape, stacked in portrait. */
export function DisplayBoard({
  score,
  warning,
  onScoreRally,
  leadingControl,
  trailingControl,
}: DisplayBoardProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const {isSunlight} = useBoardPalette();
  const {width, height} = useWindowDimensions();
  const [isSwapped, setIsSwapped] = useState(false);

  const isLandscape = width > height;
  const textSize = (isLandscape ? width / 2 : width) * TEXT_SIZE_RATIO;
  // In portrait the user's team is the lower half, as on Live Score and the watch.
  const firstTeam = isLandscape === isSwapped ? 'B' : 'A';
  const sideProps = {score, textSize, onScoreRally};
  const status = (
    <BoardStatus score={score} warning={warning} textSize={textSize} />
  );

  return (
    <PlayScreen isSunlight={isSunlight}>
      {isFocused && <StatusBar hidden />}
      <View
        className="flex-1 pt-2"
        style={{flexDirection: isLandscape ? 'row' : 'column'}}>
        <TeamSide key={firstTeam} team={firstTeam} {...sideProps} />
        <View
          className="bg-textMuted/40"
          style={
            isLandscape
              ? {width: 2, marginTop: textSize * 1.6}
              : {height: 2, marginHorizontal: textSize * 0.7, marginBottom: 8}
          }
        />
        <TeamSide
          key={getOpponent(firstTeam)}
          team={getOpponent(firstTeam)}
          {...sideProps}
        />
      </View>
      {!isLandscape && status}
      <View className="flex-row items-center">
        {/* Where there is room, it is as wide as the three trailing buttons, which centres the status. */}
        <View
          className={clsx(
            'flex-row',
            width >= breakpoints.tablet && trailingControl
              ? 'w-[168px]'
              : 'w-28',
          )}>
          <BoardButton
            icon={X}
            label={translate('common.close')}
            onPress={navigation.goBack}
          />
          {leadingControl}
        </View>
        <View className="flex-1">{isLandscape && status}</View>
        <BoardButton
          icon={isLandscape ? ArrowLeftRight : ArrowUpDown}
          label={translate('display.swapSides')}
          onPress={() => setIsSwapped(!isSwapped)}
        />
        <BoardButton
          icon={isSunlight ? Moon : Sun}
          label={translate(
            isSunlight ? 'display.sunlightOff' : 'display.sunlightOn',
          )}
          onPress={() =>
            dispatch(changeSettings({isSunlightMode: !isSunlight}))
          }
        />
        {trailingControl}
      </View>
    </PlayScreen>
  );
}
