import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import { mixColors } from './colorMath';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { FONT_FAMILIES, TYPOGRAPHY } from './typography';

const baseFonts = configureFonts({
  config: {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: undefined,
    letterSpacing: 0,
  },
});

const fonts: MD3Theme['fonts'] = {
  ...baseFonts,
  headlineLarge: { ...baseFonts.headlineLarge, ...TYPOGRAPHY.screenTitle },
  headlineMedium: { ...baseFonts.headlineMedium, ...TYPOGRAPHY.cardTitle },
  titleMedium: { ...baseFonts.titleMedium, ...TYPOGRAPHY.rowTitle },
  titleSmall: { ...baseFonts.titleSmall, ...TYPOGRAPHY.button },
  labelLarge: { ...baseFonts.labelLarge, ...TYPOGRAPHY.button },
  labelMedium: { ...baseFonts.labelMedium, ...TYPOGRAPHY.label },
};

/** Maps every MD3 colour role onto palette, so that none keeps Paper's default. */
function createPaperTheme(
  baseTheme: MD3Theme,
  palette: Palette,
  inversePalette: Palette,
): MD3Theme {
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...palette,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.primaryContainer,
      onTertiaryContainer: palette.primary,
      onError: palette.surface,
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: mixColors(palette.surface, palette.onSurface, 0.5),
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const LIGHT_THEME = createPaperTheme(
  MD3LightTheme,
  LIGHT_PALETTE,
  DARK_PALETTE,
);
export const DARK_THEME = createPaperTheme(
  MD3DarkTheme,
  DARK_PALETTE,
  LIGHT_PALETTE,
);
