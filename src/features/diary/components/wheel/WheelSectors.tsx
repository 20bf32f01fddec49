import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { EMOTIONS, type Emotion } from '../../../../domain/diary/emotion';
import {
  ANIMATION_DURATION_MS,
  EMOTION_COLORS,
  mixColors,
} from '../../../../theme';
import {
  buildEmotionPath,
  SECTOR_STROKE_WIDTH,
  WHEEL_SIZE,
  WHEEL_VIEW_BOX,
} from './wheelGeometry';

const UNSELECTED_TINT_RATIO = 0.3;
const SELECTED_SCALE = 1.055;

interface SectorLayerProps {
  emotions: readonly Emotion[];
  tintRatio: number;
}

function SectorLayer({ emotions, tintRatio }: SectorLayerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={WHEEL_SIZE} height={WHEEL_SIZE} viewBox={WHEEL_VIEW_BOX}>
      {emotions.map((emotion) => {
        const color = mixColors(
          colors.surface,
          EMOTION_COLORS[emotion],
          tintRatio,
        );
        return (
          <Path
            key={emotion}
            d={buildEmotionPath(emotion)}
            fill={color}
            stroke={color}
            strokeWidth={SECTOR_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}

function SelectedSector({ emotion }: { emotion: Emotion }): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(
      withSpring(SELECTED_SCALE, {
        duration: ANIMATION_DURATION_MS,
        dampingRatio: 0.5,
      }),
    );
  }, [scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <SectorLayer emotions={[emotion]} tintRatio={1} />
    </Animated.View>
  );
}

export function WheelSectors({
  selectedEmotion,
}: {
  selectedEmotion: Emotion | null;
}): ReactNode {
  return (
    <>
      <SectorLayer
        emotions={EMOTIONS.filter((emotion) => emotion !== selectedEmotion)}
        tintRatio={UNSELECTED_TINT_RATIO}
      />
      {selectedEmotion !== null && (
        <SelectedSector key={selectedEmotion} emotion={selectedEmotion} />
      )}
    </>
  );
}
