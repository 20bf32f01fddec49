import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomPadding } from '../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../theme';

export function ScrollContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
