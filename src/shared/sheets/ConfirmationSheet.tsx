import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppButton } from '../controls/AppButton';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppText } from '../text/AppText';
import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmationSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when this resolves, and shows an error when it rejects. */
  onConfirm: () => Promise<void>;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
}: ConfirmationSheetProps): ReactNode {
  const confirmAction = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  }, null);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {confirmAction.hasFailed && (
        <ErrorBanner message="That did not work. Try again." />
      )}
      <View style={styles.actions}>
        <AppButton
          label={confirmLabel}
          size="large"
          isDestructive
          isDisabled={confirmAction.isPending}
          onPress={confirmAction.run}
        />
        <AppButton
          label={cancelLabel}
          size="large"
          mode="text"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
