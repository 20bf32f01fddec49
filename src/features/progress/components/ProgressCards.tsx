import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listRunScores } from '../../../domain/progress/scoredRuns';
import type { SessionRun } from '../../../domain/training/sessionRun';
import { useBottomPadding } from '../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { AccuracyCard } from './cards/AccuracyCard';
import { MissedItemsCard } from './cards/MissedItemsCard';
import { RetentionCard } from './cards/RetentionCard';
import { ShelfAccuracyCard } from './cards/ShelfAccuracyCard';
import { VocabularyCard } from './cards/VocabularyCard';

export function ProgressCards({
  scoredRuns,
}: {
  scoredRuns: readonly SessionRun[];
}): ReactNode {
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, bottomPadding]}
    >
      {/* A new key moves the selection to the run that has just finished. */}
      <AccuracyCard
        key={scoredRuns.length}
        runScores={listRunScores(scoredRuns)}
      />
      <View style={styles.statRow}>
        <VocabularyCard />
        <RetentionCard scoredRuns={scoredRuns} />
      </View>
      <ShelfAccuracyCard scoredRuns={scoredRuns} />
      <MissedItemsCard scoredRuns={scoredRuns} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
  statRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
