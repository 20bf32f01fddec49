import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_LAYOUT_HEIGHT = 740;

/** Returns true when a round needs its compact layout to show eight answers without scrolling. */
export function useIsShortWindow(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_REGULAR_LAYOUT_HEIGHT;
}
