import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWithinDoubleTapInterval } from './useIsWithinDoubleTapInterval';

/** Covers its parent briefly after mounting, and so takes the second tap of a double tap. */
export function DoubleTapOverlay(): ReactNode {
  return (
    useIsWithinDoubleTapInterval('mount') && (
      <View
        testID="double-tap-overlay"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
