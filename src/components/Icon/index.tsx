import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {colors} from 'theme/tokens';

type IconProps = {icon: LucideIcon; color?: string; size?: number};

/** A decorative icon: the control around it carries the label. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  color = colors.text,
  size = 20,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} />
    </View>
  );
});
