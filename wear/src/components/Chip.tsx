import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {colors, radii} from 'theme/tokens';

import {Label} from './Label';

type ChipProps = {
  label: string;
  /** Shown above `label`. */
  caption?: string;
  variant?: 'primary' | 'secondary' | 'danger';
  onPress(): void;
};

export function Chip({
  label,
  caption,
  variant = 'secondary',
  onPress,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={caption ? `${caption}: ${label}` : label}
      onPress={onPress}
      style={({pressed}) => [
        styles.chip,
        variant === 'primary' && styles.primary,
        pressed && styles.pressed,
      ]}>
      {caption !== undefined && (
        <Label size={11} color={colors.textSecondary}>
          {caption}
        </Label>
      )}
      <Label
        size={variant === 'primary' ? 16 : 14}
        weight="extrabold"
        color={variant === 'danger' ? colors.teamB : colors.text}
        numberOfLines={2}>
        {label}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  primary: {borderColor: colors.accent, backgroundColor: colors.accent},
  pressed: {opacity: 0.7},
});
