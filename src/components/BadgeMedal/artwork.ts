import type {BadgeKey} from 'features/badges';
import {avatarColors, colors} from 'theme/tokens';

/** Path data in a 48 by 48 box. */
type Artwork = {
  color: string;
  /** Outlined and filled with a tint. */
  shape: string;
  /** Outlined only. */
  lines: string;
};

const [BLUE, , , VIOLET, MINT, ORANGE] = avatarColors;

function createCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export const BADGE_ARTWORK: Record<BadgeKey, Artwork> = {
  firstWin: {
    color: colors.teamA,
    shape: 'M13 8C22 2 30 14 40 8V27C30 33 22 21 13 27Z',
    lines: 'M13 4V44M7 44H19',
  },
  bagel: {
    color: colors.highlight,
    shape: createCircle(24, 24, 20) + createCircle(24, 24, 6.5),
    lines:
      'M15 14l2-1.5M27 10.5l2.5 1M36 19l1 2.5M35 31l-1.5 2M24 37.5h-2.5M13 32l-1-2M10.5 23l.5-2',
  },
  comeback: {
    color: colors.teamA,
    shape: createCircle(7, 15, 4),
    lines: 'M9 19L18 40L25 27L30 32L42 8M32 11L42 8L45 18M10 46H26',
  },
  rocket: {
    color: colors.teamB,
    shape: `M44 4C31 3 20 12 15 25L23 33C36 28 45 17 44 4Z${createCircle(
      32,
      16,
      4,
    )}`,
    lines:
      'M19 17L10 18L5 25H15M31 29L30 38L23 43V33M15 33L5 43M9 32L5 36M16 39L12 43',
  },
  americanoChampion: {
    color: colors.highlight,
    shape: 'M8 35L4 14L15 22L24 7L33 22L44 14L40 35Z',
    lines: 'M9 42H39M24 26v1',
  },
  mexicanoChampion: {
    color: ORANGE,
    shape:
      'M24 2L26.9 8L33.5 8.9L28.7 13.5L29.9 20L24 16.9L18.1 20L19.3 13.5L14.5 8.9L21.1 8ZM17 26H31V44H17Z',
    lines: 'M17 33H5V44H43V37H31',
  },
  onFire: {
    color: ORANGE,
    shape:
      'M25 3C26 13 39 18 39 30A15 15 0 0 1 9 30C9 24 12 20 15 17C16 21 18 22 19 22C18 15 20 8 25 3Z',
    lines: 'M24 45C16 42 19 35 24 30C29 35 32 42 24 45',
  },
  lightning: {
    color: colors.highlight,
    shape: 'M29 3L10 27H22L19 45L38 20H26Z',
    lines: 'M7 13H13M3 19H8M35 36H41M40 30H45',
  },
  iceCold: {
    color: BLUE,
    shape: 'M24 17L30 20.5V27.5L24 31L18 27.5V20.5Z',
    lines:
      'M24 17V3M19 6L24 10L29 6M24 31V45M19 42L24 38L29 42M30 20.5L42 13.5M37 11L36 17L42 19.5M18 27.5L6 34.5M11 37L12 31L6 28.5M30 27.5L42 34.5M42 28.5L36 31L37 37M18 20.5L6 13.5M6 19.5L12 17L11 11',
  },
  breaker: {
    color: colors.teamB,
    shape:
      'M21 9A17 17 0 1 0 20 43L16 34L22 27L15 19ZM28 6L22 16L29 24L23 32L27 40A17 17 0 1 0 28 6Z',
    lines: 'M7 17Q13 26 6 34M40 13Q34 23 41 32',
  },
  marathon: {
    color: VIOLET,
    shape: createCircle(24, 28, 17),
    lines: 'M18 3H30M24 3V11M37 15L41 11M24 28L31 20M24 39v1M12 28h1M35 28h1',
  },
  allRounder: {
    color: MINT,
    shape: `${createCircle(
      12,
      16,
      10,
    )}M31 6H41Q45 6 45 10V22Q45 26 41 26L38 29H34L31 26Q27 26 27 22V10Q27 6 31 6Z`,
    lines: 'M7 25L12 32L17 25M12 32V44M36 29V44M9 13v.1M15 13v.1M12 19v.1',
  },
  explorer: {
    color: BLUE,
    shape: 'M34 14L28 28L14 34L20 20Z',
    lines: `${createCircle(
      24,
      24,
      21,
    )}M20 20L28 28M24 3V7M24 41V45M3 24H7M41 24H45`,
  },
  mixer: {
    color: VIOLET,
    shape: `${createCircle(24, 14, 7)}M12 41V37A12 11 0 0 1 36 37V41Z`,
    lines: `${createCircle(8, 20, 4)}${createCircle(
      40,
      20,
      4,
    )}M2 38Q2 30 8 30M46 38Q46 30 40 30`,
  },
  regular: {
    color: MINT,
    shape: 'M6 19V13Q6 9 10 9H38Q42 9 42 13V19Z',
    lines:
      'M6 19V40Q6 44 10 44H38Q42 44 42 40V19M15 4V12M33 4V12M17 31L22 36L31 26',
  },
  centurion: {
    color: colors.teamB,
    shape:
      'M15 16A6 6 0 0 1 27 16V25A6 6 0 0 1 15 25ZM33 16A6 6 0 0 1 45 16V25A6 6 0 0 1 33 25Z',
    lines: 'M3 14L8 10V31M6 38H42M14 44H34',
  },
};
