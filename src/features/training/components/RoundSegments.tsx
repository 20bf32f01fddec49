import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createRange } from '../../../domain/collections/arrays';
import {
  getRoundCount,
  getSessionDefinition,
  isScoredSession,
} from '../../../domain/training/sessionDefinitions';
import type { SessionRun } from '../../../domain/training/sessionRun';
import { RADIUS, SPACING } from '../../../theme';

interface RoundSegmentsProps {
  run: SessionRun;
}

/** A decorative bar with one segment for each round of run's definition. */
export function RoundSegments({ run }: RoundSegmentsProps): ReactNode {
  const { colors } = useTheme();
  const definition = getSessionDefinition(run.sessionDefId);

  function getSegmentColor(index: number): string {
    const round = run.rounds[index];
    if (round === undefined) {
      return index === run.rounds.length
        ? colors.outline
        : colors.outlineVariant;
    }
    return round.hit || !isScoredSession(definition)
      ? colors.primary
      : colors.error;
  }

  return (
    <View style={styles.bar}>
      {createRange(getRoundCount(definition)).map((index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexGrow: 1, gap: SPACING.xs },
  segment: { borderRadius: RADIUS.pill, flex: 1, height: 5 },
});
