import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppButton } from '../controls/AppButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppIcon } from '../icons/AppIcon';
import { AppText } from '../text/AppText';

interface ErrorBannerProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorBanner({ message, onRetry }: ErrorBannerProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors.errorContainer }]}>
      <AppIcon name="alert-circle-outline" color={colors.error} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <AppButton label="Retry" mode="text" isDestructive onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
