import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../../../domain/art/polarGeometry';
import { CHART_SIZE, MONTH_LABEL_RADIUS, RING_RADIUS } from './chartGeometry';

const DRAG_THRESHOLD = 4;
const MAX_TAP_DISTANCE = 8;

/** Reports taps, and drags that start on the spokes. Any other drag scrolls the list. */
export function createRingGesture(
  size: number,
  onTouch: (point: Point) => void,
): ComposedGesture {
  const panGesture = Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .onTouchesDown((event, stateManager) => {
      'worklet';
      for (const { x, y } of event.changedTouches) {
        const radius =
          (Math.hypot(x - size / 2, y - size / 2) * CHART_SIZE) / size;
        if (radius < RING_RADIUS || radius > MONTH_LABEL_RADIUS) {
          stateManager.fail();
        }
      }
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      scheduleOnRN(onTouch, { x, y });
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(onTouch);
  return Gesture.Race(panGesture, tapGesture);
}
