import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Card, useAsyncAction } from '../../../../shared';
import { useAppStore, useDependencies } from '../../../../store/StoreContext';
import { EMOTION_COLORS, SPACING } from '../../../../theme';

interface WarningCardProps {
  message: string;
  actionLabel: string;
  onAction: () => Promise<unknown>;
}

function WarningCard({
  message,
  actionLabel,
  onAction,
}: WarningCardProps): ReactNode {
  const action = useAsyncAction(onAction, 'That did not work.');
  return (
    <Card accentColor={EMOTION_COLORS.anticipation} style={styles.card}>
      <AppText role="alert" variant="caption">
        {message} Smells still return in your Stream.
      </AppText>
      <AppButton label={actionLabel} onPress={action.run} />
    </Card>
  );
}

/** Explains why the pending notifications differ from the settings, when they do. */
export function NotificationWarning(): ReactNode {
  const { notificationScheduler } = useDependencies();
  const isEnabled = useAppStore(
    (state) => state.settings.isNotificationEnabled,
  );
  const permission = useAppStore((state) => state.notificationPermission);
  const hasRebuildFailed = useAppStore(
    (state) => state.hasScheduleRebuildFailed,
  );
  const enableNotifications = useAppStore((state) => state.enableNotifications);
  const rebuildSchedule = useAppStore(
    (state) => state.rebuildNotificationSchedule,
  );

  // Android also reports a permission that was never requested as denied.
  async function recoverPermission(): Promise<void> {
    if ((await enableNotifications()) === 'denied') {
      await notificationScheduler.openSystemSettings();
    }
  }

  if (hasRebuildFailed) {
    return (
      <WarningCard
        message="Your reminders could not be updated."
        actionLabel="Retry"
        onAction={rebuildSchedule}
      />
    );
  }
  if (isEnabled && permission === 'denied') {
    return (
      <WarningCard
        message="Notifications for Redolent are turned off on this phone."
        actionLabel="Open phone settings"
        onAction={recoverPermission}
      />
    );
  }
  // A backup restored on a new phone has the setting without the permission.
  if (isEnabled && permission === 'undetermined') {
    return (
      <WarningCard
        message="This phone has not allowed notifications yet."
        actionLabel="Allow notifications"
        onAction={enableNotifications}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.md, marginTop: SPACING.md },
});
