import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  TRAIL_LEVELS,
  type TrailLevel,
} from '../../../../domain/bottles/bottle';
import { TRAIL_LABELS } from '../../../../domain/bottles/bottleFormat';
import { AppPressable, AppText, FormField } from '../../../../shared';
import { RADIUS, SPACING } from '../../../../theme';
import { StepMeter } from '../StepMeter';

interface TrailFieldProps {
  trail: TrailLevel;
  onChange: (trail: TrailLevel) => void;
}

export function TrailField({ trail, onChange }: TrailFieldProps): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };
  const unselectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };

  return (
    <FormField label="Trail">
      <View role="radiogroup" aria-label="Trail" style={styles.options}>
        {TRAIL_LEVELS.map((level) => (
          <AppPressable
            key={level}
            role="radio"
            aria-checked={level === trail}
            onPress={() => onChange(level)}
            style={[
              styles.option,
              level === trail ? selectedStyle : unselectedStyle,
            ]}
          >
            <AppText variant="chip">{TRAIL_LABELS[level]}</AppText>
            <StepMeter
              filledCount={level}
              stepCount={TRAIL_LEVELS.length}
              style={styles.meter}
            />
          </AppPressable>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flexBasis: '40%',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
  meter: { width: 80 },
});
