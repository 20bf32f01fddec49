import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, type IconName } from '../../theme';
import { AppIcon } from '../icons/AppIcon';

interface FormRowProps {
  icon: IconName;
  children: ReactNode;
}

/** A compact field inside a RowGroup: an icon beside its input. */
export function FormRow({ icon, children }: FormRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <AppIcon name={icon} size={22} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 2 },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { flex: 1 },
});
