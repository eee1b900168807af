/** The one source of design values. Tailwind's configuration and SVG code both read it. */
export const colors = {
  transparent: 'transparent',
  black: '#000000',
  white: '#FFFFFF',
  background: '#050505',
  surface: '#0E0E10',
  card: '#15161B',
  cardBorder: '#FFFFFF14',
  controlBorder: '#2C2F35',
  text: '#FFFFFF',
  textSecondary: '#A8A8A8',
  textMuted: '#8E9096',
  /** For fills only: as text its contrast is 3.6:1. */
  accent: '#C91D24',
  accentDeep: '#4A0A0D',
  teamA: '#C0E048',
  teamASurface: '#1C210A',
  teamB: '#FF5A5F',
  teamBSurface: '#8E1117',
  highlight: '#F1BE4C',
  highlightSurface: '#221B0C',
  silver: '#C9CCD6',
  bronze: '#CE8A50',
  sunlightBackground: '#FFFFFF',
  sunlightSurface: '#EDEEF0',
  sunlightText: '#0A0A0A',
  sunlightTextSecondary: '#45474D',
  sunlightTeamA: '#3F5500',
} as const;

export const gradients = {
  action: ['#9A1016', '#E11D25', '#A8121A'],
  hero: ['#5E0609', '#D81B23', '#7C0B10'],
  stage: ['#7C1015', '#2A0608', colors.background],
  teamA: ['#242A0C', '#111405'],
  teamB: ['#AB151C', '#56080C'],
  win: ['#2B330C', colors.card, colors.card],
  highlight: ['#3A2B08', colors.card],
  paywall: ['#4A0A0D', '#120405', colors.background],
  story: ['#C91D24', '#6B0C11', '#160405'],
  photoScrim: ['#00000059', '#00000000', '#00000066', '#000000D9'],
  fadeOut: ['#05050500', '#05050599', colors.background],
} as const;

export const shadows = {
  action: '0 4px 22px #E11D2559',
  backButton: '0 0 10px #E11D2540',
  ball: '0 0 10px #C0E048B3',
} as const;

/** Each has a contrast above 7:1 with black initials. The user's avatar is `teamA`. */
export const avatarColors = [
  '#7CC4FF',
  '#FF9B9F',
  '#F1BE4C',
  '#C4A7FF',
  '#6FE3BE',
  '#FFB27D',
  '#F5A6E0',
] as const;

export const SPACING_UNIT = 4;

export const radii = {
  none: 0,
  sm: 8,
  md: 12,
  lg: 18,
  xl: 24,
  full: 9999,
} as const;

export const fontFamilies = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extrabold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

/** `maxScale` limits the system text size: large type needs to grow less than body text. */
const regularFontSizes = {
  xs: {size: 11, lineHeight: 15, maxScale: 2},
  sm: {size: 13, lineHeight: 18, maxScale: 2},
  base: {size: 15, lineHeight: 21, maxScale: 2},
  lg: {size: 18, lineHeight: 24, maxScale: 1.5},
  xl: {size: 22, lineHeight: 30, maxScale: 1.4},
  '2xl': {size: 28, lineHeight: 36, maxScale: 1.3},
  '3xl': {size: 34, lineHeight: 42, maxScale: 1.2},
};

export const COMPACT_MAX_SCALE = 1.3;

/** The `-compact` sizes are for text in a fixed space, such as a table or a score panel. */
export const fontSizes = {
  ...regularFontSizes,
  'xs-compact': {...regularFontSizes.xs, maxScale: COMPACT_MAX_SCALE},
  'sm-compact': {...regularFontSizes.sm, maxScale: COMPACT_MAX_SCALE},
  'base-compact': {...regularFontSizes.base, maxScale: COMPACT_MAX_SCALE},
  'lg-compact': {...regularFontSizes.lg, maxScale: COMPACT_MAX_SCALE},
};

/** `tablet` and `wide` are window widths; `short` is a window height. */
export const breakpoints = {tablet: 600, wide: 960, short: 700} as const;

export const SKEW_ANGLE_DEGREES = -12;

/** Android ignores it; the phone app's `Skew` component works on both platforms. */
