import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppButton } from '../controls/AppButton';
import { AppText } from '../text/AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
      {action && <AppButton mode="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { paddingVertical: SPACING.sm },
  // Cancels the button's padding, so that its label aligns with the margin.
  action: { marginHorizontal: -SPACING.md },
});
