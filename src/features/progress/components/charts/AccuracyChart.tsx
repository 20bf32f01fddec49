import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { Point } from '../../../../domain/art/polarGeometry';
import { buildAccuracyTrend } from '../../../../domain/progress/accuracyTrend';
import type { Score } from '../../../../domain/training/accuracy';
import { AppText } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { AccuracyMarks } from './AccuracyMarks';
import { getNearestIndex } from './plotGeometry';
import { SelectionMarker } from './SelectionMarker';
import { useLayoutWidth } from './useLayoutWidth';

const CHART_HEIGHT = 128;
const AXIS_WIDTH = 44;
/** Leaves room for the selection marker at the edges. */
const PLOT_INSET = 10;
const DRAG_THRESHOLD = 8;

interface AccuracyChartProps {
  scores: readonly Score[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function AccuracyChart({
  scores,
  selectedIndex,
  onSelect,
}: AccuracyChartProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const trend = buildAccuracyTrend(scores);
  const area = {
    left: AXIS_WIDTH,
    right: width - PLOT_INSET,
    top: PLOT_INSET,
    bottom: CHART_HEIGHT - PLOT_INSET,
  };

  function handleTouch({ x }: Point): void {
    onSelect(getNearestIndex(area, x, scores.length));
  }

  // A vertical drag fails both gestures, which leaves it to the ScrollView.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(handleTouch),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="accuracy-chart" onLayout={onLayout} style={styles.chart}>
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              <AccuracyMarks scores={scores} trend={trend} area={area} />
              <SelectionMarker
                scores={scores}
                selectedIndex={selectedIndex}
                area={area}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      {scores.length === 1 && (
        <AppText variant="label" color="onSurfaceVariant" style={styles.legend}>
          One more session, and this point becomes a line.
        </AppText>
      )}
      {trend.windowSize > 1 && (
        <AppText variant="label" color="onSurfaceVariant" style={styles.legend}>
          A dot for each session. The line averages {trend.windowSize} at a
          time.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  legend: { marginTop: SPACING.xs },
});
