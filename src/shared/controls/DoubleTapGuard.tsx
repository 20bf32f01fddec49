import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWithinDoubleTapInterval } from './useIsWithinDoubleTapInterval';

interface DoubleTapGuardProps {
  /** Changes whenever children put a different control in the same position. */
  layoutKey: string | number;
  /** Takes the height of children instead of filling the screen. */
  isInline?: boolean;
  children: ReactNode;
}

/** Makes children ignore the second tap of a double tap. */
export function DoubleTapGuard({
  layoutKey,
  isInline = false,
  children,
}: DoubleTapGuardProps): ReactNode {
  const isDisabled = useIsWithinDoubleTapInterval(layoutKey);
  return (
    // Without collapsable, each change of pointerEvents would reparent the native children.
    <View
      collapsable={false}
      style={[!isInline && styles.fill, isDisabled && styles.disabled]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  disabled: { pointerEvents: 'none' },
});
