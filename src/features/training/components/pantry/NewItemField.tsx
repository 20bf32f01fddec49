import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { PANTRY_NAME_MAX_LENGTH } from '../../../../domain/training/pantryShelf';
import {
  AppIconButton,
  AppTextInput,
  Card,
  FormField,
} from '../../../../shared';
import { SPACING } from '../../../../theme';

interface NewItemFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function NewItemField({
  value,
  errorMessage,
  onChangeText,
  onSubmit,
}: NewItemFieldProps): ReactNode {
  const isEmpty = sanitizeText(value) === '';
  return (
    <FormField label="Add your own" errorMessage={errorMessage}>
      <Card style={styles.card}>
        <AppTextInput
          label="Add your own"
          placeholder="Something from your kitchen"
          value={value}
          maxLength={PANTRY_NAME_MAX_LENGTH}
          submitBehavior={isEmpty ? 'blurAndSubmit' : 'submit'}
          onChangeText={onChangeText}
          onSubmitEditing={isEmpty ? undefined : onSubmit}
          style={styles.input}
        />
        <AppIconButton
          icon="plus"
          label="Add item"
          isDisabled={isEmpty}
          onPress={onSubmit}
        />
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: SPACING.xs,
    paddingVertical: 2,
  },
  input: { flex: 1 },
});
