import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRecentTagIds } from '../../db/queries/suggestions';
import { removeDuplicates } from '../../domain/collections/arrays';
import { FAMILIES, type FamilyId } from '../../domain/lexicon/lexicon';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../theme';
import { ChipGroup } from '../controls/ChipGroup';
import { useQuery } from '../hooks/useQuery';
import { Card } from '../layout/Card';
import { SectionHeader } from '../layout/SectionHeader';
import { AppText } from '../text/AppText';
import { FamilyIconTile } from './FamilyIconTile';
import { NoteChip } from './NoteChip';

interface NotePickerIndexProps {
  selectedIds: readonly string[];
  onToggle: (cardId: string) => void;
  onSelectFamily: (familyId: FamilyId) => void;
}

/** The picker's first view: recently used cards, then the families. */
export function NotePickerIndex({
  selectedIds,
  onToggle,
  onSelectFamily,
}: NotePickerIndexProps): ReactNode {
  // The picker works without recent cards, so a failed read shows none.
  const recentTagIds = useQuery('entries', listRecentTagIds).data ?? [];
  // Fixed at mount, so that a chip does not move or vanish when it is toggled.
  const [initialIds] = useState(selectedIds);
  const cardIds = removeDuplicates([...initialIds, ...recentTagIds]);

  return (
    <View>
      {cardIds.length > 0 && (
        <>
          <SectionHeader title="Recent" />
          <ChipGroup style={styles.chips}>
            {cardIds.map((cardId) => (
              <NoteChip
                key={cardId}
                cardId={cardId}
                isSelected={selectedIds.includes(cardId)}
                onPress={onToggle}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <SectionHeader title="Families" />
      <View style={styles.grid}>
        {FAMILIES.map((family) => (
          <Card
            key={family.id}
            accessibilityLabel={family.name}
            onPress={() => onSelectFamily(family.id)}
            style={styles.family}
          >
            <FamilyIconTile familyId={family.id} />
            <AppText
              variant="chip"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.familyName}
            >
              {family.name}
            </AppText>
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  family: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: 6,
    width: '48.8%',
  },
  familyName: { flex: 1 },
});
