import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../shared';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../../theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { DispatchRunEvent } from '../../hooks/useRunner';
import { StepButton } from './StepButton';

interface MarkButtonsProps {
  instruction: string;
  isHitDisabled?: boolean;
  isMissDisabled?: boolean;
  dispatch: DispatchRunEvent;
}

export function MarkButtons({
  instruction,
  isHitDisabled,
  isMissDisabled,
  dispatch,
}: MarkButtonsProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        isCentered
        style={[styles.statement, !isShortWindow && styles.spacedStatement]}
      >
        {`${instruction} Redolent cannot smell, so you mark your own answer.`}
      </AppText>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <StepButton
            label="Miss"
            icon="close"
            tone="error"
            isDisabled={isMissDisabled}
            onPress={() => dispatch({ type: 'markRound', hit: false })}
          />
        </View>
        <View style={styles.button}>
          <StepButton
            label="Hit"
            icon="check"
            tone="success"
            isDisabled={isHitDisabled}
            onPress={() => dispatch({ type: 'markRound', hit: true })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { alignSelf: 'center', maxWidth: 288 },
  spacedStatement: { marginBottom: SPACING.xs, marginTop: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
