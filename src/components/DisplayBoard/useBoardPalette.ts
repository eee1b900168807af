import type {Team} from 'features/scoring';
import {useAppSelector} from 'hooks/useStore';
import {colors} from 'theme/tokens';

type BoardPalette = {
  isSunlight: boolean;
  numerals: Record<Team, string>;
  text: string;
  mutedText: string;
  control: string;
  active: string;
};

const DARK_PALETTE: BoardPalette = {
  isSunlight: false,
  numerals: {A: colors.teamA, B: colors.text},
  text: colors.text,
  mutedText: colors.textMuted,
  control: colors.textSecondary,
  active: colors.teamA,
};

const SUNLIGHT_PALETTE: BoardPalette = {
  isSunlight: true,
  numerals: {A: colors.sunlightText, B: colors.sunlightText},
  text: colors.sunlightText,
  mutedText: `${colors.sunlightText}99`,
  control: colors.sunlightTextSecondary,
  active: colors.sunlightTeamA,
};

export function useBoardPalette(): BoardPalette {
  const isSunlight = useAppSelector(state => state.settings.isSunlightMode);
  return isSunlight ? SUNLIGHT_PALETTE : DARK_PALETTE;
}
