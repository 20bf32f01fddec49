import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppIconButton } from '../controls/AppIconButton';
import { AppIcon } from '../icons/AppIcon';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

const QUERY_MAX_LENGTH = 200;

type SearchFieldProps = Pick<
  AppTextInputProps,
  'label' | 'value' | 'onChangeText' | 'autoFocus' | 'isInSheet'
>;

/** Used instead of Paper's Searchbar, which cannot render a BottomSheetTextInput. */
export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <AppIcon name="magnify" size={22} />
      <AppTextInput
        {...inputProps}
        role="searchbox"
        placeholder={inputProps.label}
        maxLength={QUERY_MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <AppIconButton
          icon="close"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  input: { flex: 1 },
});
