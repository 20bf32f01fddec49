import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

/** Holds a screen's main actions at the bottom edge, above the home indicator. */
export function ActionFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const spacing = useIsShortWindow() ? SPACING.sm : SPACING.lg;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
