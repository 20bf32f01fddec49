import { mixColors } from './colorMath';
import type { Palette } from './palette';

const TINT_RATIOS = { card: 0.14, header: 0.2 };
const BORDER_RATIO_INCREASE = 0.18;
const FOREGROUND_RATIO = 0.4;

export type TintStrength = keyof typeof TINT_RATIOS;

interface TintStyle {
  backgroundColor: string;
  borderColor: string;
}

/** Returns the surface colour mixed with accentColor, or the plain surface when it is undefined. */
export function getTintStyle(
  palette: Palette,
  accentColor: string | undefined,
  strength: TintStrength = 'card',
): TintStyle {
  if (accentColor === undefined) {
    return {
      backgroundColor: palette.surface,
      borderColor: palette.outlineVariant,
    };
  }
  const ratio = TINT_RATIOS[strength];
  return {
    backgroundColor: mixColors(palette.surface, accentColor, ratio),
    borderColor: mixColors(
      palette.surface,
      accentColor,
      ratio + BORDER_RATIO_INCREASE,
    ),
  };
}

/** Returns a shade of accentColor with enough contrast for an icon on its own tint. */
export function getAccentForeground(
  palette: Palette,
  accentColor: string,
): string {
  return mixColors(accentColor, palette.onSurface, FOREGROUND_RATIO);
}
