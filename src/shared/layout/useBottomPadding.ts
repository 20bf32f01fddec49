import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme';

/** Returns the style that keeps the end of scrolling content above the home indicator. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACING.xl };
}
