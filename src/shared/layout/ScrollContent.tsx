import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme';
import { useBottomPadding } from './useBottomPadding';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling column with the screen margins. */
export function ScrollContent({
  ref,
  children,
}: ScrollContentProps): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={[styles.content, bottomPadding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
