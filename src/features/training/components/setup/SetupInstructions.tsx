import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText, Card, RowGroup } from '../../../../shared';
import { FAMILY_COLORS, SPACING } from '../../../../theme';
import { StatusBadge } from '../StatusBadge';

export function SetupInstructions({
  steps,
}: {
  steps: readonly string[];
}): ReactNode {
  return (
    <>
      <RowGroup>
        {steps.map((step, index) => (
          <View key={step} style={styles.row}>
            <StatusBadge tone="success" content={index + 1} />
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </RowGroup>
      <Card accentColor={FAMILY_COLORS.resinous} style={styles.row}>
        <AppIcon name="alert-outline" />
        <AppText variant="caption" style={styles.text}>
          Never sniff cleaning products, fine powders such as chilli, or
          anything you are allergic to.
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
