import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  INTENSITIES,
  INTENSITY_LABELS,
  type Emotion,
  type Intensity,
} from '../../../../domain/diary/emotion';
import type { Entry } from '../../../../domain/diary/entry';
import {
  AppButton,
  AppChip,
  ChipGroup,
  FormField,
  triggerHaptic,
} from '../../../../shared';
import { EmotionWheel } from '../wheel/EmotionWheel';

const DEFAULT_INTENSITY: Intensity = 2;

type EmotionValue = Pick<Entry, 'emotion' | 'intensity'>;

interface EmotionFieldProps extends EmotionValue {
  onChange: (value: EmotionValue) => void;
}

export function EmotionField({
  emotion,
  intensity,
  onChange,
}: EmotionFieldProps): ReactNode {
  function handleSelect(selectedEmotion: Emotion): void {
    if (selectedEmotion !== emotion) {
      triggerHaptic('selection');
      onChange({
        emotion: selectedEmotion,
        intensity: intensity ?? DEFAULT_INTENSITY,
      });
    }
  }

  return (
    <FormField label="How did it feel?">
      <EmotionWheel
        emotion={emotion}
        intensity={intensity}
        onSelect={handleSelect}
      />
      {emotion !== null && (
        <>
          <ChipGroup style={styles.intensities}>
            {INTENSITIES.map((value) => (
              <AppChip
                key={value}
                label={INTENSITY_LABELS[value]}
                accessibilityLabel={`Intensity: ${INTENSITY_LABELS[value]}`}
                isSelected={value === intensity}
                onPress={() => onChange({ emotion, intensity: value })}
              />
            ))}
          </ChipGroup>
          <View style={styles.removeButton}>
            <AppButton
              mode="text"
              label="Remove"
              accessibilityLabel="Remove feeling"
              onPress={() => onChange({ emotion: null, intensity: null })}
            />
          </View>
        </>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  intensities: { justifyContent: 'center' },
  removeButton: { position: 'absolute', right: -12, top: -14 },
});
