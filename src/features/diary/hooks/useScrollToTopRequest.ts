import {
  useRoute,
  useScrollToTop,
  type RouteProp,
} from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

import type { EntryListRow, TabParamList } from '../../../shared';

/** Scrolls to the top on a press of the focused tab, and on each navigation with scrollsToTop. */
export function useScrollToTopRequest(
  listRef: RefObject<FlashListRef<EntryListRow> | null>,
): void {
  const { params } = useRoute<RouteProp<TabParamList, 'EntryList'>>();

  useScrollToTop(listRef);

  useEffect(() => {
    if (params?.scrollsToTop) {
      listRef.current?.scrollToTop();
    }
  }, [listRef, params]);
}
