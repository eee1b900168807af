import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeProps} from 'react-native';

import {fontSizes} from 'theme/tokens';

const VARIANTS = {
  display: {classes: 'font-black text-3xl', font: fontSizes['3xl']},
  title: {classes: 'font-black text-2xl', font: fontSizes['2xl']},
  figure: {classes: 'font-black text-xl', font: fontSizes.xl},
  heading: {classes: 'font-extrabold text-lg', font: fontSizes.lg},
  bodyStrong: {classes: 'font-bold text-base', font: fontSizes.base},
  body: {classes: 'font-regular text-base', font: fontSizes.base},
  captionStrong: {classes: 'font-bold text-sm', font: fontSizes.sm},
  caption: {classes: 'font-regular text-sm', font: fontSizes.sm},
  label: {
    classes: 'font-extrabold text-xs uppercase tracking-widest',
    font: fontSizes.xs,
  },
  footnoteStrong: {classes: 'font-bold text-xs', font: fontSizes.xs},
  footnote: {classes: 'font-regular text-xs', font: fontSizes.xs},
};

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

type TextProps = NativeProps & {variant?: TextVariant; tone?: TextTone};

/** Set the font with `variant` and the colour with `tone`; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = 'primary',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].font.maxScale}
      className={clsx(VARIANTS[variant].classes, TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
