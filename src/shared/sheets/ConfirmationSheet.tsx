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

/** Mounted only while the sheet is open, so a failure does not show at the next opening. */
function ConfirmationContent({
  onClose,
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
    <>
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
    </>
  );
}

/** Asks before a destructive action. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <ConfirmationContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
