import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { G, Path, Svg } from 'react-native-svg';

import { createRange } from '../../../../domain/collections/arrays';
import { MAX_SHELF_ITEM_COUNT } from '../../../../domain/training/pantryShelf';
import { Jar } from '../../../../shared';
import { listJarColors } from './listJarColors';

const JAR_PITCH = 58;
const WIDTH = JAR_PITCH * MAX_SHELF_ITEM_COUNT;
const HEIGHT = 64;
const BASELINE_Y = 62;
const EMPTY_JAR_OPACITY = 0.22;

/** A row of eight jars, one filled for each of items. */
export function ShelfIllustration({
  items,
}: {
  items: readonly string[];
}): ReactNode {
  const { colors } = useTheme();
  const jarColors = listJarColors(items);
  const jars = createRange(MAX_SHELF_ITEM_COUNT).map((index) => (
    <Jar
      key={index}
      x={(index + 0.5) * JAR_PITCH}
      y={BASELINE_Y}
      scale={1}
      contentColor={jarColors[index]}
    />
  ));
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G
          stroke={colors.onSurface}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {jars.slice(0, items.length)}
          {/* One group, because Android allocates a bitmap for each translucent group. */}
          <G opacity={EMPTY_JAR_OPACITY}>{jars.slice(items.length)}</G>
          <Path d={`M1 ${BASELINE_Y}H${WIDTH - 1}`} strokeWidth={1.6} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, width: '100%' },
});
