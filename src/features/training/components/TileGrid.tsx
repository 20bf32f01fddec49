import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

/** Lays children out in two equal columns, or in one when the text is large. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const gap = useIsShortWindow() ? SPACING.xs : SPACING.sm;
  const flexBasis = fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '45%';
  return (
    <View style={[styles.grid, { gap }]}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
});
