import Play from 'lucide-react-native/icons/play';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Svg from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import {GradientFill} from 'components/GradientFill';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, gradients, shadows} from 'theme/tokens';

type HeroCardProps = {
  title: string;
  subtitle: string;
  onPress(): void;
  /** Above the title. */
  children?: ReactNode;
};

export function HeroCard({
  title,
  subtitle,
  onPress,
  children,
}: HeroCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      className="rounded-xl active:opacity-80"
      style={{boxShadow: shadows.action}}>
      <View className="min-h-35 justify-end gap-3 overflow-hidden rounded-xl bg-accent p-4">
        <GradientFill colors={gradients.hero} />
        <View aria-hidden className="absolute right-0 top-0">
          <Svg width={200} height={220}>
            <CourtLines
              sport="padel"
              stroke={colors.white}
              strokeOpacity={0.3}
              strokeWidth={1.3}
              transform="translate(70 170) rotate(-110) scale(1.3)"
            />
          </Svg>
        </View>
        {children}
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <Text variant="title">{title}</Text>
            <Text>{subtitle}</Text>
          </View>
          <View className="h-13 w-13 items-center justify-center rounded-full bg-white pl-0.5">
            <Icon icon={Play} color={colors.accent} size={24} />
          </View>
        </View>
      </View>
    </Pressable>
  );
}
