import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAppStore } from '../../store/StoreContext';
import {
  MAX_CONTENT_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  TAB_BAR_HEIGHT,
} from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

const SNACKBAR_DURATION_MS = 6000;

export function SnackbarHost(): ReactNode {
  const message = useAppStore((state) => state.snackbarMessage);
  const dismissSnackbar = useAppStore((state) => state.dismissSnackbar);
  // Paper's Snackbar is a live region, which only Android announces.
  useAnnouncement(Platform.OS === 'ios' ? message?.text : undefined);

  // The keyboard would cover the snackbar and its action.
  useEffect(() => {
    if (message !== null) {
      Keyboard.dismiss();
    }
  }, [message]);

  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      key={message.id}
      visible
      action={message.action}
      duration={SNACKBAR_DURATION_MS}
      onDismiss={() => dismissSnackbar(message.id)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    alignSelf: 'center',
    bottom: TAB_BAR_HEIGHT,
    maxWidth: MAX_CONTENT_WIDTH,
  },
  snackbar: { borderRadius: RADIUS.tile, margin: SCREEN_MARGIN },
});
