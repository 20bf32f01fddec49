import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FormField } from './FormField';

interface TitleFieldProps extends AppTextInputProps {
  errorMessage?: string;
}

/** The large, underlined first field of an editor. */
export function TitleField({
  errorMessage,
  ...inputProps
}: TitleFieldProps): ReactNode {
  const { colors } = useTheme();
  const borderColor =
    errorMessage === undefined ? colors.primary : colors.error;
  return (
    <FormField label={inputProps.label} errorMessage={errorMessage}>
      <AppTextInput
        variant="cardTitle"
        multiline
        placeholderTextColor={colors.outline}
        {...inputProps}
        style={[styles.input, { borderColor }]}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { borderBottomWidth: 2, marginTop: -SPACING.sm },
});
