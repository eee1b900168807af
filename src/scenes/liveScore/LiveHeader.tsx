import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Monitor from 'lucide-react-native/icons/monitor';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {memo, useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {changeSettings} from 'data/redux/settings/slice';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatClock, joinDetails, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';
import {colors} from 'theme/tokens';

import type {LiveSheet} from './useLiveScoreViewModel';

const CLOCK_INTERVAL_MS = 1000;

type LiveHeaderProps = {
  stageText: string;
  startedAt: number;
  onOpenSheet(sheet: LiveSheet): void;
};

function useElapsedTime(startedAt: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs - startedAt;
}

function LiveHeaderContent({
  stageText,
  startedAt,
  onOpenSheet,
}: LiveHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isScoreSpoken, isSunlightMode} = useAppSelector(
    state => state.settings,
  );
  const elapsedMs = useElapsedTime(startedAt);
  const buttonProps = {
    variant: 'play',
    color: isSunlightMode ? colors.sunlightText : colors.text,
  } as const;
  return (
    <View className="flex-row items-center pl-2">
      <Text
        role="heading"
        variant="caption"
        tone={isSunlightMode ? 'inverseSecondary' : 'secondary'}
        numberOfLines={2}
        isCompact
        className="flex-1">
        {joinDetails(stageText, formatClock(elapsedMs))}
      </Text>
      <IconButton
        {...buttonProps}
        icon={isScoreSpoken ? Volume2 : VolumeX}
        label={translate(
          isScoreSpoken ? 'liveScore.speakOff' : 'liveScore.speakOn',
        )}
        onPress={() =>
          dispatch(changeSettings({isScoreSpoken: !isScoreSpoken}))
        }
      />
      <IconButton
        {...buttonProps}
        icon={Monitor}
        label={translate('liveScore.courtDisplay')}
        onPress={() => navigation.navigate('CourtDisplay')}
      />
      <IconButton
        {...buttonProps}
        icon={Ellipsis}
        label={translate('liveScore.menu.title')}
        onPress={() => onOpenSheet('menu')}
      />
    </View>
  );
}

/** Memoised, so that a rally does not render the icons again. */
export const LiveHeader = memo(LiveHeaderContent);
