import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listShelfScores } from '../../../../domain/progress/shelfScores';
import { listPantryShelves } from '../../../../domain/training/pantryShelf';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { AppText, Card } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SPACING } from '../../../../theme';
import { ShelfAccuracyRow } from './ShelfAccuracyRow';

export function ShelfAccuracyCard({
  scoredRuns,
}: {
  scoredRuns: readonly SessionRun[];
}): ReactNode {
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const shelfScores = listShelfScores(
    scoredRuns,
    listPantryShelves(storedShelves),
  );
  return (
    <Card testID="shelf-accuracy-card" style={styles.card}>
      <AppText role="heading" variant="sectionTitle">
        By shelf
      </AppText>
      {shelfScores.map((shelfScore) => (
        <ShelfAccuracyRow key={shelfScore.shelf.id} shelfScore={shelfScore} />
      ))}
      {shelfScores.length === 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          Finish a Pantry session to see how well you know each shelf of your
          kitchen.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
