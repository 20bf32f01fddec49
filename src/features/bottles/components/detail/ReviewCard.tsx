import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { TRAIL_LEVELS, type Bottle } from '../../../../domain/bottles/bottle';
import {
  formatSeasons,
  TRAIL_LABELS,
} from '../../../../domain/bottles/bottleFormat';
import { AppText, Card } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { REVIEW_LINES } from '../reviewLines';
import { StepMeter } from '../StepMeter';

const LABEL_WIDTH = 70;
const MIN_VALUE_WIDTH = 140;

/** Puts children beside label, or below it when large text leaves too little width. */
function LabeledRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="label"
        color="onSurfaceVariant"
        style={[styles.label, { width: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </AppText>
      <View style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
        {children}
      </View>
    </View>
  );
}

export function ReviewCard({ bottle }: { bottle: Bottle }): ReactNode {
  const lines = REVIEW_LINES.filter(
    ({ fieldName }) => bottle[fieldName] !== '',
  );
  return (
    <Card style={styles.card}>
      {lines.map(({ fieldName, label }) => (
        <LabeledRow key={fieldName} label={label}>
          <AppText variant="quoteSmall" selectable>
            {bottle[fieldName]}
          </AppText>
        </LabeledRow>
      ))}
      {lines.length > 0 && <Divider bold style={styles.divider} />}
      <LabeledRow label="Trail">
        <View style={styles.trail}>
          <AppText>{TRAIL_LABELS[bottle.trail]}</AppText>
          <StepMeter
            filledCount={bottle.trail}
            stepCount={TRAIL_LEVELS.length}
            style={styles.meter}
          />
        </View>
      </LabeledRow>
      {bottle.seasons.length > 0 && (
        <LabeledRow label="Seasons">
          <AppText>{formatSeasons(bottle.seasons)}</AppText>
        </LabeledRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  label: { paddingTop: SPACING.xs },
  value: { flexGrow: 1, flexShrink: 1 },
  divider: { marginVertical: SPACING.xs },
  trail: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  meter: { flexBasis: 52, flexGrow: 1, maxWidth: 104 },
});
