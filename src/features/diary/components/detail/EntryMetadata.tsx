import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEmotion } from '../../../../domain/diary/emotion';
import type { Entry } from '../../../../domain/diary/entry';
import { AppText, RowGroup } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { BottleRow, useBottle } from '../../../bottles';

export function EntryMetadata({ entry }: { entry: Entry }): ReactNode {
  const bottle = useBottle(entry.bottleId);
  const fields = [
    {
      label: 'Feeling',
      value:
        entry.emotion === null
          ? ''
          : formatEmotion(entry.emotion, entry.intensity),
    },
    { label: 'Place', value: entry.place },
    { label: 'With', value: entry.people.join(', ') },
  ].filter((field) => field.value !== '');

  if (fields.length === 0 && bottle === undefined) {
    return null;
  }
  return (
    <RowGroup>
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map(({ label, value }) => (
            <View key={label} accessible style={styles.field}>
              <AppText variant="label" color="onSurfaceVariant">
                {label}
              </AppText>
              <AppText>{value}</AppText>
            </View>
          ))}
        </View>
      )}
      {bottle && <BottleRow bottle={bottle} subtitle="Wearing" />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 14,
    rowGap: SPACING.md,
  },
  field: { flexGrow: 1, maxWidth: '100%' },
});
