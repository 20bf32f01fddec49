import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../../domain/text/textFormat';
import {
  MIN_JAR_COUNT,
  type PantryShelf,
} from '../../../../domain/training/pantryShelf';
import { formatShelfReadiness } from '../../../../domain/training/trainingFormat';
import { AppIcon, AppText, Card, useAppNavigation } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { ShelfIllustration } from '../illustrations/ShelfIllustration';
import { StatusBadge } from '../StatusBadge';

export function ShelfCard({ shelf }: { shelf: PantryShelf }): ReactNode {
  const navigation = useAppNavigation();
  const readiness = formatShelfReadiness(shelf);
  return (
    <Card
      accessibilityLabel={`Shelf ${shelf.id}, ${shelf.name}, ${formatCount(shelf.items.length, 'item')}, ${readiness}`}
      onPress={() =>
        navigation.navigate('PantryShelfEditor', { shelfId: shelf.id })
      }
      style={styles.card}
    >
      <View style={styles.header}>
        <StatusBadge
          tone={shelf.items.length >= MIN_JAR_COUNT ? 'primary' : 'neutral'}
          content={shelf.id}
        />
        <View style={styles.texts}>
          <AppText variant="sectionTitle">{shelf.name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {readiness}
          </AppText>
        </View>
        <AppIcon name="chevron-right" />
      </View>
      <ShelfIllustration items={shelf.items} />
      {shelf.items.length > 0 && (
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {shelf.items.join(', ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
