import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Touchable} from 'react-native-gesture-handler';

import {GradientFill} from 'components/GradientFill';
import {ScoreNumeral} from 'components/ScoreNumeral';
import {Text} from 'components/Text';
import type {Team} from 'features/scoring';
import {colors, gradients} from 'theme/tokens';

const LONG_PRESS_DELAY_MS = 700;

const TEAM_STYLES = {
  A: {
    gradient: gradients.teamA,
    numeralColor: colors.teamA,
    darkClass: 'border border-teamA/50 bg-teamASurface',
    sunlightClass: 'border-4 border-sunlightTeamA bg-sunlightBackground',
  },
  B: {
    gradient: gradients.teamB,
    numeralColor: colors.text,
    darkClass: 'bg-teamBSurface',
    sunlightClass: 'border-4 border-accent bg-sunlightBackground',
  },
};

type ScorePanelProps = {
  team: Team;
  name: string;
  points: string;
  /** What a tap does, for screen readers. */
  label: string;
  isSunlight: boolean;
  isDisabled?: boolean;
  onPress(): void;
  onLongPress?(): void;
  /** At the end of the name row, such as the set scores. */
  trailing?: ReactNode;
  /** The bottom row, such as the server. Its height is reserved when absent. */
  footer?: ReactNode;
};

/** One team's half of a scoring screen: a tap gives it the rally. */
export function ScorePanel({
  team,
  name,
  points,
  label,
  isSunlight,
  isDisabled = false,
  onPress,
  onLongPress,
  trailing,
  footer,
}: ScorePanelProps): ReactElement {
  const styles = TEAM_STYLES[team];
  return (
    // The library's `Pressable` drops a TalkBack activation, whose position is 0, 0.
    <Touchable
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{disabled: isDisabled}}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      activeOpacity={0.8}
      style={{flex: 1}}>
      <View
        className={clsx(
          'flex-1 overflow-hidden rounded-xl px-4 py-3',
          isSunlight ? styles.sunlightClass : styles.darkClass,
        )}>
        {!isSunlight && (
          <GradientFill colors={styles.gradient} direction="vertical" />
        )}
        <View className="min-h-8 flex-row items-center gap-2">
          <Text
            variant="heading"
            isCompact
            tone={isSunlight ? 'inverse' : 'primary'}
            numberOfLines={1}
            className="flex-1">
            {name}
          </Text>
          {trailing}
        </View>
        <ScoreNumeral
          value={points}
          color={isSunlight ? colors.sunlightText : styles.numeralColor}
        />
        <View className="min-h-8 justify-end">{footer}</View>
      </View>
    </Touchable>
  );
}
