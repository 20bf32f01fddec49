import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { listRunScores } from '../../../domain/progress/scoredRuns';
import type { SessionRun } from '../../../domain/training/sessionRun';
import { ScrollContent } from '../../../shared';
import { SPACING } from '../../../theme';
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
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollContent ref={scrollViewRef}>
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
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  statRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
