import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  formatCompactDate,
  formatShortDate,
} from '../../../../domain/calendar/dateFormat';
import { getItemAt } from '../../../../domain/collections/arrays';
import { calculatePooledAccuracy } from '../../../../domain/progress/accuracyTrend';
import type { RunScore } from '../../../../domain/progress/scoredRuns';
import {
  formatCount,
  formatPercentage,
} from '../../../../domain/text/textFormat';
import { calculateAccuracy } from '../../../../domain/training/accuracy';
import { AppText, Card, getAdjustableProps } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SPACING } from '../../../../theme';
import { AccuracyChart } from '../charts/AccuracyChart';
import { RunStepper } from './RunStepper';

export function AccuracyCard({
  runScores,
}: {
  runScores: readonly RunScore[];
}): ReactNode {
  const today = useAppStore((state) => state.today);
  const lastIndex = runScores.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const runScore = getItemAt(runScores, selectedIndex);
  const accuracyText = formatPercentage(calculateAccuracy(runScore));
  const scoreText = `${runScore.hitCount} of ${runScore.roundCount}`;
  const overallText = formatPercentage(calculatePooledAccuracy(runScores));

  return (
    <Card testID="accuracy-card" style={styles.card}>
      <AppText variant="label" color="onSurfaceVariant">
        Accuracy, {selectedIndex === lastIndex ? 'latest' : 'earlier'} session
      </AppText>
      <View style={styles.figures}>
        <AppText variant="screenTitle">{accuracyText}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {scoreText} · {formatCompactDate(runScore.date, today)}
        </AppText>
      </View>
      <View
        {...getAdjustableProps({
          label: `Accuracy across ${formatCount(runScores.length, 'session')}, ${overallText} in all`,
          valueText: `${accuracyText}, ${scoreText}, ${formatShortDate(runScore.date)}`,
          index: selectedIndex,
          itemCount: runScores.length,
          onChange: setSelectedIndex,
        })}
      >
        <AccuracyChart
          scores={runScores}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      <Divider bold style={styles.divider} />
      <RunStepper
        run={runScore.run}
        index={selectedIndex}
        runCount={runScores.length}
        onChange={setSelectedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  figures: {
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
  divider: {
    marginBottom: 2,
    marginHorizontal: -SPACING.lg,
    marginTop: SPACING.md,
  },
});
