import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createRange } from '../../../domain/collections/arrays';
import { RADIUS, SPACING } from '../../../theme';

interface StepMeterProps {
  filledCount: number;
  stepCount: number;
  style: StyleProp<ViewStyle>;
}

/** A decorative row of segments; adjacent text must state its value. */
export function StepMeter({
  filledCount,
  stepCount,
  style,
}: StepMeterProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.meter, style]}>
      {createRange(stepCount).map((index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: colors.primary },
            index >= filledCount && styles.emptyStep,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: SPACING.xs },
  step: { borderRadius: RADIUS.pill, flex: 1, height: 6 },
  emptyStep: { opacity: 0.18 },
});
