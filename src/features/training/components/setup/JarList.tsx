import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../../domain/text/textFormat';
import type { PantryShelf } from '../../../../domain/training/pantryShelf';
import { AppText, Card } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { JarsIllustration } from '../illustrations/JarsIllustration';

interface JarListProps {
  /** Null for a Foundations session. */
  shelf: PantryShelf | null;
  items: readonly string[];
  jarCount: number;
}

export function JarList({ shelf, items, jarCount }: JarListProps): ReactNode {
  const missingCount = jarCount - items.length;
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label" color="onSurfaceVariant">
          {shelf ? `Shelf ${shelf.id} · ${shelf.name}` : 'Your four jars'}
        </AppText>
        {items.length > 0 && (
          <AppText variant="rowLabel">{items.join(', ')}</AppText>
        )}
        {missingCount > 0 && (
          <AppText variant="rowTitle" color="primary">
            {`Needs ${formatCount(missingCount, 'more item')} for this session`}
          </AppText>
        )}
      </View>
      <View style={styles.illustration}>
        <JarsIllustration items={items} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  illustration: { maxWidth: 150, width: '39%' },
});
