import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../theme';

interface ScreenProps {
  /** Stays fixed above children, below the status bar. */
  header?: ReactNode;
  /** Fills the status bar area and the header. */
  headerColor?: string;
  children: ReactNode;
}

/** The root of every screen: background, safe area and a centred column. */
export function Screen({
  header,
  headerColor,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.column}>
        <View style={{ backgroundColor: headerColor, paddingTop: insets.top }}>
          {header}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1 },
  column: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
});
