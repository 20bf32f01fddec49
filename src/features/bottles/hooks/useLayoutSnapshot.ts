import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { WearSummaries } from '../../../domain/bottles/wearSummary';

interface LayoutSnapshot {
  /** The summaries that filter and order the grid. */
  layoutSummaries: WearSummaries;
  freezeLayout: () => void;
}

/**
 * Keeps tiles in position while wears are logged: after freezeLayout,
 * layoutSummaries is constant until layoutKey changes or the screen loses focus.
 */
export function useLayoutSnapshot(
  summaries: WearSummaries,
  layoutKey: string,
): LayoutSnapshot {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState<{
    layoutKey: string;
    summaries: WearSummaries;
  } | null>(null);
  if (snapshot !== null && (!isFocused || snapshot.layoutKey !== layoutKey)) {
    setSnapshot(null);
  }
  const layoutSummaries = snapshot?.summaries ?? summaries;
  return {
    layoutSummaries,
    freezeLayout: () => setSnapshot({ layoutKey, summaries: layoutSummaries }),
  };
}
