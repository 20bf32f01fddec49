import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuardProps {
  /** Changes whenever children put a different control in the same position. */
  layoutKey: string | number;
  /** Takes the height of children instead of filling the screen. */
  isInline?: boolean;
  children: ReactNode;
}

/** Ignores touches for DOUBLE_TAP_INTERVAL_MS after mounting and after layoutKey changes. */
export function DoubleTapGuard({
  layoutKey,
  isInline = false,
  children,
}: DoubleTapGuardProps): ReactNode {
  const [enabledKey, setEnabledKey] = useState<string | number | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setEnabledKey(layoutKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [layoutKey]);

  return (
    // Without collapsable, each change of pointerEvents would reparent the native children.
    <View
      collapsable={false}
      style={[
        !isInline && styles.fill,
        enabledKey !== layoutKey && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  disabled: { pointerEvents: 'box-only' },
});
