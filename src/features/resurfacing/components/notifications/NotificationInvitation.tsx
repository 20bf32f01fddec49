import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  Card,
  ChipGroup,
  IconTile,
  ListRow,
  useAppNavigation,
  useAsyncAction,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';

export function NotificationInvitation(): ReactNode {
  const navigation = useAppNavigation();
  const isHidden = useAppStore(
    ({ settings }) =>
      settings.isNotificationEnabled ||
      settings.isNotificationInvitationDismissed,
  );
  const enableNotifications = useAppStore((state) => state.enableNotifications);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const showSnackbar = useAppStore((state) => state.showSnackbar);

  const dismissAction = useAsyncAction(() =>
    updateSettings({ isNotificationInvitationDismissed: true }),
  );
  const enableAction = useAsyncAction(async () => {
    const isGranted = (await enableNotifications()) === 'granted';
    showSnackbar(
      isGranted
        ? 'You will hear when a smell returns.'
        : 'This phone is blocking notifications.',
      {
        label: 'Settings',
        onPress: () => navigation.navigate('Settings'),
      },
    );
  });

  if (isHidden) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        title="Hear when a smell returns"
        subtitle="One quiet note, only on days when something comes back."
        leading={<IconTile icon="bell-outline" />}
      />
      <ChipGroup style={styles.actions}>
        <AppButton
          label="Remind me"
          mode="contained-tonal"
          onPress={enableAction.run}
        />
        <AppButton label="Not now" mode="text" onPress={dismissAction.run} />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  // Below the text, which keeps both buttons clear of the FAB.
  actions: { columnGap: 0, paddingLeft: 50 },
});
