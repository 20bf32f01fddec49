import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../store/StoreContext';
import { ANIMATION_DURATION_MS, SCREEN_MARGIN } from '../../theme';
import { useHasSideRail } from '../layout/useHasSideRail';

const SNACKBAR_CLEARANCE = 80;

interface AppFabProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** The add button of a tab screen. */
export function AppFab({ label, onPress }: AppFabProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSideRail = useHasSideRail();
  const isSnackbarVisible = useAppStore(
    (state) => state.snackbarMessage !== null,
  );
  const offsetY = isSnackbarVisible && !hasSideRail ? -SNACKBAR_CLEARANCE : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(offsetY, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.container,
        hasSideRail && { marginBottom: insets.bottom },
        animatedStyle,
      ]}
    >
      <FAB
        icon="plus"
        accessibilityLabel={label}
        color={colors.onPrimary}
        onPress={() => onPress()}
        style={[styles.fab, { backgroundColor: colors.primary }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    bottom: SCREEN_MARGIN,
    position: 'absolute',
    right: SCREEN_MARGIN,
  },
  fab: { borderRadius: 18 },
});
