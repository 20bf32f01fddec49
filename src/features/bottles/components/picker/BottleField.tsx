import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppIconButton,
  AppPressable,
  AppText,
  FormRow,
  Sheet,
  useDisclosure,
} from '../../../../shared';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme';
import { useBottle } from '../../hooks/useBottles';
import { BottlePicker } from './BottlePicker';

const PROMPT = 'What were you wearing?';

interface BottleFieldProps {
  bottleId: string | null;
  onChange: (bottleId: string | null) => void;
}

/** An editor row that shows the chosen bottle and opens the picker. */
export function BottleField({
  bottleId,
  onChange,
}: BottleFieldProps): ReactNode {
  const bottle = useBottle(bottleId);
  const sheet = useDisclosure();

  function handleSelect(selectedId: string): void {
    onChange(selectedId);
    sheet.close();
  }

  return (
    <FormRow icon="bottle-tonic-outline">
      <View style={styles.row}>
        <AppPressable
          accessibilityLabel={bottle ? `Wearing: ${bottle.name}` : PROMPT}
          onPress={sheet.open}
          style={styles.button}
        >
          <AppText
            color={bottle ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={2}
          >
            {bottle?.name ?? PROMPT}
          </AppText>
        </AppPressable>
        {bottle && (
          <AppIconButton
            icon="close-circle-outline"
            label="Remove bottle"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Wearing"
        headerAction={
          <AppIconButton icon="close" label="Cancel" onPress={sheet.close} />
        }
        isFullHeight
      >
        <BottlePicker selectedId={bottleId} onSelect={handleSelect} />
      </Sheet>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -SPACING.sm },
  button: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
