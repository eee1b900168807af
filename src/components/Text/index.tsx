import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeProps} from 'react-native';

import {fontSizes} from 'theme/tokens';

type FontSize = keyof typeof fontSizes;

// Tailwind compiles only the class names that it finds spelled out.
const SIZE_CLASSES: Record<FontSize, string> = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
  'xs-compact': 'text-xs-compact',
  'sm-compact': 'text-sm-compact',
  'base-compact': 'text-base-compact',
  'lg-compact': 'text-lg-compact',
};

const COMPACT_SIZES: Partial<Record<FontSize, FontSize>> = {
  xs: 'xs-compact',
  sm: 'sm-compact',
  base: 'base-compact',
  lg: 'lg-compact',
};

const VARIANTS = {
  display: {classes: 'font-black', size: '3xl'},
  title: {classes: 'font-black', size: '2xl'},
  figure: {classes: 'font-black', size: 'xl'},
  heading: {classes: 'font-extrabold', size: 'lg'},
  bodyStrong: {classes: 'font-bold', size: 'base'},
  body: {classes: 'font-regular', size: 'base'},
  captionStrong: {classes: 'font-bold', size: 'sm'},
  caption: {classes: 'font-regular', size: 'sm'},
  label: {classes: 'font-extrabold uppercase tracking-widest', size: 'xs'},
  footnoteStrong: {classes: 'font-bold', size: 'xs'},
  footnote: {classes: 'font-regular', size: 'xs'},
} as const;

const TONE_CLASSES = {
  primary: 'text-text',
  secondary: 'text-textSecondary',
  muted: 'text-textMuted',
  teamA: 'text-teamA',
  teamB: 'text-teamB',
  highlight: 'text-highlight',
  /** On lime, gold, avatar and sunlight backgrounds. */
  inverse: 'text-sunlightText',
  inverseSecondary: 'text-sunlightTextSecondary',
};

export type TextTone = keyof typeof TONE_CLASSES;
export type TextVariant = keyof typeof VARIANTS;

type TextProps = Omit<NativeProps, 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  tone?: TextTone;
  /** Grows less with the system text size, for text in a fixed space. */
  isCompact?: boolean;
};

/** Set the font with `variant` and the colour with `tone`; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = 'primary',
  isCompact = false,
  className,
  ...props
}: TextProps): ReactElement {
  const {classes, size: regularSize} = VARIANTS[variant];
  const size = (isCompact && COMPACT_SIZES[regularSize]) || regularSize;
  return (
    <NativeText
      maxFontSizeMultiplier={fontSizes[size].maxScale}
      className={clsx(
        classes,
        SIZE_CLASSES[size],
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
