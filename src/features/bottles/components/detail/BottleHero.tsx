import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bottle } from '../../../../domain/bottles/bottle';
import {
  formatMoney,
  formatTypeAndSize,
} from '../../../../domain/bottles/bottleFormat';
import { joinParts } from '../../../../domain/text/textFormat';
import { AppText, HeroPanel, NoteList } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { getTitleVariant, SPACING } from '../../../../theme';
import { BottleArt } from '../art/BottleArt';

interface BottleHeroProps {
  bottle: Bottle;
  backgroundColor: string;
}

export function BottleHero({
  bottle,
  backgroundColor,
}: BottleHeroProps): ReactNode {
  const decimalSeparator = useAppStore((state) => state.decimalSeparator);
  const price =
    bottle.pricePaid === null
      ? null
      : formatMoney(bottle.pricePaid, bottle.currency, decimalSeparator);

  return (
    <HeroPanel
      backgroundColor={backgroundColor}
      art={
        <View style={styles.art}>
          <BottleArt bottle={bottle} height={172} />
        </View>
      }
    >
      <View>
        <AppText
          role="heading"
          variant={getTitleVariant(bottle.name)}
          isCentered
          selectable
        >
          {bottle.name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {joinParts([
            bottle.house,
            formatTypeAndSize(bottle, decimalSeparator),
            price,
          ])}
        </AppText>
      </View>
      <NoteList cardIds={bottle.noteIds} style={styles.notes} />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', marginBottom: -SPACING.sm },
  notes: { justifyContent: 'center', marginTop: SPACING.xs },
});
