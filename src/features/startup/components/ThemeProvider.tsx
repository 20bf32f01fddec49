import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { AppIcon } from '../../../shared';
import type { IconName } from '../../../theme';
import { DARK_THEME, LIGHT_THEME } from '../../../theme/paperTheme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <AppIcon name={name as IconName} size={size} color={color} />
  ),
};

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const baseTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useReducedMotion();
  const theme = { ...baseTheme, animation: { scale: isMotionReduced ? 0 : 1 } };

  useEffect(() => {
    void setBackgroundColorAsync(baseTheme.colors.background);
  }, [baseTheme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {/* PaperProvider resets the animation scale of a custom theme to 1. */}
      <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
    </PaperProvider>
  );
}
