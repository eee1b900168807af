import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';

type DeleteButtonProps = {
  /** The horizontal offset of the row that covers the button. */
  translation: SharedValue<number>;
  onPress(): void;
};

export function DeleteButton({
  translation,
  onPress,
}: DeleteButtonProps): ReactElement {
  // A pressed card is translucent, and would show the button behind it.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translation.value < 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={visibilityStyle}>
      <View className="w-23 grow pl-2">
        <Pressable
          tabIndex={-1}
          onPress={onPress}
          className="flex-1 items-center justify-center gap-1 rounded-lg bg-accent active:opacity-70">
          <Icon icon={Trash} />
          <Text variant="bodyStrong" isCompact>
            {translate('common.delete')}
          </Text>
        </Pressable>
      </View>
    </Animated.View>
  );
}
