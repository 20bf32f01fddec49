import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Card } from '../../../../shared';

/** The cards stack when the row is too narrow for two. Large text scales this. */
const MIN_CARD_WIDTH = 156;

interface StatCardProps {
  label: string;
  testID: string;
  children: ReactNode;
}

/** A card for one figure, which shares its row with another. */
export function StatCard({
  label,
  testID,
  children,
}: StatCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      testID={testID}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
