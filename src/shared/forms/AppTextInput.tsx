import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import { replaceLineBreaks } from '../../domain/text/sanitizeText';
import { limitTextChange } from '../../domain/text/textLength';
import { MIN_TOUCH_SIZE, TYPOGRAPHY, type TextVariant } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points, unlike the prop of TextInput, which counts UTF-16 units. */
  maxLength: number;
  variant?: TextVariant;
  isInSheet?: boolean;
}

/** A borderless input for one line of text. With multiline, that line wraps. */
export function AppTextInput({
  label,
  value,
  onChangeText,
  maxLength,
  variant = 'body',
  isInSheet = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, dark } = useTheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <Input
      accessibilityLabel={label}
      value={value}
      onChangeText={(text) =>
        onChangeText(limitTextChange(value, replaceLineBreaks(text), maxLength))
      }
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...inputProps}
      // On iOS, lineHeight shifts the text of a single-line input downward.
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight },
        { color: colors.onSurface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 8,
  },
});
