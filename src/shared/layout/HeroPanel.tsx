import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme';

const OVERSCROLL_HEIGHT = 1000;

interface HeroPanelProps {
  /** The same colour as the Screen's headerColor. */
  backgroundColor: string;
  /** Drawn from edge to edge, above children. */
  art: ReactNode;
  children: ReactNode;
}

/** The tinted top of a detail screen's scrolling content. */
export function HeroPanel({
  backgroundColor,
  art,
  children,
}: HeroPanelProps): ReactNode {
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={[styles.overscrollFill, { backgroundColor }]} />
      {art}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  // Covers the gap that an iOS bounce opens between the header and the panel.
  overscrollFill: {
    height: OVERSCROLL_HEIGHT,
    left: 0,
    position: 'absolute',
    right: 0,
    top: -OVERSCROLL_HEIGHT,
  },
  content: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: 20,
    paddingTop: SPACING.sm,
  },
});
