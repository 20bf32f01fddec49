import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Path } from 'react-native-svg';

/**
 * A 300 × 210 canvas that fills its parent's width, with the arch and a
 * baseline at y = 200. Children inherit the outline stroke.
 */
export function IllustrationFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID="illustration" aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 300 210">
        <Path
          d="M55 200V115A95 95 0 0 1 245 115V200Z"
          fill={colors.primaryContainer}
        />
        <G
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M22 200H278" />
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 300 / 210, width: '100%' },
});
