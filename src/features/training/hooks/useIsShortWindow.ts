import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Returns true when a round needs its compact layout to show eight answers without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
