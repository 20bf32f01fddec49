import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../store/StoreContext';
import { DoubleTapOverlay } from '../controls/DoubleTapOverlay';

/** Hosts every Sheet, and hides children from screen readers while one is open. */
export function SheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const hasOpenSheet = useAppStore((state) => state.openSheetCount > 0);
  return (
    <>
      <BottomSheetModalProvider>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      {/* A confirmation rises under the finger that opened it. */}
      {hasOpenSheet && <DoubleTapOverlay />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
