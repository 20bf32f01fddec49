import { useWindowDimensions } from 'react-native';

import { SIDE_RAIL_BREAKPOINT } from '../../theme';

/** Returns true when the window is wide enough for the tabs to be a side rail. */
export function useHasSideRail(): boolean {
  return useWindowDimensions().width >= SIDE_RAIL_BREAKPOINT;
}
