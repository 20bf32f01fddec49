import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '../../theme';
import { AppPressable } from '../controls/AppPressable';
import { AppIcon } from '../icons/AppIcon';
import { AppText } from '../text/AppText';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="rowLabel"
          color={isDestructive ? 'error' : 'onSurface'}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <AppIcon name="chevron-right" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <AppPressable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
