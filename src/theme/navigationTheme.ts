import type { Theme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES } from './typography';

export function createNavigationTheme({ dark, colors }: MD3Theme): Theme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    // The Theme type requires fontWeight; 'normal' selects the face as bundled.
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
    },
  };
}
