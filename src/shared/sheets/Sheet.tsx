import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../layout/useBottomPadding';
import { AppText } from '../text/AppText';
import { useModalControl } from './useModalControl';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const FULL_HEIGHT_SNAP_POINTS = ['92%'];

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  headerAction?: ReactNode;
  /** Fixes the height, for children that include their own BottomSheetFlatList. */
  isFullHeight?: boolean;
  /** Rendered outside the navigator, so they cannot call useAppNavigation. */
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { width } = useWindowDimensions();
  const controlProps = useModalControl(isOpen, onClose);
  useAnnouncement(isOpen ? title : undefined);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="cardTitle" style={styles.fill}>
        {title}
      </AppText>
      {headerAction}
    </View>
  );

  return (
    <BottomSheetModal
      {...controlProps}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderRadius: RADIUS.sheet,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      {isFullHeight ? (
        <View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView
          testID="sheet"
          onAccessibilityEscape={onClose}
          keyboardShouldPersistTaps="handled"
        >
          {header}
          <View style={[styles.content, bottomPadding]}>{children}</View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
