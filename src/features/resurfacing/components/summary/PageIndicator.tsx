import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createRange } from '../../../../domain/collections/arrays';
import { ColorDot } from '../../../../shared';

interface PageIndicatorProps {
  pageCount: number;
  pageIndex: number;
}

export function PageIndicator({
  pageCount,
  pageIndex,
}: PageIndicatorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {createRange(pageCount).map((index) => (
        <ColorDot
          key={index}
          size={6}
          color={index === pageIndex ? colors.primary : colors.outlineVariant}
          style={index === pageIndex && styles.activeDot}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 5,
    justifyContent: 'center',
    marginBottom: 2,
    marginTop: 10,
  },
  activeDot: { width: 18 },
});
