import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  AppTextInput,
  FormField,
  type AppTextInputProps,
} from '../../../../shared';
import { RADIUS, SPACING } from '../../../../theme';

export interface OutlinedFieldProps extends AppTextInputProps {
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function OutlinedField({
  isInvalid = false,
  containerStyle,
  ...inputProps
}: OutlinedFieldProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = isInvalid ? colors.error : colors.outlineVariant;
  return (
    <FormField label={inputProps.label} style={containerStyle}>
      <AppTextInput
        autoCorrect={false}
        {...inputProps}
        style={[styles.input, { backgroundColor: colors.surface, borderColor }]}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
  },
});
