import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  EMOTIONS,
  formatEmotion,
  INTENSITY_LABELS,
  type Emotion,
  type Intensity,
} from '../../../../domain/diary/emotion';
import { AppPressable, AppText } from '../../../../shared';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme';
import { LIGHT_PALETTE } from '../../../../theme/palette';
import { findEmotionAt, getLabelPosition, WHEEL_SIZE } from './wheelGeometry';
import { WheelSectors } from './WheelSectors';

/** Longer names need a smaller font to fit inside the ring. */
const MAX_CENTER_NAME_LENGTH = 8;

interface EmotionWheelProps {
  emotion: Emotion | null;
  intensity: Intensity | null;
  onSelect: (emotion: Emotion) => void;
}

/** One gesture hit-tests the sectors; each label is also a radio button for screen readers. */
export function EmotionWheel({
  emotion,
  intensity,
  onSelect,
}: EmotionWheelProps): ReactNode {
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => {
      const tappedEmotion = findEmotionAt(event);
      if (tappedEmotion !== null) {
        onSelect(tappedEmotion);
      }
    });

  return (
    <View role="radiogroup" aria-label="Feeling" style={styles.wheel}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View aria-hidden collapsable={false}>
          <WheelSectors selectedEmotion={emotion} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.center}>
        {emotion !== null && (
          <AppText
            variant="sectionTitle"
            allowFontScaling={false}
            style={emotion.length > MAX_CENTER_NAME_LENGTH && styles.longName}
          >
            {formatEmotion(emotion)}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          allowFontScaling={false}
        >
          {emotion === null
            ? 'Optional'
            : intensity && INTENSITY_LABELS[intensity]}
        </AppText>
      </View>
      {EMOTIONS.map((option) => {
        const { x, y } = getLabelPosition(option);
        return (
          <AppPressable
            key={option}
            role="radio"
            aria-checked={option === emotion}
            accessibilityLabel={formatEmotion(option)}
            onPress={() => onSelect(option)}
            style={[styles.option, { left: x, top: y }]}
          >
            <AppText
              variant="label"
              isCentered
              allowFontScaling={false}
              style={[
                styles.optionLabel,
                option === emotion && styles.selectedLabel,
              ]}
            >
              {formatEmotion(option)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {
    alignSelf: 'center',
    height: WHEEL_SIZE,
    marginTop: -SPACING.sm,
    width: WHEEL_SIZE,
  },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  longName: { fontSize: 14 },
  option: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    margin: -MIN_TOUCH_SIZE / 2,
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
  },
  optionLabel: { width: 80 },
  // The selected sector has its full colour in both themes.
  selectedLabel: { color: LIGHT_PALETTE.onSurface },
});
