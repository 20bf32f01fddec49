import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../text/AppText';
import { FieldError } from './FieldError';

interface FormFieldProps {
  label: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above children and errorMessage below them. */
export function FormField({
  label,
  errorMessage,
  style,
  children,
}: FormFieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
