import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme';

/** Returns a shared value that starts at 0 and animates to each new ratio. */
export function useAnimatedRatio(ratio: number): SharedValue<number> {
  const animatedRatio = useSharedValue(0);

  useEffect(() => {
    animatedRatio.set(withTiming(ratio, { duration: ANIMATION_DURATION_MS }));
  }, [animatedRatio, ratio]);

  return animatedRatio;
}
