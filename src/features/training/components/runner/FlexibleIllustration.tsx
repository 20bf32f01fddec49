import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const ASPECT_RATIO = 300 / 210;
const MIN_HEIGHT = 64;
const MAX_HEIGHT = 190;

/** Scales an illustration to the height that its siblings leave, and hides it below MIN_HEIGHT. */
export function FlexibleIllustration({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.container}
    >
      {height >= MIN_HEIGHT && (
        <View style={[styles.illustration, { width: height * ASPECT_RATIO }]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexGrow: 1,
    maxHeight: MAX_HEIGHT,
  },
  illustration: { position: 'absolute' },
});
