import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Season } from '../../../../domain/bottles/bottle';
import type {
  BottleCategory,
  BottleFilter,
} from '../../../../domain/bottles/bottleFilter';
import { capitalizeText } from '../../../../domain/text/textFormat';
import { AppChip, ChipScroller, useDisclosure } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { OptionSheet, type SheetOption } from './OptionSheet';

const SEASON_OPTIONS: SheetOption<Season | null>[] = [
  { value: null, label: 'Any season', icon: 'calendar-blank-outline' },
  { value: 'spring', label: 'Spring', icon: 'flower-tulip-outline' },
  { value: 'summer', label: 'Summer', icon: 'white-balance-sunny' },
  { value: 'autumn', label: 'Autumn', icon: 'leaf-maple' },
  { value: 'winter', label: 'Winter', icon: 'snowflake' },
];

interface FilterChipsProps extends Pick<BottleFilter, 'category' | 'season'> {
  onChange: (changes: Partial<BottleFilter>) => void;
}

export function FilterChips({
  category,
  season,
  onChange,
}: FilterChipsProps): ReactNode {
  const seasonSheet = useDisclosure();

  function renderCategoryChip(value: BottleCategory, label: string): ReactNode {
    return (
      <AppChip
        label={label}
        isSelected={value === category}
        onPress={() => onChange({ category: value })}
      />
    );
  }

  return (
    <>
      <ChipScroller style={styles.chips}>
        {renderCategoryChip('all', 'All')}
        {renderCategoryChip('bottle', 'Bottles')}
        {renderCategoryChip('decant', 'Decants')}
        {renderCategoryChip('sample', 'Samples')}
        <AppChip
          label={capitalizeText(season ?? 'season')}
          accessibilityLabel={`Season: ${season ?? 'any'}`}
          isSelected={season !== null}
          onPress={seasonSheet.open}
        />
        {renderCategoryChip('inactive', 'Not worn lately')}
        {renderCategoryChip('archived', 'Archived')}
      </ChipScroller>
      <OptionSheet
        isOpen={seasonSheet.isOpen}
        onClose={seasonSheet.close}
        title="Season"
        options={SEASON_OPTIONS}
        selectedValue={season}
        onSelect={(value) => onChange({ season: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: SPACING.sm } });
