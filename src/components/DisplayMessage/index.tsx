import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {colors} from 'theme/tokens';

const NUMERAL_SIZE = 72;

const TONE_COLORS = {
  ready: {first: colors.teamA, second: colors.text, badge: colors.teamA},
  idle: {first: colors.textMuted, second: colors.textMuted, badge: colors.text},
  warning: {
    first: colors.textMuted,
    second: colors.textMuted,
    badge: colors.highlight,
  },
};

type DisplayMessageProps = {
  icon: LucideIcon;
  tone: keyof typeof TONE_COLORS;
  title: string;
  message: string;
  children?: ReactNode;
};

function BoardIllustration({icon, tone}: DisplayMessageProps): ReactElement {
  const {first, second, badge} = TONE_COLORS[tone];
  return (
    <View aria-hidden className="p-3">
      <View className="h-32 w-48 flex-row items-center justify-evenly rounded-lg border-4 border-controlBorder bg-black">
        <FixedText size={NUMERAL_SIZE} color={first}>
          0
        </FixedText>
        <View className="h-16 w-px bg-controlBorder" />
        <FixedText size={NUMERAL_SIZE} color={second}>
          0
        </FixedText>
      </View>
      <View
        className="absolute bottom-0 right-0 h-12 w-12 items-center justify-center rounded-full border-4 border-background"
        style={{backgroundColor: badge}}>
        <Icon icon={icon} color={colors.black} size={22} />
      </View>
    </View>
  );
}

/** The state of a display that has no score to show. Unlike `EmptyState`, it fits a phone in landscape. */
export function DisplayMessage(props: DisplayMessageProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const textStyle = {textAlign: isLandscape ? 'left' : 'center'} as const;
  return (
    <View
      className="grow items-center justify-center gap-5"
      style={{flexDirection: isLandscape ? 'row' : 'column'}}>
      <BoardIllustration {...props} />
      <View className="max-w-80 shrink gap-2">
        <Text role="heading" variant="figure" style={textStyle}>
          {props.title}
        </Text>
        <Text tone="secondary" style={textStyle}>
          {props.message}
        </Text>
        {props.children && <View className="pt-2">{props.children}</View>}
      </View>
    </View>
  );
}
