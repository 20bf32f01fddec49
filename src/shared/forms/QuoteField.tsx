import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '../../domain/text/textLength';
import { SPACING } from '../../theme';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface QuoteFieldProps extends AppTextInputProps {
  prompt: string;
  accentColor?: string;
  errorMessage?: string;
}

/** A card for one of the user's own lines, with a prompt and a length counter. */
export function QuoteField({
  prompt,
  accentColor,
  errorMessage,
  ...inputProps
}: QuoteFieldProps): ReactNode {
  return (
    <Card accentColor={accentColor} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="onSurfaceVariant" style={styles.prompt}>
          {prompt}
        </AppText>
        <AppText variant="label" color="onSurfaceVariant">
          {countCodePoints(inputProps.value)} / {inputProps.maxLength}
        </AppText>
      </View>
      <AppTextInput variant="quoteMedium" multiline {...inputProps} />
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.sm },
  prompt: { flex: 1 },
});
