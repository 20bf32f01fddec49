import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconTile } from '../../../../shared';
import { RADIUS, SPACING } from '../../../../theme';

interface OverflowCardProps {
  totalCount: number;
  width: number;
  onPress: () => void;
}

/** The last carousel card, when more entries match than the carousel holds. */
export function OverflowCard({
  totalCount,
  width,
  onPress,
}: OverflowCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={[styles.card, { width }]}>
      <IconTile icon="arrow-right" />
      <AppText variant="cardTitle">See all {totalCount}</AppText>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        Everything that returns today
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
  },
});
