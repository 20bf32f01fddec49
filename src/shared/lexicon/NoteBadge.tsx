import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getCard } from '../../domain/lexicon/lexicon';
import { RADIUS } from '../../theme';
import { ColorDot } from '../icons/ColorDot';
import { AppText } from '../text/AppText';
import { getCardColor } from './getCardColor';

interface NoteBadgeProps {
  cardId: string;
  hasTintedBackground: boolean;
}

/** A lexicon term as a small label that cannot be pressed. */
export function NoteBadge({
  cardId,
  hasTintedBackground,
}: NoteBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = hasTintedBackground
    ? colors.surface
    : colors.surfaceVariant;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <ColorDot color={getCardColor(cardId)} />
      <AppText variant="label" style={styles.term}>
        {getCard(cardId).term}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  term: { flexShrink: 1 },
});
