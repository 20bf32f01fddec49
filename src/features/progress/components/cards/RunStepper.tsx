import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSessionDefinition } from '../../../../domain/training/sessionDefinitions';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { AppButton, AppIconButton, useAppNavigation } from '../../../../shared';
import { SPACING } from '../../../../theme';

interface RunStepperProps {
  run: SessionRun;
  index: number;
  runCount: number;
  onChange: (index: number) => void;
}

/** Links to the selected run, and reaches runs that are too close together to select by touch. */
export function RunStepper({
  run,
  index,
  runCount,
  onChange,
}: RunStepperProps): ReactNode {
  const navigation = useAppNavigation();
  const { title } = getSessionDefinition(run.sessionDefId);
  return (
    <View style={styles.row}>
      <AppIconButton
        icon="chevron-left"
        label="Earlier session"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppButton
        mode="text"
        label={title}
        accessibilityLabel={`${title}, see the result`}
        onPress={() => navigation.navigate('SessionResult', { runId: run.id })}
        style={styles.link}
      />
      <AppIconButton
        icon="chevron-right"
        label="Later session"
        isDisabled={index === runCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
  link: { flexShrink: 1 },
});
