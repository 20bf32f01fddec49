import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  calculateAccuracy,
  calculateScore,
  listScoredRounds,
} from '../../../../domain/training/accuracy';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { AppText, Card } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { RoundSegments } from '../RoundSegments';

const HIGH_ACCURACY = 0.7;

function getScoreMessage(accuracy: number): string {
  if (accuracy === 1) {
    return 'Nothing got past you.';
  }
  return accuracy >= HIGH_ACCURACY
    ? 'Very little got past you.'
    : 'Every miss shows you where to sniff next.';
}

export function ScoreCard({ run }: { run: SessionRun }): ReactNode {
  const score = calculateScore(listScoredRounds(run));
  if (score.roundCount === 0) {
    return (
      <Card style={styles.card}>
        <AppText variant="sectionTitle">No score for this one</AppText>
        <AppText color="onSurfaceVariant">
          Stopping to notice is the whole exercise.
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <AppText variant="screenTitle">{`${score.hitCount} of ${score.roundCount} named`}</AppText>
      <RoundSegments run={run} />
      <AppText variant="caption" color="onSurfaceVariant">
        {getScoreMessage(calculateAccuracy(score))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
