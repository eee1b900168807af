import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeProps} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-black text-3xl',
  title: 'font-black text-2xl',
  figure: 'font-black text-xl',
  heading: 'font-extrabold text-lg',
  bodyStrong: 'font-bold text-base',
  body: 'font-regular text-base',
  captionStrong: 'font-bold text-sm',
  caption: 'font-regular text-sm',
  label: 'font-extrabold text-xs uppercase tracking-widest',
  footnoteStrong: 'font-bold text-xs',
  footnote: 'font-regular text-xs',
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
export type TextVariant = keyof typeof VARIANT_CLASSES;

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
      maxFontSizeMultiplier={2}
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
