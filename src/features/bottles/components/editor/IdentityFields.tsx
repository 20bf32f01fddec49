import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BOTTLE_NAME_MAX_LENGTH,
  type Bottle,
} from '../../../../domain/bottles/bottle';
import type { FieldErrors } from '../../../../domain/validation/validateRecord';
import { Card, TitleField } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { BottleArt } from '../art/BottleArt';
import { getBottleAccent } from '../art/bottleColors';
import { OutlinedField } from './OutlinedField';

interface IdentityFieldsProps {
  draft: Bottle;
  fieldErrors: FieldErrors;
  onChange: (changes: Partial<Bottle>) => void;
}

/** The name and house, beside art that follows the draft. */
export function IdentityFields({
  draft,
  fieldErrors,
  onChange,
}: IdentityFieldsProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <TitleField
          label="Name"
          placeholder="Fig Season"
          value={draft.name}
          maxLength={BOTTLE_NAME_MAX_LENGTH}
          errorMessage={fieldErrors.name}
          autoFocus={draft.name === ''}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={(name) => onChange({ name })}
        />
        <OutlinedField
          label="House"
          placeholder="Optional"
          value={draft.house ?? ''}
          maxLength={BOTTLE_NAME_MAX_LENGTH}
          autoCapitalize="words"
          onChangeText={(house) => onChange({ house: house || null })}
        />
      </View>
      <Card accentColor={getBottleAccent(draft.noteIds)} style={styles.art}>
        <BottleArt bottle={draft} height={124} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  fields: { flex: 1, gap: SPACING.lg },
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    maxHeight: 200,
    padding: 0,
    width: '34%',
  },
});
