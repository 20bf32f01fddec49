import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listResurfacedEntries } from '../../../../db/repositories/resurfacingRepository';
import { ErrorBanner, useQuery } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN } from '../../../../theme';
import { ResurfacingCarousel } from './ResurfacingCarousel';

const CAROUSEL_RANGE = { offset: 0, limit: 12 };

export function ResurfacingSection(): ReactNode {
  const today = useAppStore((state) => state.today);
  const query = useQuery(
    'entries',
    listResurfacedEntries,
    today,
    CAROUSEL_RANGE,
  );
  if (query.hasFailed) {
    return (
      <View style={styles.container}>
        <ErrorBanner
          message="Today’s returning smells would not load."
          onRetry={query.retry}
        />
      </View>
    );
  }
  if (query.data === undefined || query.data.items.length === 0) {
    return null;
  }
  return <ResurfacingCarousel key={today} page={query.data} />;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN },
});
