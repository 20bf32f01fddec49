import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  countUsedCards,
  type FirstUseDates,
} from '../../../../domain/lexicon/cardUsage';
import {
  listFamilyCards,
  type Family,
} from '../../../../domain/lexicon/lexicon';
import {
  AppText,
  BandArt,
  Card,
  FamilyIconTile,
  RatioBar,
  useAppNavigation,
  useHasSideRail,
} from '../../../../shared';
import { FAMILY_COLORS, mixColors, SPACING } from '../../../../theme';

/** These give two columns, or three beside the side rail. Large text scales them, which gives fewer. */
const MIN_TILE_WIDTHS = { compact: 136, wide: 152 };
/** Lighter than a Card's own tint, so that the icon tile contrasts with it. */
const TINT_RATIO = 0.09;

interface FamilyTileProps {
  family: Family;
  firstUseDates: FirstUseDates;
}

export function FamilyTile({
  family,
  firstUseDates,
}: FamilyTileProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTHS[useHasSideRail() ? 'wide' : 'compact'];
  const color = FAMILY_COLORS[family.id];
  const cards = listFamilyCards(family.id);
  const usedCount = countUsedCards(cards, firstUseDates);

  return (
    <Card
      accentColor={color}
      accessibilityLabel={`${family.name}, ${usedCount} of ${cards.length} used`}
      onPress={() =>
        navigation.navigate('FamilyDetail', { familyId: family.id })
      }
      style={[
        styles.tile,
        {
          flexBasis: minWidth * Math.max(1, fontScale),
          backgroundColor: mixColors(colors.surface, color, TINT_RATIO),
        },
      ]}
    >
      <View style={styles.artRow}>
        <FamilyIconTile familyId={family.id} />
        <View style={styles.band}>
          <BandArt seed={family.id} colors={[color]} height={52} />
        </View>
      </View>
      <AppText variant="sectionTitle" style={styles.name}>
        {family.name}
      </AppText>
      <RatioBar
        ratio={usedCount / cards.length}
        color={color}
        label={`${usedCount} / ${cards.length}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
  },
  artRow: { alignItems: 'center', flexDirection: 'row' },
  band: { flex: 1, marginRight: -SPACING.md },
  name: {
    flexGrow: 1,
    marginBottom: 2,
    marginRight: -SPACING.sm,
    marginTop: SPACING.xs,
  },
});
