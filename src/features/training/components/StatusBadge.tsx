import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppIcon, AppText } from '../../../shared';
import { COMPACT_MAX_FONT_SCALE, RADIUS, type IconName } from '../../../theme';
import { TONE_COLORS, type Tone } from './toneColors';

const BADGE_SIZE = 36;

interface StatusBadgeProps {
  tone: Tone;
  content: IconName | number;
}

/** A decorative disc that holds an icon or a number. */
export function StatusBadge({ tone, content }: StatusBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {typeof content === 'number' ? (
        <AppText
          variant="button"
          color={foreground}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {content}
        </AppText>
      ) : (
        <AppIcon name={content} size={18} color={colors[foreground]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
});
