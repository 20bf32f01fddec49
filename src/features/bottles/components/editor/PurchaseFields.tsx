import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  BOTTLE_TYPES,
  CURRENCY_MAX_LENGTH,
  type Bottle,
  type BottleType,
} from '../../../../domain/bottles/bottle';
import { DEFAULT_SIZES_ML } from '../../../../domain/bottles/bottleDefaults';
import { capitalizeText } from '../../../../domain/text/textFormat';
import type { FieldErrors } from '../../../../domain/validation/validateRecord';
import { AppChip, ChipGroup, FieldError, FormField } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { DecimalField } from './DecimalField';
import { OutlinedField } from './OutlinedField';

const MIN_FIELD_WIDTH = 80;

interface PurchaseFieldsProps {
  draft: Bottle;
  fieldErrors: FieldErrors;
  /** The size of a new bottle follows its type until the user edits the size. */
  isNew: boolean;
  onChange: (changes: Partial<Bottle>) => void;
}

export function PurchaseFields({
  draft,
  fieldErrors,
  isNew,
  onChange,
}: PurchaseFieldsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [hasDefaultSize, setHasDefaultSize] = useState(isNew);
  const fieldStyle = { flexBasis: MIN_FIELD_WIDTH * fontScale, flexGrow: 1 };

  function handleTypeChange(type: BottleType): void {
    onChange({
      type,
      sizeMl: hasDefaultSize ? DEFAULT_SIZES_ML[type] : draft.sizeMl,
    });
  }

  function handleSizeChange(sizeMl: number | null): void {
    setHasDefaultSize(false);
    onChange({ sizeMl: sizeMl ?? NaN });
  }

  return (
    <>
      <FormField label="Type">
        <ChipGroup>
          {BOTTLE_TYPES.map((type) => (
            <AppChip
              key={type}
              label={capitalizeText(type)}
              isSelected={type === draft.type}
              onPress={() => handleTypeChange(type)}
            />
          ))}
        </ChipGroup>
      </FormField>
      <View style={styles.amounts}>
        <View style={styles.row}>
          <DecimalField
            label="Size in ml"
            value={draft.sizeMl}
            isInvalid={fieldErrors.sizeMl !== undefined}
            containerStyle={fieldStyle}
            onChange={handleSizeChange}
          />
          <DecimalField
            label="Price paid"
            placeholder="Optional"
            value={draft.pricePaid}
            isInvalid={fieldErrors.pricePaid !== undefined}
            containerStyle={fieldStyle}
            onChange={(pricePaid) => onChange({ pricePaid })}
          />
          <OutlinedField
            label="Currency"
            value={draft.currency}
            maxLength={CURRENCY_MAX_LENGTH}
            autoCapitalize="none"
            containerStyle={fieldStyle}
            onChangeText={(currency) => onChange({ currency })}
          />
        </View>
        <FieldError message={fieldErrors.sizeMl} />
        <FieldError message={fieldErrors.pricePaid} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
