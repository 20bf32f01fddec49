import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { LexiconCard } from '../../../../domain/lexicon/lexicon';
import { AppIcon, AppText, ListRow, useOpenCard } from '../../../../shared';

interface CardRowProps {
  card: LexiconCard;
  isUsed: boolean;
  leading?: ReactNode;
}

function UsedIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.indicator}>
      <AppIcon name="check" size={18} color={colors.primary} />
      <AppText variant="label" color="primary">
        Used
      </AppText>
    </View>
  );
}

export function CardRow({ card, isUsed, leading }: CardRowProps): ReactNode {
  const openCard = useOpenCard();
  return (
    <ListRow
      accessibilityLabel={isUsed ? `${card.term}, used` : card.term}
      accessibilityHint={card.definition}
      title={card.term}
      subtitle={card.definition}
      subtitleLineCount={2}
      leading={leading}
      trailing={isUsed ? <UsedIndicator /> : undefined}
      onPress={() => openCard(card.id)}
    />
  );
}

const styles = StyleSheet.create({ indicator: { alignItems: 'center' } });
