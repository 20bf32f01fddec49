import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The scroll offset at which the title in the HeroPanel is behind the header. */
const HERO_TITLE_OFFSET = 120;

interface HeaderTitle {
  headerTitle: string | undefined;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Returns title for the StackHeader only while the title in the HeroPanel is scrolled out of view. */
export function useHeaderTitle(title: string): HeaderTitle {
  const [isVisible, setIsVisible] = useState(false);
  return {
    headerTitle: isVisible ? title : undefined,
    onScroll: ({ nativeEvent }) =>
      setIsVisible(nativeEvent.contentOffset.y > HERO_TITLE_OFFSET),
  };
}
