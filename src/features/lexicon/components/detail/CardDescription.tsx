import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getFamily,
  type LexiconCard,
} from '../../../../domain/lexicon/lexicon';
import {
  AppText,
  BandArt,
  HeroPanel,
  NoteList,
  SectionHeader,
} from '../../../../shared';
import { FAMILY_COLORS, SCREEN_MARGIN, SPACING } from '../../../../theme';

interface CardDescriptionProps {
  card: LexiconCard;
  heroColor: string;
}

export function CardDescription({
  card,
  heroColor,
}: CardDescriptionProps): ReactNode {
  return (
    <>
      <HeroPanel
        backgroundColor={heroColor}
        art={
          <BandArt
            seed={card.id}
            colors={[FAMILY_COLORS[card.familyId]]}
            height={72}
          />
        }
      >
        <View>
          <AppText variant="caption" color="onSurfaceVariant">
            {getFamily(card.familyId).name}
          </AppText>
          <AppText role="heading" variant="screenTitle">
            {card.term}
          </AppText>
        </View>
        <AppText selectable>{card.definition}</AppText>
      </HeroPanel>
      <View style={styles.section}>
        <SectionHeader title="Where you meet it" />
        <AppText selectable>{card.whereMet}</AppText>
      </View>
      <View style={styles.section}>
        <SectionHeader title="Nearby" />
        <NoteList cardIds={card.nearbyIds} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
