import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppIconButton } from '../controls/AppIconButton';
import { DoubleTapOverlay } from '../controls/DoubleTapOverlay';
import { useAppNavigation } from '../navigation/routes';
import { AppText } from '../text/AppText';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  children,
}: TabHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          color="onSurfaceVariant"
        >
          {subtitle}
        </AppText>
      </View>
      {children}
      <AppIconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {isFocused && <DoubleTapOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingTop: SPACING.md,
  },
  titles: { flex: 1 },
});
