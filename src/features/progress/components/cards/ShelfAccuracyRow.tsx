import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { ShelfScore } from '../../../../domain/progress/shelfScores';
import { formatPercentage } from '../../../../domain/text/textFormat';
import { calculateAccuracy } from '../../../../domain/training/accuracy';
import { findItemCard } from '../../../../domain/training/findItemCard';
import { AppText, RatioBar } from '../../../../shared';
import { FAMILY_COLORS, SPACING } from '../../../../theme';

/** Large text scales this, which moves the bar below the name. */
const NAME_WIDTH = 126;

export function ShelfAccuracyRow({
  shelfScore,
}: {
  shelfScore: ShelfScore;
}): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { shelf, hitCount, roundCount } = shelfScore;
  const accuracy = calculateAccuracy(shelfScore);
  const [firstCard] = shelf.items.flatMap((item) => findItemCard(item) ?? []);

  return (
    <View
      accessible
      accessibilityLabel={`${shelf.name}, ${formatPercentage(accuracy)}, ${hitCount} of ${roundCount}`}
      style={styles.row}
    >
      <AppText style={[styles.name, { width: NAME_WIDTH * fontScale }]}>
        {shelf.name}
      </AppText>
      <View style={styles.bar}>
        <RatioBar
          ratio={accuracy}
          color={firstCard ? FAMILY_COLORS[firstCard.familyId] : colors.primary}
          label={formatPercentage(accuracy)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  name: { maxWidth: '100%' },
  bar: { flexBasis: 112, flexGrow: 1 },
});
