import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../theme';
import { AppIconButton } from '../controls/AppIconButton';
import { DoubleTapOverlay } from '../controls/DoubleTapOverlay';
import { useAppNavigation } from '../navigation/routes';
import { AppText } from '../text/AppText';

interface StackHeaderProps {
  title?: string;
  /** Shows a Close button instead of Back. */
  isModal?: boolean;
  /** Trailing actions. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  isModal = false,
  children,
}: StackHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={styles.header}>
      <AppIconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="sectionTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
      {isFocused && <DoubleTapOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 60,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: 2 },
});
