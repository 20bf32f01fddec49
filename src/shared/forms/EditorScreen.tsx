import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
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
import { useAppNavigation } from '../navigation/routes';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

/** Keeps the suggestions and the error below a focused input above the keyboard. */
const KEYBOARD_OFFSET = 96;

interface EditorScreenProps<Value> {
  title: string;
  /** The validated form value, or null while any field is invalid. */
  record: Value | null;
  isDirty: boolean;
  /** Called when Save is pressed while record is null. */
  onInvalid: () => void;
  onSave: (record: Value) => Promise<void>;
  /** Navigates away. Called once the unsaved-changes guard is off. */
  onSaved: (record: Value) => void;
  onDiscard?: () => Promise<void>;
  children: ReactNode;
}

/** The frame of every editor: a single Save, Retry after a failure, and an unsaved-changes guard. */
export function EditorScreen<Value>({
  title,
  record,
  isDirty,
  onInvalid,
  onSave,
  onSaved,
  onDiscard,
  children,
}: EditorScreenProps<Value>): ReactNode {
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [savedRecord, setSavedRecord] = useState<Value | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && savedRecord === null, ({ data }) =>
    setBlockedAction(data.action),
  );

  // usePreventRemove reads the last rendered value, so navigation must follow that render.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedRecord !== null) {
      handleSaved(savedRecord);
    }
  }, [savedRecord]);

  const saveAction = useAsyncAction(async (validRecord: Value) => {
    await onSave(validRecord);
    triggerHaptic('success');
    setSavedRecord(validRecord);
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
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Screen
      header={
        <StackHeader title={title} isModal>
          <AppButton
            label="Save"
            isDisabled={saveAction.isPending || savedRecord !== null}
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
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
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
  saveButton: { marginRight: SPACING.sm },
  banner: { paddingBottom: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  form: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
