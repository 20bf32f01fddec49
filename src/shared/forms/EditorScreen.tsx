import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppButton } from '../controls/AppButton';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { triggerHaptic } from '../feedback/haptics';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { useBottomPadding } from '../layout/useBottomPadding';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { DeleteButton, type DeleteButtonProps } from '../sheets/DeleteButton';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/** Keeps the suggestions and the error below a focused input above the keyboard. */
const KEYBOARD_OFFSET = 96;

export interface DeleteOptions extends DeleteButtonProps {
  /** Navigates away after onDelete. */
  onDeleted: () => void;
}

interface EditorScreenProps<Value> {
  title: string;
  /** The validated form value, or null while any field is invalid. */
  record: Value | null;
  isDirty: boolean;
  /** True when the changes are also stored as a draft. */
  isAutosaved?: boolean;
  /** Called when Save is pressed while record is null. */
  onInvalid: () => void;
  onSave: (record: Value) => Promise<void>;
  /** Navigates away after onSave. */
  onSaved: (record: Value) => void;
  onDiscard?: () => Promise<void>;
  deleteOptions?: DeleteOptions;
  children: ReactNode;
}

/** The frame of every editor: a single Save, Retry after a failure, and an unsaved-changes guard. */
export function EditorScreen<Value>({
  title,
  record,
  isDirty,
  isAutosaved = false,
  onInvalid,
  onSave,
  onSaved,
  onDiscard,
  deleteOptions,
  children,
}: EditorScreenProps<Value>): ReactNode {
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const guard = useUnsavedChangesGuard(isDirty, isAutosaved);

  const saveAction = useAsyncAction(async (validRecord: Value) => {
    await onSave(validRecord);
    triggerHaptic('success');
    guard.exitWithoutConfirmation(() => onSaved(validRecord));
  }, null);

  function handleSavePress(): void {
    if (record === null) {
      onInvalid();
      scrollViewRef.current?.scrollTo({ y: 0 });
      return;
    }
    Keyboard.dismiss();
    saveAction.run(record);
  }

  async function discardChanges(): Promise<void> {
    await onDiscard?.();
    guard.confirmExit();
  }

  async function deleteRecord({
    onDelete,
    onDeleted,
  }: DeleteOptions): Promise<void> {
    await onDelete();
    guard.exitWithoutConfirmation(onDeleted);
  }

  return (
    <Screen
      header={
        <StackHeader title={title} isModal>
          {deleteOptions && (
            <DeleteButton
              {...deleteOptions}
              onDelete={() => deleteRecord(deleteOptions)}
            />
          )}
          <AppButton
            label="Save"
            isDisabled={saveAction.isPending || guard.isExiting}
            onPress={handleSavePress}
            style={styles.saveButton}
          />
        </StackHeader>
      }
    >
      {saveAction.hasFailed && (
        <View style={styles.banner}>
          <ErrorBanner
            message="This could not be saved. What you wrote is still here."
            onRetry={handleSavePress}
          />
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.form, bottomPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      <ConfirmationSheet
        isOpen={guard.isConfirming}
        onClose={guard.cancelExit}
        title="Discard your changes?"
        message="What you have written here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginHorizontal: SPACING.sm },
  banner: { paddingBottom: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  form: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
